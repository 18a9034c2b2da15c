import type { Address } from '@pc-mouse-control/protocol/transport';
import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

/** 4 MB/s for each connection and direction, so that a fault finds files in transit. */
const BYTES_PER_MILLISECOND = 4_000;

/** A rate-limited TCP relay on loopback that stands for the network between the phone and the PC. */
export class FaultProxy {
  isRefusing = false;
  private stall: Promise<void> | null = null;
  private readonly sockets = new Set<net.Socket>();
  private readonly server = net.createServer({ noDelay: true }, (socket) => this.relayConnection(socket));

  constructor(private readonly target: Address) {}

  async listen(): Promise<Address> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return { host: '127.0.0.1', port: (this.server.address() as net.AddressInfo).port };
  }

  cutConnections(): void {
    for (const socket of this.sockets) socket.destroy();
  }

  /** Delivers nothing until `action` has settled, and then everything that was delayed. */
  async stallDuring(action: () => Promise<void>): Promise<void> {
    const result = action();
    this.stall = result.catch(() => undefined);
    await result;
  }

  close(): void {
    this.server.close();
    this.cutConnections();
  }

  private relayConnection(client: net.Socket): void {
    if (this.isRefusing) return void client.destroy();
    const upstream = net.connect({ ...this.target, noDelay: true });
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ] as const) {
      this.sockets.add(source);
      source.once('close', () => this.sockets.delete(source));
      pipeline(
        source,
        (chunks) => this.delayChunks(chunks),
        destination,
        () => destination.destroy(),
      );
    }
  }

  private async *delayChunks(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    for await (const chunk of chunks) {
      await this.stall;
      if (chunk.length > BYTES_PER_MILLISECOND) await waitForTimeout(chunk.length / BYTES_PER_MILLISECOND);
      yield chunk;
    }
  }
}
