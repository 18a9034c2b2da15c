import { BUTTON_NUMBERS, CORE_KEYBOARD, EventType } from '../xcb/constants';
import type { Extension, XConnection } from '../xcb/x-connection';

// Values and layouts from xtestproto.h and XKBproto.h.
const FAKE_INPUT = 2;
const FAKE_INPUT_WORD_COUNT = 8;
const XKB_GET_CONTROLS = 6;
const XKB_SET_CONTROLS = 7;
const SET_CONTROLS_WORD_COUNT = 24;
const REPEAT_KEYS_CONTROL = 1;
const ENABLED_CONTROLS = 1 << 31;

/** Queues events of the XTest devices. The caller flushes. */
export class Xtest {
  private readonly xtest: Extension;
  private readonly xkb: Extension;

  constructor(private readonly connection: XConnection) {
    this.xtest = connection.requireExtension('XTEST');
    this.xkb = connection.requireExtension('XKEYBOARD');
  }

  setButton(buttonNumber: number, isDown: boolean): void {
    this.sendFakeInput(isDown ? EventType.buttonPress : EventType.buttonRelease, buttonNumber);
  }

  setKey(keycode: number, isDown: boolean): void {
    this.sendFakeInput(isDown ? EventType.keyPress : EventType.keyRelease, keycode);
  }

  /** Releasing a button that the XTest pointer does not hold has no effect. */
  releaseAllInput(): void {
    for (const buttonNumber of Object.values(BUTTON_NUMBERS)) this.setButton(buttonNumber, false);
    const heldKeyBits = this.connection.query(this.connection.xcb.queryKeymap)?.subarray(8) ?? [];
    heldKeyBits.forEach((bits, byteIndex) => {
      for (let bit = 0; bit < 8; bit++) if (bits & (1 << bit)) this.setKey(8 * byteIndex + bit, false);
    });
  }

  /** The server starts a key's repeat timer at the press, so repeating is switched off for only that moment. */
  pressKeyWithoutRepeat(keycode: number): void {
    const controls = this.connection.queryExtensionRequest(this.xkb, XKB_GET_CONTROLS, [CORE_KEYBOARD]);
    const wasRepeatEnabled = ((controls?.readUInt32LE(56) ?? 0) & REPEAT_KEYS_CONTROL) !== 0;
    this.setRepeatEnabled(false);
    this.setKey(keycode, true);
    this.setRepeatEnabled(wasRepeatEnabled);
  }

  private setRepeatEnabled(isEnabled: boolean): void {
    const words = new Array<number>(SET_CONTROLS_WORD_COUNT).fill(0);
    words[0] = CORE_KEYBOARD;
    words.splice(5, 3, REPEAT_KEYS_CONTROL, isEnabled ? REPEAT_KEYS_CONTROL : 0, ENABLED_CONTROLS);
    this.connection.sendExtensionRequest(this.xkb, XKB_SET_CONTROLS, words);
  }

  private sendFakeInput(type: number, detail: number): void {
    const words = new Array<number>(FAKE_INPUT_WORD_COUNT).fill(0);
    words[0] = type | (detail << 8);
    this.connection.sendExtensionRequest(this.xtest, FAKE_INPUT, words);
  }
}
