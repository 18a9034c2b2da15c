import { UnsupportedDesktopError } from '../../companion-platform';
import type { Pointer } from '../native-library';
import { CORE_KEYBOARD } from '../xcb/constants';
import { PACKET_BYTES, type XConnection } from '../xcb/x-connection';
import { EVDEV_KEYCODE_OFFSET } from './keycodes';
import { loadXkb } from './xkb-bindings';

const MAX_KEYCODE = 255;
/** XkbNewKeyboardNotifyMask and XkbMapNotifyMask. */
const KEYMAP_EVENT_MASK = 0b11;
const ALL_MAP_PARTS = 0xff;
/** XkbPCF_DetectableAutoRepeatMask and XkbPCF_GrabsUseXKBStateMask. */
const CLIENT_FLAGS = 0b11;
const ALL_MODIFIERS = 0xff;

export interface KeyboardState {
  /** Held, latched and locked modifiers. */
  modifiers: number;
  lockedModifiers: number;
  /** The index of the active layout. */
  group: number;
}

/** The server's keymap, read again after each change. The owner passes every event to `handleEvent`. */
export class KeyboardLayout {
  private readonly xkb = loadXkb();
  private readonly eventType: number;
  private readonly deviceId: number;
  private loaded: { keymap: Pointer; state: Pointer } | null = null;

  /** `deviceId` defaults to the core keyboard, which has the keymap of the keyboard that was used last. */
  constructor(
    private readonly connection: XConnection,
    deviceId?: number,
  ) {
    this.eventType = connection.requireExtension('XKEYBOARD').firstEvent;
    if (connection.send(this.xkb.setUpExtension, 1, 0, 0, null, null, null, null) === 0) {
      throw new UnsupportedDesktopError('The X server does not support XKB 1.0.');
    }
    this.deviceId = deviceId ?? connection.send(this.xkb.getCoreKeyboardId);
    const masks = [KEYMAP_EVENT_MASK, 0, KEYMAP_EVENT_MASK, ALL_MAP_PARTS, ALL_MAP_PARTS];
    connection.send(this.xkb.selectEvents, this.deviceId, ...masks, null);
  }

  handleEvent(type: number): void {
    if (type === this.eventType) this.unloadKeymap();
  }

  /** Makes a held key repeat as presses without releases, and the state of key events include the group. */
  enableDetailedKeyEvents(): void {
    this.connection.query(this.xkb.setClientFlags, this.deviceId, CLIENT_FLAGS, CLIENT_FLAGS, 0, 0, 0);
  }

  readState(): KeyboardState {
    const reply = this.connection.query(this.xkb.getState, CORE_KEYBOARD) ?? Buffer.alloc(PACKET_BYTES);
    return { modifiers: reply.readUInt8(8), lockedModifiers: reply.readUInt8(11), group: reply.readUInt8(12) };
  }

  setLockedModifiers(modifiers: number): void {
    this.connection.send(this.xkb.lockState, CORE_KEYBOARD, ALL_MODIFIERS, modifiers, 0, 0, 0, 0, 0);
  }

  getKeysym(keycode: number, modifiers: number, group: number): number {
    const { state } = this.loadKeymap();
    this.xkb.updateState(state, modifiers, 0, 0, 0, 0, group);
    return this.xkb.getKeysym(state, keycode);
  }

  /** Returns the keycodes that have no symbol. The lowest keycode, 8, is left out because Chromium ignores it. */
  findUnusedKeycodes(): number[] {
    const { keymap } = this.loadKeymap();
    const keycodes = Array.from({ length: MAX_KEYCODE - EVDEV_KEYCODE_OFFSET }, (_, index) => MAX_KEYCODE - index);
    return keycodes.filter((keycode) => this.xkb.countKeyLayouts(keymap, keycode) === 0);
  }

  unloadKeymap(): void {
    if (this.loaded === null) return;
    this.xkb.freeState(this.loaded.state);
    this.xkb.freeKeymap(this.loaded.keymap);
    this.loaded = null;
  }

  private loadKeymap(): { keymap: Pointer; state: Pointer } {
    if (this.loaded !== null) return this.loaded;
    const { xkb, connection, deviceId } = this;
    const keymap = connection.isBroken ? null : xkb.readKeymap(xkb.context, connection.handle, deviceId, 0);
    if (keymap === null) throw new Error(`the keymap of deviceId ${deviceId} could not be read`);
    return (this.loaded = { keymap, state: xkb.createState(keymap) });
  }
}
