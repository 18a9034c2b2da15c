import { KEYPAD_NAVIGATION_CODES } from '@pc-mouse-control/protocol/input/keypad';
import type { Modifier, MouseButton } from '@pc-mouse-control/protocol/messages/input';
import type { KeyMessage } from '@pc-mouse-control/protocol/messages/message';
import type { InputInjector } from '../../platform/input';

const MODIFIER_CODES: Record<Modifier, [left: string, right: string]> = {
  shift: ['ShiftLeft', 'ShiftRight'],
  ctrl: ['ControlLeft', 'ControlRight'],
  alt: ['AltLeft', 'AltRight'],
  meta: ['MetaLeft', 'MetaRight'],
};
const SHORTCUT_MODIFIERS: Modifier[] = ['ctrl', 'alt', 'meta'];
const ALL_MODIFIER_CODES = new Set(Object.values(MODIFIER_CODES).flat());
/** The sender's lock state is already part of its text. */
const LOCK_CODES = new Set(['CapsLock', 'NumLock']);
const CHARACTER_CODE_PATTERN =
  /^(Key[A-Z]|Digit\d|Intl\w+|Backquote|Minus|Equal|Bracket\w+|Backslash|Semicolon|Quote|Comma|Period|Slash)$/;

/** A soft keyboard sends text without a code. A letter that the PC's layout lacks takes its US position. */
function getCodeOfCharacter(text: string, injector: InputInjector): string {
  if (/^[a-z]$/i.test(text)) return injector.findLetterCode(text.toLowerCase()) ?? `Key${text.toUpperCase()}`;
  if (/^\d$/.test(text)) return `Digit${text}`;
  return text === ' ' ? 'Space' : '';
}

/** Applies one peer's buttons, wheel and keys to the desktop, and tracks what that peer holds. */
export class InjectedInput {
  private readonly heldButtons = new Set<MouseButton>();
  /** For each key that the peer holds, the codes that were pressed for it, in order. */
  private readonly injectedCodesByKey = new Map<string, string[]>();

  constructor(private readonly injector: InputInjector) {}

  setButton(button: MouseButton, isDown: boolean): void {
    if (this.heldButtons.has(button) === isDown) return;
    if (isDown) this.heldButtons.add(button);
    else this.heldButtons.delete(button);
    this.injector.setButton(button, isDown);
  }

  scrollWheel(dx: number, dy: number): void {
    this.injector.scrollWheel(dx, dy);
  }

  /** Text is typed as text unless Ctrl, Alt or Meta make it a shortcut. Without `down`, the key is also released. */
  applyKey(key: KeyMessage): void {
    if (key.down !== false) this.pressKey(key);
    if (key.down !== true) this.releaseKey(key.code);
  }

  releaseAll(): void {
    for (const code of [...this.injectedCodesByKey.keys()].reverse()) this.releaseKey(code);
    for (const button of [...this.heldButtons]) this.setButton(button, false);
  }

  private pressKey({ code, text, mods }: KeyMessage): void {
    // Without `alt`, the right Alt key is the sender's AltGr, which only selects text.
    if (LOCK_CODES.has(code) || (code === 'AltRight' && !mods.includes('alt'))) return;
    if (ALL_MODIFIER_CODES.has(code)) return this.pressPhysicalKey(code, code, []);

    const isShortcut = SHORTCUT_MODIFIERS.some((modifier) => mods.includes(modifier) || this.isHeld(modifier));
    if (isShortcut) return this.pressPhysicalKey(code, code || getCodeOfCharacter(text, this.injector), mods);
    if (text !== '' && (code === '' || /\P{Cc}/u.test(text))) return this.injector.typeText(text);
    // A character key without text is a dead key, whose accent arrives with the next key.
    if (!CHARACTER_CODE_PATTERN.test(code))
      this.pressPhysicalKey(code, KEYPAD_NAVIGATION_CODES.get(code) ?? code, mods);
  }

  private pressPhysicalKey(keyCode: string, injectedCode: string, mods: readonly Modifier[]): void {
    if (injectedCode === '') return;
    const repeatedCode = this.injectedCodesByKey.get(keyCode)?.at(-1);
    if (repeatedCode !== undefined) return this.injector.setKey(repeatedCode, true);
    const missingModifiers = [...new Set(mods)].filter((modifier) => !this.isHeld(modifier));
    const codes = [...missingModifiers.map((modifier) => MODIFIER_CODES[modifier][0]), injectedCode];
    this.injectedCodesByKey.set(keyCode, codes);
    for (const code of codes) this.injector.setKey(code, true);
  }

  private releaseKey(keyCode: string): void {
    const codes = this.injectedCodesByKey.get(keyCode) ?? [];
    this.injectedCodesByKey.delete(keyCode);
    for (const code of codes.toReversed()) this.injector.setKey(code, false);
  }

  private isHeld(modifier: Modifier): boolean {
    return MODIFIER_CODES[modifier].some((code) => this.injectedCodesByKey.has(code));
  }
}
