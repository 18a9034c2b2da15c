import type { Disposition, KeyEvent } from '../../capture/capture-state-machine';
import { DEFAULT_MODIFIERS_BY_CODE, KEYS_BY_SCAN_CODE } from '../../capture/key-codes';
import {
  CODES_BY_VIRTUAL_KEY,
  LOCK_KEYS,
  VK_BACK,
  VK_LCONTROL,
  VK_PACKET,
  VK_RETURN,
  VK_RMENU,
  VK_SPACE,
  VK_TAB,
} from './virtual-keys';

const WM_KEYDOWN = 0x100;
const WM_SYSKEYDOWN = 0x104;
const LLKHF_EXTENDED = 0x1;
const EXTENDED_PREFIX = 0xe000;
/** Marks the events that Windows adds: the Ctrl of AltGr (0x21d), and Shift changes around keypad keys (0x22a). */
const SIMULATED_SCAN_CODE_FLAG = 0x200;
const SPACE_PRESS = { virtualKey: VK_SPACE, scanCode: 0x39, isShiftHeld: false, isAltGraphHeld: false };
const MAX_CHAINED_DEAD_KEYS = 4;
/** Windows types a pending accent by itself before these keys. */
const EDITING_KEYS = [VK_BACK, VK_TAB, VK_RETURN];

/** The fields of `KBDLLHOOKSTRUCT`. */
export interface KeyboardHookEvent {
  vkCode: number;
  scanCode: number;
  flags: number;
}

export interface KeyPress {
  virtualKey: number;
  scanCode: number;
  isShiftHeld: boolean;
  isAltGraphHeld: boolean;
}

export interface KeyboardLayout {
  /** The result has `0xe0` in its high byte for an extended key. */
  getScanCode(virtualKey: number): number;
  /** Stateful like `ToUnicodeEx`: a dead key returns its accent, and the layout combines it with the next character. */
  translateKey(press: KeyPress): { text: string; isDeadKey: boolean };
}

export interface KeyboardDecoderDependencies {
  layout: KeyboardLayout;
  /** Whether Windows holds the key down. */
  isVirtualKeyDown(virtualKey: number): boolean;
  handleKey(event: KeyEvent): Disposition;
}

/**
 * Turns low-level hook events into key events. It tracks the modifiers itself, because Windows does not see
 * suppressed keys. The layout composes accents, as only it knows that `'` and `s` stay apart on US-International.
 */
export class KeyboardDecoder {
  /** Each held virtual key, with its role as a modifier. */
  private readonly heldKeys = new Map<number, KeyEvent['modifier']>();
  private isAltGraphHeld = false;
  private pendingAccent = '';
  private highSurrogate = '';
  private packetDisposition: Disposition = 'pass';

  constructor(private readonly dependencies: KeyboardDecoderDependencies) {}

  /** Whether Windows agrees that one of the tracked keys is down. */
  get isKeyHeldLocally(): boolean {
    return [...this.heldKeys.keys()].some(this.dependencies.isVirtualKeyDown);
  }

  handleHookEvent(message: number, event: KeyboardHookEvent): Disposition {
    const { vkCode, scanCode } = event;
    const isDown = message === WM_KEYDOWN || message === WM_SYSKEYDOWN;
    let disposition: Disposition = 'pass';
    if (vkCode === VK_PACKET) disposition = this.handlePacket(String.fromCharCode(scanCode), isDown);
    else if ((scanCode & SIMULATED_SCAN_CODE_FLAG) === 0) disposition = this.handlePhysicalKey(event, isDown);
    else if (vkCode === VK_LCONTROL) disposition = this.handleAltGraphControl(isDown);
    // The lock state of Windows selects the text and drives the keyboard's lights, so it has to stay current.
    if (disposition === 'pass' || LOCK_KEYS.includes(vkCode)) return 'pass';
    // The hook can miss a press, and suppressing its release would leave the key down on the PC.
    return !isDown && this.dependencies.isVirtualKeyDown(vkCode) ? 'pass' : 'suppress';
  }

  clearHeldKeys(): void {
    this.heldKeys.clear();
    this.isAltGraphHeld = false;
  }

  /** Empties the layout's dead key state, which the PC's own windows share. */
  discardPendingAccent(): void {
    this.pendingAccent = '';
    for (let count = 0; count < MAX_CHAINED_DEAD_KEYS; count++) {
      if (!this.dependencies.layout.translateKey(SPACE_PRESS).isDeadKey) return;
    }
  }

  /** AltGr arrives as a simulated left Ctrl and then the right Alt, for the press and again for the release. */
  private handleAltGraphControl(isDown: boolean): Disposition {
    if (isDown) this.isAltGraphHeld = true;
    return this.dependencies.handleKey({ code: 'AltGraph', isDown, modifier: 'altGraph', resolveText: () => '' });
  }

  /** The emoji panel, the touch keyboard and other programs send one UTF-16 unit per packet, some without a release. */
  private handlePacket(unit: string, isDown: boolean): Disposition {
    if (!isDown) return this.packetDisposition;
    const isHighSurrogate = /[\ud800-\udbff]/.test(unit);
    const text = isHighSurrogate ? '' : (this.highSurrogate + unit).replace(/\p{Cs}/gu, '');
    this.highSurrogate = isHighSurrogate ? unit : '';
    this.packetDisposition = this.typeText(text);
    return this.packetDisposition;
  }

  private typeText(text: string): Disposition {
    const event = { code: '', modifier: null, resolveText: () => text };
    const disposition = this.dependencies.handleKey({ ...event, isDown: true });
    this.dependencies.handleKey({ ...event, isDown: false });
    return disposition;
  }

  private handlePhysicalKey(event: KeyboardHookEvent, isDown: boolean): Disposition {
    const { vkCode } = event;
    const code = this.getCode(event);
    const isAltGraph = vkCode === VK_RMENU && this.isAltGraphHeld;
    const modifier = isAltGraph ? 'altGraph' : (DEFAULT_MODIFIERS_BY_CODE.get(code) ?? null);
    if (isDown) this.heldKeys.set(vkCode, modifier);
    else this.heldKeys.delete(vkCode);
    if (isAltGraph) this.isAltGraphHeld = isDown;
    if (isDown && this.pendingAccent !== '' && EDITING_KEYS.includes(vkCode)) this.typePendingAccent();
    return this.dependencies.handleKey({ code, isDown, modifier, resolveText: () => this.resolveText(event) });
  }

  private getCode({ vkCode, scanCode, flags }: KeyboardHookEvent): string {
    const code = CODES_BY_VIRTUAL_KEY.get(vkCode);
    if (code !== undefined) return code;
    const prefix = (flags & LLKHF_EXTENDED) === 0 ? 0 : EXTENDED_PREFIX;
    // Programs can inject a key by its virtual key alone.
    const fullScanCode = scanCode === 0 ? this.dependencies.layout.getScanCode(vkCode) : prefix | scanCode;
    return KEYS_BY_SCAN_CODE.get(fullScanCode)?.code ?? '';
  }

  private typePendingAccent(): void {
    const accent = this.pendingAccent;
    this.discardPendingAccent();
    this.typeText(accent);
  }

  private resolveText({ vkCode, scanCode }: KeyboardHookEvent): string {
    const modifiers = new Set(this.heldKeys.values());
    const press = { virtualKey: vkCode, scanCode, isShiftHeld: modifiers.has('shift') };
    // Windows treats Ctrl+Alt as AltGr on the keys that have a character on that level.
    if (modifiers.has('ctrl') && modifiers.has('alt') && !modifiers.has('meta')) {
      const text = this.translatePress({ ...press, isAltGraphHeld: true });
      if (text !== null) return text;
    }
    // A shortcut keeps its letter, and neither takes nor leaves an accent.
    const isShortcut = modifiers.has('ctrl') || modifiers.has('alt') || modifiers.has('meta');
    if (isShortcut) this.discardPendingAccent();
    const text = this.translatePress({ ...press, isAltGraphHeld: this.isAltGraphHeld });
    if (isShortcut && this.pendingAccent !== '') this.discardPendingAccent();
    return text ?? '';
  }

  /** Returns `null` when the layout has no character for `press`, and `''` for a dead key. */
  private translatePress(press: KeyPress): string | null {
    const { text, isDeadKey } = this.dependencies.layout.translateKey(press);
    if (text === '') return null;
    this.pendingAccent = isDeadKey ? text : '';
    // Escape returns a pending accent along with its control character, and should only cancel it.
    return isDeadKey || /\p{Cc}/u.test(text) ? '' : text;
  }
}
