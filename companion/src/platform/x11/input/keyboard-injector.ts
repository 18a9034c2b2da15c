import { DEFAULT_MODIFIERS_BY_CODE, PHYSICAL_KEYS } from '../../capture/key-codes';
import { ModifierMask, XTEST_DEVICE_IDS } from '../xcb/constants';
import type { EventLoopConnection } from '../xcb/event-loop-connection';
import type { CaptureSignalSender } from './capture-signal';
import { KeyboardLayout, type KeyboardState } from './keyboard-layout';
import { convertCodeToKeycode, convertKeycodeToCode, EVDEV_KEYCODE_OFFSET } from './keycodes';
import { SPARE_KEY_HOLD_MS, SpareKeys } from './spare-keys';
import { loadXkb } from './xkb-bindings';
import type { Xtest } from './xtest';

/** After this long, the remaining keys wait for the next turn of the event loop. */
const MAX_BATCH_DURATION_MS = 5;
const BUSY_RETRY_DELAY_MS = SPARE_KEY_HOLD_MS / 10;
const LEVEL_MODIFIERS = [0, ModifierMask.shift, ModifierMask.level3, ModifierMask.shift | ModifierMask.level3];
const TEXT_MODIFIERS = ModifierMask.shift | ModifierMask.lock | ModifierMask.numLock | ModifierMask.level3;
const TEXT_KEYCODES = PHYSICAL_KEYS.filter((key) => !key.code.startsWith('Numpad')).map(
  (key) => key.evdevCode + EVDEV_KEYCODE_OFFSET,
);

type KeyAction = { code: string; isDown: boolean } | { codePoint: number };

/** Injects keys and text in the order of the calls. Both wait in a queue while no spare key is free. */
export class KeyboardInjector {
  private readonly xkb = loadXkb();
  private readonly layout: KeyboardLayout;
  private readonly spareKeys: SpareKeys;
  /** Keycodes by W3C code. */
  private readonly heldKeys = new Map<string, number>();
  private actions: KeyAction[] = [];
  private nextActionIndex = 0;
  private resumeTimer: NodeJS.Timeout | null = null;

  constructor(
    connection: EventLoopConnection,
    private readonly xtest: Xtest,
    private readonly signals: CaptureSignalSender,
  ) {
    this.layout = new KeyboardLayout(connection, XTEST_DEVICE_IDS.keyboard);
    this.spareKeys = new SpareKeys(connection, this.layout);
    connection.events.on('event', (type) => this.layout.handleEvent(type));
  }

  setKey(code: string, isDown: boolean): void {
    this.actions.push({ code, isDown });
    if (this.resumeTimer === null) this.runActions();
  }

  typeText(text: string): void {
    // The key symbol for a line break is Return, which is the code point of CR.
    for (const character of text.replace(/\r?\n/g, '\r'))
      this.actions.push({ codePoint: character.codePointAt(0) ?? 0 });
    if (this.resumeTimer === null) this.runActions();
  }

  discardQueuedKeys(): void {
    this.actions = this.actions.slice(this.nextActionIndex).filter((action) => 'code' in action && !action.isDown);
    this.nextActionIndex = 0;
  }

  findLetterCode(letter: string): string | null {
    const key = this.findKey(this.xkb.convertCodePointToKeysym(letter.charCodeAt(0)), this.layout.readState());
    return key === null ? null : convertKeycodeToCode(key.keycode);
  }

  close(): void {
    if (this.resumeTimer !== null) clearTimeout(this.resumeTimer);
    this.signals.runInjection(() => this.heldKeys.forEach((keycode) => this.xtest.setKey(keycode, false)));
    this.spareKeys.restoreKeymap();
    this.layout.unloadKeymap();
  }

  private runActions(): void {
    this.resumeTimer = null;
    const deadlineMs = performance.now() + MAX_BATCH_DURATION_MS;
    for (let action; (action = this.actions[this.nextActionIndex]) !== undefined; this.nextActionIndex++) {
      if (performance.now() > deadlineMs) return this.scheduleResume(0);
      if ('code' in action) this.injectKey(action.code, action.isDown);
      else if (this.injectCharacter(action.codePoint) === 'busy') return this.scheduleResume(BUSY_RETRY_DELAY_MS);
    }
    this.actions = [];
    this.nextActionIndex = 0;
  }

  private scheduleResume(delayMs: number): void {
    this.resumeTimer = setTimeout(() => this.runActions(), delayMs);
  }

  private injectKey(code: string, isDown: boolean): void {
    const keycode = convertCodeToKeycode(code);
    const wasHeld = this.heldKeys.has(code);
    if (keycode === null || (isDown && wasHeld && DEFAULT_MODIFIERS_BY_CODE.has(code))) return;
    if (isDown) this.heldKeys.set(code, keycode);
    else this.heldKeys.delete(code);
    this.signals.runInjection(() => {
      if (wasHeld) this.xtest.setKey(keycode, false);
      if (isDown) this.xtest.pressKeyWithoutRepeat(keycode);
    });
  }

  private injectCharacter(codePoint: number): 'done' | 'busy' {
    const keysym = this.xkb.convertCodePointToKeysym(codePoint);
    if (keysym === 0) return 'done';
    const state = this.layout.readState();
    const key = this.findKey(keysym, state) ?? { keycode: this.spareKeys.assignKeycode(keysym), modifiers: 0 };
    const { keycode, modifiers } = key;
    if (keycode === 'busy') return 'busy';
    if (keycode !== null) this.signals.runInjection(() => this.tapKey(keycode, modifiers, state));
    return 'done';
  }

  /** Prefers the current modifiers, so that ordinary typing changes none. */
  private findKey(keysym: number, state: KeyboardState): { keycode: number; modifiers: number } | null {
    const isShortcutState = (state.modifiers & ~TEXT_MODIFIERS) !== 0;
    for (const modifiers of isShortcutState ? LEVEL_MODIFIERS : [state.modifiers, ...LEVEL_MODIFIERS]) {
      const keycode = TEXT_KEYCODES.find((key) => this.layout.getKeysym(key, modifiers, state.group) === keysym);
      if (keycode !== undefined) return { keycode, modifiers };
    }
    return null;
  }

  /** Locking a modifier needs no key, so it works in every layout. */
  private tapKey(keycode: number, modifiers: number, state: KeyboardState): void {
    const needsOtherModifiers = modifiers !== state.modifiers;
    const heldModifierKeycodes = [...this.heldKeys]
      .filter(([code]) => needsOtherModifiers && DEFAULT_MODIFIERS_BY_CODE.has(code))
      .map(([, heldKeycode]) => heldKeycode);
    for (const heldKeycode of heldModifierKeycodes) this.xtest.setKey(heldKeycode, false);
    if (needsOtherModifiers) this.layout.setLockedModifiers(modifiers);
    this.xtest.setKey(keycode, true);
    this.xtest.setKey(keycode, false);
    if (needsOtherModifiers) this.layout.setLockedModifiers(state.lockedModifiers);
    for (const heldKeycode of heldModifierKeycodes) this.xtest.setKey(heldKeycode, true);
  }
}
