import koffi from 'koffi';
import { getSystemErrorName } from 'node:util';
import { startDescriptorPoll, type PollHandle } from '../descriptor-poll';
import type { Pointer } from '../native-library';
import { loadSdBus } from './sd-bus-bindings';

const TYPE_BOOLEAN = 'b'.charCodeAt(0);
const TYPE_STRING = 's'.charCodeAt(0);
const TYPE_VARIANT = 'v'.charCodeAt(0);
const POLLOUT = 4;
/** A late reply is still valid, and the bus sends an error reply when the service exits, so calls never time out. */
const INFINITE_TIMEOUT_US = 2n ** 64n - 1n;

/** A D-Bus method that returns a boolean, and the signal that announces a change of its result. */
export interface BooleanSource {
  serviceName: string;
  objectPath: string;
  interfaceName: string;
  methodName: string;
  methodArguments: string[];
  /** Whether the reply wraps the boolean in a variant, as that of `Properties.Get` does. */
  isReplyVariant: boolean;
  /** The conditions of the signal's match rule other than `type` and `sender`. */
  signalMatch: string;
}

function checkStatus(status: number, operation: string): void {
  if (status < 0) throw new Error(`${operation} failed with ${getSystemErrorName(status)}`);
}

/**
 * Caches a service's boolean, and reads it again after its signal and when the service starts or exits. It never
 * blocks and has no timer. `value` is `false` before the first reply and without the service. If the connection
 * fails, the watcher closes itself, and `value` stays `false`.
 */
export class BooleanWatcher {
  value = false;
  private readonly sdBus = loadSdBus();
  private readonly signalHandler = this.sdBus.registerHandler(() => this.requestValue());
  private readonly replyHandler = this.sdBus.registerHandler((reply) => this.handleReply(reply));
  private readonly bus: Pointer | null;
  private pollHandle: PollHandle | null = null;
  private isClosed = false;

  /** Throws if libsystemd is missing or no bus listens at `busAddress`. */
  constructor(
    busAddress: string,
    private readonly source: BooleanSource,
  ) {
    const bus: [Pointer | null] = [null];
    this.sdBus.createBus(bus);
    [this.bus] = bus;
    try {
      this.connectToBus(busAddress);
    } catch (error) {
      this.close();
      throw error;
    }
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.value = false;
    this.pollHandle?.close();
    this.sdBus.closeBus(this.bus);
    koffi.unregister(this.signalHandler);
    koffi.unregister(this.replyHandler);
  }

  private connectToBus(busAddress: string): void {
    const { sdBus, bus } = this;
    const { serviceName, signalMatch } = this.source;
    sdBus.setAddress(bus, busAddress);
    sdBus.setBusClient(bus, 1);
    checkStatus(sdBus.startBus(bus), `sd_bus_start for busAddress ${busAddress}`);
    this.subscribeToSignal(`sender='${serviceName}',${signalMatch}`);
    this.subscribeToSignal(`sender='org.freedesktop.DBus',member='NameOwnerChanged',arg0='${serviceName}'`);
    this.requestValue();
    this.processMessages();
  }

  private subscribeToSignal(match: string): void {
    const status = this.sdBus.addMatch(this.bus, null, `type='signal',${match}`, this.signalHandler, null, null);
    checkStatus(status, `sd_bus_add_match_async for match ${match}`);
  }

  private requestValue(): void {
    const { sdBus, bus } = this;
    const { serviceName, objectPath, interfaceName, methodName, methodArguments } = this.source;
    const output: [Pointer | null] = [null];
    if (sdBus.createMethodCall(bus, output, serviceName, objectPath, interfaceName, methodName) < 0) return;
    const [message] = output;
    // Activation would start the service of another desktop, or restart one that exits when it is idle.
    sdBus.setAutoStart(message, 0);
    for (const methodArgument of methodArguments) sdBus.appendValue(message, TYPE_STRING, methodArgument);
    sdBus.callMethod(bus, null, message, this.replyHandler, null, INFINITE_TIMEOUT_US);
    sdBus.freeMessage(message);
  }

  /** An error reply holds no boolean, so its read fails. */
  private handleReply(reply: Pointer): void {
    const value = new Int32Array(1);
    if (this.source.isReplyVariant) this.sdBus.enterContainer(reply, TYPE_VARIANT, 'b');
    this.value = this.sdBus.readValue(reply, TYPE_BOOLEAN, value) > 0 && value[0] !== 0;
  }

  private processMessages(): void {
    const { sdBus, bus } = this;
    // `sd_bus_process` may close the descriptor, which libuv must not be polling then.
    this.pollHandle?.close();
    this.pollHandle = null;
    let status: number;
    do status = sdBus.processBus(bus, null);
    while (status > 0);
    const fileDescriptor = sdBus.getFileDescriptor(bus);
    if (status < 0 || fileDescriptor < 0) return this.close();
    const pollEvents = { readable: true, writable: (sdBus.getPollEvents(bus) & POLLOUT) !== 0 };
    this.pollHandle = startDescriptorPoll(fileDescriptor, pollEvents, () => this.processMessages());
  }
}
