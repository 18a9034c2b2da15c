import koffi from 'koffi';
import { pollDescriptor, type PollHandle } from '../descriptor-poll';
import type { Pointer } from '../native-library';
import { loadSdBus } from './sd-bus-bindings';

const TYPE_BOOLEAN = 'b'.charCodeAt(0);
const TYPE_STRING = 's'.charCodeAt(0);
const TYPE_VARIANT = 'v'.charCodeAt(0);
const POLLOUT = 4;
/** A late reply is still valid, and the bus answers for a service that exits. No timer is needed then. */
const INFINITE_TIMEOUT_US = 2n ** 64n - 1n;
const OWNER_CHANGE_MATCH = "sender='org.freedesktop.DBus',member='NameOwnerChanged'";

/** A D-Bus method that returns a boolean, and the signal that announces a change of its result. */
export interface BooleanSource {
  serviceName: string;
  objectPath: string;
  interfaceName: string;
  methodName: string;
  methodArguments: string[];
  isReplyVariant: boolean;
  /** The keys of a match rule other than `type` and `sender`. */
  signalMatch: string;
}

function checkStatus(status: number, operation: string): void {
  if (status < 0) throw new Error(`${operation} failed with errno ${-status}`);
}

/**
 * Caches a service's boolean, and reads it again after its signal and when the service starts or exits. It never
 * blocks and has no timer. `value` is `false` without the service or the bus.
 */
export class BooleanWatcher {
  value = false;
  private readonly sdBus = loadSdBus();
  private readonly signalHandler = this.sdBus.registerHandler(() => this.requestValue());
  private readonly replyHandler = this.sdBus.registerHandler((reply) => this.handleReply(reply));
  private readonly bus: Pointer | null;
  private pollHandle: PollHandle | null = null;
  private isClosed = false;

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
    for (const match of [`sender='${serviceName}',${signalMatch}`, `${OWNER_CHANGE_MATCH},arg0='${serviceName}'`]) {
      const status = sdBus.addMatch(bus, null, `type='signal',${match}`, this.signalHandler, null, null);
      checkStatus(status, `sd_bus_add_match_async for match ${match}`);
    }
    this.requestValue();
    this.processMessages();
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
    this.pollHandle = pollDescriptor(fileDescriptor, pollEvents, () => this.processMessages());
  }
}
