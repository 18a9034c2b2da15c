import type { XConnection } from '../xcb/x-connection';
import type { KeyboardLayout } from './keyboard-layout';

/** A program looks a key up when it handles the event, so a key must keep its symbol for a while after its use. */
export const SPARE_KEY_HOLD_MS = 250;
const NO_SYMBOL = 0;

interface SpareKey {
  keycode: number;
  keysym: number;
  lastUsedAtMs: number;
}

/** Lends unused keycodes to characters that the layout lacks. */
export class SpareKeys {
  private keys: SpareKey[] = [];

  constructor(
    private readonly connection: XConnection,
    private readonly layout: KeyboardLayout,
  ) {}

  /** Returns a keycode that now types `keysym`, `'busy'` while all were used too recently, or `null` if none exists. */
  assignKeycode(keysym: number): number | 'busy' | null {
    this.updateKeys();
    const [leastRecentKey] = this.keys.toSorted((first, second) => first.lastUsedAtMs - second.lastUsedAtMs);
    const key = this.keys.find((candidate) => candidate.keysym === keysym) ?? leastRecentKey;
    if (key === undefined) return null;
    if (key.keysym !== keysym) {
      if (performance.now() - key.lastUsedAtMs < SPARE_KEY_HOLD_MS) return 'busy';
      this.changeKeysym(key, keysym);
    }
    key.lastUsedAtMs = performance.now();
    return key.keycode;
  }

  restoreKeymap(): void {
    if (this.keys.length === 0 || this.connection.isBroken) return;
    this.updateKeys();
    for (const key of this.keys) if (key.keysym !== NO_SYMBOL) this.changeKeysym(key, NO_SYMBOL);
  }

  /** A layout switch may have reset or taken the lent keys. */
  private updateKeys(): void {
    const lentKeys = this.keys.filter(
      ({ keycode, keysym }) => keysym !== NO_SYMBOL && this.layout.getKeysym(keycode, 0, 0) === keysym,
    );
    const unusedKeys = this.layout
      .findUnusedKeycodes()
      .map((keycode) => ({ keycode, keysym: NO_SYMBOL, lastUsedAtMs: -Infinity }));
    this.keys = [...lentKeys, ...unusedKeys];
  }

  private changeKeysym(key: SpareKey, keysym: number): void {
    key.keysym = keysym;
    // With the symbol on both levels, Shift has no effect, and the server derives no pair of cases from it.
    this.connection.send(this.connection.xcb.changeKeyboardMapping, 1, key.keycode, 2, Uint32Array.of(keysym, keysym));
    this.layout.unloadKeymap();
  }
}
