import { nodeScheduler } from '@pc-mouse-control/node-adapters/scheduler';
import { formatAddress } from '@pc-mouse-control/protocol/address';
import { DEFAULT_DISCOVERY_PORT, DEFAULT_SESSION_PORT, PROBE_INTERVAL_MS } from '@pc-mouse-control/protocol/limits';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import type { WireMessage } from './fake-pc';
import { sendHello } from './send-hello';
import { startFakePc } from './start-fake-pc';

/** Runs the fake PC on loopback: prints each received message, and sends each JSON line of the standard input. */
async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'protocol-version': { type: 'string', default: '2' },
      port: { type: 'string', default: String(DEFAULT_SESSION_PORT) },
      'discovery-port': { type: 'string', default: String(DEFAULT_DISCOVERY_PORT) },
      'hello-port': { type: 'string' },
    },
  });
  const protocolVersion = Number(values['protocol-version']);
  if (protocolVersion !== 1 && protocolVersion !== 2) throw new Error('--protocol-version must be 1 or 2');
  const pc = await startFakePc(protocolVersion, {
    scheduler: nodeScheduler,
    port: Number(values.port),
    discoveryPort: Number(values['discovery-port']),
    onMessage: (message) => console.log(JSON.stringify(message)),
  });
  const helloPort = values['hello-port'];
  if (helloPort !== undefined) setInterval(() => void sendHello(pc, Number(helloPort)), PROBE_INTERVAL_MS).unref();
  console.log(`Address: ${formatAddress(pc.address)}\nPairing code: ${pc.issueCode()}`);
  console.log('Enter a JSON message to send it, or an empty line for a new code.');

  for await (const line of createInterface({ input: process.stdin })) {
    try {
      if (line.trim() === '') console.log(`Pairing code: ${pc.issueCode()}`);
      else pc.send(JSON.parse(line) as WireMessage);
    } catch (error) {
      console.error((error as Error).message);
    }
  }
  await pc.stop();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
