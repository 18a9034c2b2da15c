import koffi from 'koffi';
import { UnsupportedDesktopError } from '../../companion-platform';
import type { NativeFunction, Pointer } from '../native-library';
import { loadLibc, loadXcb } from './bindings';
import { EventType } from './constants';

/** The size of an event, and of a reply without its variable part. */
export const PACKET_BYTES = 32;
/** XCB inserts a 32-bit sequence number between a generic event and its variable part. */
export const GENERIC_EVENT_HEADER_BYTES = PACKET_BYTES + 4;
const MAX_EXTENSION_REQUEST_BYTES = 4096;
const IOVEC_BYTES = 16;
const XCB_REQUEST_CHECKED = 1;
const POLLIN = 1;

export interface Extension {
  majorOpcode: number;
  firstEvent: number;
}

/** Returns an event's type without the bit that marks `SendEvent`. */
export function getEventType(event: Buffer): number {
  return event.readUInt8(0) & 0x7f;
}

/**
 * One connection to the X server, for one thread. Replies and events are buffers in the wire layout, in this machine's
 * byte order. A failed request without a reply becomes an event of type 0, which no listener handles.
 */
export class XConnection {
  readonly xcb = loadXcb();
  readonly handle: Pointer;
  readonly fileDescriptor: number;
  readonly rootWindow: number;
  readonly rootDepth: number;
  /** Ids up to this one belong to the server itself. */
  readonly maxServerResourceId: number;
  private readonly libc = loadLibc();
  private readonly atoms = new Map<string, number>();
  private readonly pollDescriptor: Int32Array;
  private readonly extensionRequest = Buffer.alloc(MAX_EXTENSION_REQUEST_BYTES);
  private readonly errorPointer = new BigUint64Array(1);
  protected isClosed = false;

  constructor(readonly displayName: string) {
    const screenIndex = new Int32Array(1);
    this.handle = this.xcb.connect(displayName, screenIndex);
    if (this.isBroken) {
      this.xcb.disconnect(this.handle);
      throw new UnsupportedDesktopError(`The X display ${displayName} could not be opened. Check DISPLAY.`);
    }
    const setup = this.xcb.getSetup(this.handle);
    this.maxServerResourceId = koffi.decode.uint32(setup + 16n);
    const screenIterator = this.xcb.getScreenIterator(setup);
    for (let index = 0; index < (screenIndex[0] ?? 0); index++) this.xcb.advanceScreenIterator(screenIterator);
    const screen = this.copyBytes(screenIterator.data, 40);
    this.rootWindow = screen.readUInt32LE(0);
    this.rootDepth = screen.readUInt8(38);
    this.fileDescriptor = this.xcb.getFileDescriptor(this.handle);
    this.pollDescriptor = Int32Array.of(this.fileDescriptor, POLLIN);
  }

  get isBroken(): boolean {
    return this.isClosed || this.xcb.getConnectionError(this.handle) !== 0;
  }

  /** Queues a request and returns its sequence number. Does nothing once the connection is closed. */
  send(request: NativeFunction<number>, ...parameters: Parameters<NativeFunction<number>>): number {
    return this.isClosed ? 0 : request(this.handle, ...parameters);
  }

  /** Sends a request and waits for its reply. Returns `null` for an error, such as a window that no longer exists. */
  query(request: NativeFunction<number>, ...parameters: Parameters<NativeFunction<number>>): Buffer | null {
    return this.waitForReply(this.send(request, ...parameters));
  }

  /** For extensions whose XCB library desktops do not install by default. `words` follow the 4-byte header. */
  sendExtensionRequest(extension: Extension, minorOpcode: number, words: number[]): void {
    this.sendEncodedRequest(extension, minorOpcode, words, false);
  }

  queryExtensionRequest(extension: Extension, minorOpcode: number, words: number[]): Buffer | null {
    return this.waitForReply(this.sendEncodedRequest(extension, minorOpcode, words, true));
  }

  findExtension(name: string): Extension | null {
    const reply = this.query(this.xcb.queryExtension, name.length, name);
    if (reply === null || reply.readUInt8(8) === 0) return null;
    return { majorOpcode: reply.readUInt8(9), firstEvent: reply.readUInt8(10) };
  }

  requireExtension(name: string): Extension {
    const extension = this.findExtension(name);
    if (extension === null) throw new UnsupportedDesktopError(`The X server lacks the ${name} extension.`);
    return extension;
  }

  getAtom(name: string): number {
    const atom = this.atoms.get(name) ?? this.query(this.xcb.internAtom, 0, name.length, name)?.readUInt32LE(8) ?? 0;
    this.atoms.set(name, atom);
    return atom;
  }

  generateId(): number {
    return this.send(this.xcb.generateId);
  }

  flush(): void {
    this.send(this.xcb.flush);
  }

  /** Returns the next event without blocking, and reads the socket if none is queued. */
  readEvent(): Buffer | null {
    return this.isClosed ? null : this.takeEvent(this.xcb.pollForEvent(this.handle));
  }

  /** Returns an event that an earlier read, reply or flush has queued. Such an event does not make the socket ready. */
  readQueuedEvent(): Buffer | null {
    return this.isClosed ? null : this.takeEvent(this.xcb.pollForQueuedEvent(this.handle));
  }

  /** Blocks the thread until the socket is readable, for at most `timeoutMs` unless that is `null`. */
  waitUntilReadable(timeoutMs: number | null): void {
    this.libc.poll(this.pollDescriptor, 1, timeoutMs ?? -1);
  }

  /** The server then releases this connection's grabs and destroys its windows. */
  close(): void {
    if (this.isClosed) return;
    // The round trip makes the server run the queued requests before it sees the disconnect.
    this.query(this.xcb.getGeometry, this.rootWindow);
    this.isClosed = true;
    this.xcb.disconnect(this.handle);
  }

  protected waitForReply(sequenceNumber: number): Buffer | null {
    if (this.isClosed) return null;
    const pointer = this.xcb.waitForReply(this.handle, sequenceNumber, this.errorPointer);
    if (pointer !== null) return this.takeBytes(pointer, PACKET_BYTES + 4 * koffi.decode.uint32(pointer + 4n));
    this.libc.free(this.errorPointer[0] ?? null);
    return null;
  }

  private sendEncodedRequest(extension: Extension, minorOpcode: number, words: number[], hasReply: boolean): number {
    // XCB fills in the major opcode and the length.
    this.extensionRequest.writeUInt8(minorOpcode, 1);
    words.forEach((word, index) => this.extensionRequest.writeUInt32LE(word >>> 0, 4 + 4 * index));
    // XCB may write to the two `struct iovec` entries before the one that it is given.
    const vectors = Buffer.alloc(3 * IOVEC_BYTES);
    const vector = vectors.subarray(2 * IOVEC_BYTES);
    vector.writeBigUInt64LE(koffi.address(this.extensionRequest), 0);
    vector.writeUInt32LE(4 + 4 * words.length, 8);
    const description = { count: 1, ext: null, opcode: extension.majorOpcode, isvoid: Number(!hasReply) };
    return this.send(this.xcb.sendRequest, hasReply ? XCB_REQUEST_CHECKED : 0, vector, description);
  }

  private takeEvent(pointer: Pointer | null): Buffer | null {
    if (pointer === null) return null;
    if (koffi.decode.uint8(pointer) !== EventType.generic) return this.takeBytes(pointer, PACKET_BYTES);
    return this.takeBytes(pointer, GENERIC_EVENT_HEADER_BYTES + 4 * koffi.decode.uint32(pointer + 4n));
  }

  private takeBytes(pointer: Pointer, byteCount: number): Buffer {
    const bytes = this.copyBytes(pointer, byteCount);
    this.libc.free(pointer);
    return bytes;
  }

  private copyBytes(pointer: Pointer, byteCount: number): Buffer {
    const bytes = Buffer.allocUnsafe(byteCount);
    this.libc.memcpy(bytes, pointer, byteCount);
    return bytes;
  }
}
