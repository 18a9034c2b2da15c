import type { Point } from '@pc-mouse-control/protocol/geometry';
import { CURRENT_TIME, EventMask, ModifierMask } from '../xcb/constants';
import { createPixmap, createWindow, queryPointer, selectEvents, warpPointer } from '../xcb/windows';
import type { XConnection } from '../xcb/x-connection';

const GRAB_MODE_ASYNC = 1;
const ASYNC_MODES = [GRAB_MODE_ASYNC, GRAB_MODE_ASYNC];
const GRAB_SUCCESS = 0;
const CONFIGURE_X_AND_Y = 0b11;
const OFF_SCREEN: Point = { x: -1, y: -1 };

function createInvisibleCursor(connection: XConnection): number {
  const bitmap = createPixmap(connection, 1, 1, 1, Buffer.alloc(4));
  const cursor = connection.generateId();
  connection.send(connection.xcb.createCursor, cursor, bitmap, bitmap, 0, 0, 0, 0, 0, 0, 0, 0);
  connection.send(connection.xcb.freePixmap, bitmap);
  return cursor;
}

/** Keeps input from other programs. Grabs are on our own window: a grab on the root window would stop raw events. */
export class InputGrab {
  isKeyboardGrabbed = false;
  private readonly window: number;
  private readonly cursor: number;

  constructor(private readonly connection: XConnection) {
    this.window = createWindow(connection);
    this.cursor = createInvisibleCursor(connection);
    connection.send(connection.xcb.mapWindow, this.window);
  }

  /** Keeps Ctrl+Alt with `keycode` from the focused window, whatever the state of Caps Lock and Num Lock. */
  reserveHotkey(keycode: number): void {
    const { connection } = this;
    const { control, alt, lock, numLock } = ModifierMask;
    for (const locks of [0, lock, numLock, lock | numLock]) {
      connection.send(connection.xcb.grabKey, 0, connection.rootWindow, control | alt | locks, keycode, ...ASYNC_MODES);
    }
  }

  /** Hides the pointer and confines it to its pixel. Returns its position, or `null` if another program has a grab. */
  grabInput(): Point | null {
    const { connection, window } = this;
    const { position } = queryPointer(connection);
    this.moveWindow(position);
    const eventMask = EventMask.buttonPress | EventMask.buttonRelease;
    const pointerOptions = [eventMask, ...ASYNC_MODES, window, this.cursor, CURRENT_TIME];
    if (connection.query(connection.xcb.grabPointer, 0, window, ...pointerOptions)?.readUInt8(1) === GRAB_SUCCESS) {
      const reply = connection.query(connection.xcb.grabKeyboard, 0, window, CURRENT_TIME, ...ASYNC_MODES);
      this.isKeyboardGrabbed = reply?.readUInt8(1) === GRAB_SUCCESS;
      if (this.isKeyboardGrabbed) {
        // These report a resized screen, and a new lock window, whose password must not be typed on the device.
        selectEvents(connection, connection.rootWindow, EventMask.structureNotify | EventMask.substructureNotify);
        return position;
      }
    }
    this.releasePointer(position);
    return null;
  }

  releasePointer(position: Point): void {
    const { connection } = this;
    selectEvents(connection, connection.rootWindow, 0);
    connection.send(connection.xcb.ungrabPointer, CURRENT_TIME);
    this.moveWindow(OFF_SCREEN);
    warpPointer(connection, position);
  }

  releaseKeyboard(): void {
    this.isKeyboardGrabbed = false;
    this.connection.send(this.connection.xcb.ungrabKeyboard, CURRENT_TIME);
  }

  private moveWindow({ x, y }: Point): void {
    this.connection.send(this.connection.xcb.configureWindow, this.window, CONFIGURE_X_AND_Y, Int32Array.of(x, y));
  }
}
