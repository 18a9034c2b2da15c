import type { KeyEvent } from '../../capture/capture-state-machine';
import { DEFAULT_MODIFIERS_BY_CODE } from '../../capture/key-codes';
import type { KeyboardLayout } from './keyboard-layout';
import { convertKeycodeToCode } from './keycodes';
import type { TextComposer } from './text-composer';

type KeyIdentity = Pick<KeyEvent, 'code' | 'modifier'>;

const ALT_GRAPH_KEYSYMS = [0xfe03, 0xfe11, 0xff7e]; // ISO_Level3_Shift, ISO_Level5_Shift, Mode_switch
/** Keys that layouts commonly move, such as Caps Lock as Ctrl or Escape. They are reported as what they do. */
const CODES_BY_KEYSYM = new Map([
  [0xff08, 'Backspace'],
  [0xff1b, 'Escape'],
  [0xffe1, 'ShiftLeft'],
  [0xffe2, 'ShiftRight'],
  [0xffe3, 'ControlLeft'],
  [0xffe4, 'ControlRight'],
  [0xffe5, 'CapsLock'],
  [0xffe9, 'AltLeft'],
  [0xffea, 'AltRight'],
  [0xffeb, 'MetaLeft'],
  [0xffec, 'MetaRight'],
]);

/** Interprets keycodes by the live layout. */
export class KeyReader {
  /** A key keeps the identity of its press, even if the layout changes before its release. */
  private readonly heldKeys = new Map<number, KeyIdentity>();

  constructor(
    private readonly layout: KeyboardLayout,
    private readonly composer: TextComposer,
  ) {}

  /** `state` is a core event's modifiers and group. A raw event has none, so its press has no text. */
  readPress(keycode: number, state: number | null): KeyEvent {
    const identity = this.heldKeys.get(keycode) ?? this.identifyKey(keycode);
    this.heldKeys.set(keycode, identity);
    const resolveText = (): string =>
      state === null ? '' : this.composer.composeText(this.layout.getKeysym(keycode, state & 0xff, (state >> 13) & 3));
    return { ...identity, isDown: true, resolveText };
  }

  /** Returns `null` for a key whose press was not read. */
  readRelease(keycode: number): KeyEvent | null {
    const identity = this.heldKeys.get(keycode);
    this.heldKeys.delete(keycode);
    return identity === undefined ? null : { ...identity, isDown: false, resolveText: () => '' };
  }

  private identifyKey(keycode: number): KeyIdentity {
    const physicalCode = convertKeycodeToCode(keycode);
    // Only the right Alt key has a role that differs between the layouts of one keymap.
    const group = physicalCode === 'AltRight' ? this.layout.readState().group : 0;
    const keysym = this.layout.getKeysym(keycode, 0, group);
    if (ALT_GRAPH_KEYSYMS.includes(keysym)) return { code: 'AltGraph', modifier: 'altGraph' };
    const code = CODES_BY_KEYSYM.get(keysym);
    if (code !== undefined) return { code, modifier: DEFAULT_MODIFIERS_BY_CODE.get(code) ?? null };
    // A modifier key with another role, such as Compose, must not act as a modifier on the receiver.
    return { code: DEFAULT_MODIFIERS_BY_CODE.has(physicalCode) ? '' : physicalCode, modifier: null };
  }
}
