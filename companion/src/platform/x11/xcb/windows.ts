import type { Point, Rectangle } from '@pc-mouse-control/protocol/geometry';
import { NONE, WindowAttribute, WindowClass } from './constants';
import { PACKET_BYTES, type XConnection } from './x-connection';

const COPY_FROM_PARENT = 0;
const ANY_PROPERTY_TYPE = 0;
const PROPERTY_MODE_REPLACE = 0;
const DEFAULT_MAX_PROPERTY_BYTES = 256 * 1024;
const Z_PIXMAP_FORMAT = 2;
/** Buttons 1 to 3 in a state mask. */
const BUTTON_STATE_MASK = 0x700;

export interface WindowOptions {
  bounds?: Rectangle;
  windowClass?: number;
  isOverrideRedirect?: boolean;
  eventMask?: number;
}

/** Creates an unmapped top-level window, by default an invisible one that only receives messages. */
export function createWindow(connection: XConnection, options: WindowOptions = {}): number {
  const { windowClass = WindowClass.inputOnly, isOverrideRedirect = true, eventMask = 0 } = options;
  const { x, y, width, height } = options.bounds ?? { x: -1, y: -1, width: 1, height: 1 };
  const window = connection.generateId();
  const geometry = [x, y, width, height, 0];
  connection.send(
    connection.xcb.createWindow,
    COPY_FROM_PARENT,
    window,
    connection.rootWindow,
    ...geometry,
    windowClass,
    COPY_FROM_PARENT,
    WindowAttribute.overrideRedirect | WindowAttribute.eventMask,
    Uint32Array.of(Number(isOverrideRedirect), eventMask),
  );
  return window;
}

export function selectEvents(connection: XConnection, window: number, eventMask: number): void {
  connection.send(connection.xcb.changeWindowAttributes, window, WindowAttribute.eventMask, Uint32Array.of(eventMask));
}

export function getWindowBounds(connection: XConnection, window: number): Rectangle | null {
  const reply = connection.query(connection.xcb.getGeometry, window);
  return reply === null ? null : readRectangle(reply, 12);
}

export function readRectangle(bytes: Buffer, offset: number): Rectangle {
  return {
    x: bytes.readInt16LE(offset),
    y: bytes.readInt16LE(offset + 2),
    width: bytes.readUInt16LE(offset + 4),
    height: bytes.readUInt16LE(offset + 6),
  };
}

/** Creates a pixmap from rows of pixels in the server's format for `depth`. The caller frees it. */
export function createPixmap(
  connection: XConnection,
  width: number,
  height: number,
  depth: number,
  pixels: Buffer,
): number {
  const { xcb } = connection;
  const pixmap = connection.generateId();
  const context = connection.generateId();
  connection.send(xcb.createPixmap, depth, pixmap, connection.rootWindow, width, height);
  connection.send(xcb.createGraphicsContext, context, pixmap, 0, null);
  connection.send(xcb.putImage, Z_PIXMAP_FORMAT, pixmap, context, width, height, 0, 0, 0, depth, pixels.length, pixels);
  connection.send(xcb.freeGraphicsContext, context);
  return pixmap;
}

export interface Property {
  type: number;
  value: Buffer;
  isTruncated: boolean;
}

/** Returns `null` when the window or the property does not exist. A truncated property is not deleted. */
export function readProperty(
  connection: XConnection,
  window: number,
  name: string,
  { maxByteCount = DEFAULT_MAX_PROPERTY_BYTES, shouldDelete = false } = {},
): Property | null {
  const selection = [connection.getAtom(name), ANY_PROPERTY_TYPE, 0, Math.ceil(maxByteCount / 4)];
  const reply = connection.query(connection.xcb.getProperty, Number(shouldDelete), window, ...selection);
  if (reply === null || reply.readUInt32LE(8) === NONE) return null;
  const byteCount = (reply.readUInt32LE(16) * reply.readUInt8(1)) / 8;
  const value = reply.subarray(PACKET_BYTES, PACKET_BYTES + byteCount);
  return { type: reply.readUInt32LE(8), value, isTruncated: reply.readUInt32LE(12) > 0 };
}

/** Reads a property of 32-bit items, such as atoms or windows. */
export function readListProperty(connection: XConnection, window: number, name: string): number[] {
  const value = readProperty(connection, window, name)?.value ?? Buffer.alloc(0);
  return Array.from({ length: Math.floor(value.length / 4) }, (_, index) => value.readUInt32LE(4 * index));
}

/** `property` is an atom. A buffer is written as bytes, and an array as 32-bit items. */
export function writeProperty(
  connection: XConnection,
  window: number,
  property: number,
  typeName: string,
  value: Buffer | number[],
): void {
  const [format, items] = Array.isArray(value) ? [32, Uint32Array.from(value)] : [8, value];
  const type = connection.getAtom(typeName);
  const { changeProperty } = connection.xcb;
  connection.send(changeProperty, PROPERTY_MODE_REPLACE, window, property, type, format, items.length, items);
}

/** Sends an event of 32-bit `fields` to the clients that select `eventMask` on `window`, or to its owner for 0. */
export function sendEvent(
  connection: XConnection,
  window: number,
  eventMask: number,
  type: number,
  fields: number[],
): void {
  const event = new Uint32Array(PACKET_BYTES / 4);
  // The second byte is the format of a ClientMessage, and padding in the other events that are sent.
  event.set([type | (32 << 8), ...fields]);
  connection.send(connection.xcb.sendEvent, 0, window, eventMask, event);
}

export interface PointerState {
  position: Point;
  isButtonHeld: boolean;
  /** The top-level window under the pointer, or `NONE`. */
  window: number;
}

export function queryPointer(connection: XConnection): PointerState {
  const reply = connection.query(connection.xcb.queryPointer, connection.rootWindow) ?? Buffer.alloc(PACKET_BYTES);
  return {
    position: { x: reply.readInt16LE(16), y: reply.readInt16LE(18) },
    isButtonHeld: (reply.readUInt16LE(24) & BUTTON_STATE_MASK) !== 0,
    window: reply.readUInt32LE(12),
  };
}

/** A warp makes no raw event, so no capture thread takes it for a move of the mouse. */
export function warpPointer(connection: XConnection, { x, y }: Point): void {
  connection.send(connection.xcb.warpPointer, NONE, connection.rootWindow, 0, 0, 0, 0, Math.round(x), Math.round(y));
}
