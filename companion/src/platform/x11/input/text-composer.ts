import { createLazyValue } from '../native-library';
import { loadXkb } from './xkb-bindings';

// Values from xkbcommon-compose.h.
const FEED_IGNORED = 0;
const STATUS_COMPOSING = 1;
const STATUS_COMPOSED = 2;
const MAX_COMPOSED_BYTES = 256;

/** Turns key symbols into text, with the dead keys and Compose sequences of the user's locale. */
export class TextComposer {
  private readonly xkb = loadXkb();
  private isComposing = false;
  /** The table takes milliseconds and megabytes to load, which a PC that never types on a device does not need. */
  private readonly getComposeState = createLazyValue(() => {
    const { xkb } = this;
    const table = xkb.createComposeTable(xkb.context, this.locale, 0) ?? xkb.createComposeTable(xkb.context, 'C', 0);
    if (table === null) throw new Error(`no compose table exists for locale ${this.locale}`);
    return xkb.createComposeState(table, 0);
  });

  constructor(private readonly locale: string) {}

  /** Returns the text that pressing `keysym` completes, or `''`. */
  composeText(keysym: number): string {
    const state = this.getComposeState();
    if (this.xkb.feedComposeState(state, keysym) === FEED_IGNORED) return '';
    const status = this.xkb.getComposeStatus(state);
    this.isComposing = status === STATUS_COMPOSING;
    if (this.isComposing) return '';
    if (status === STATUS_COMPOSED) {
      const bytes = Buffer.alloc(MAX_COMPOSED_BYTES);
      return bytes.toString('utf8', 0, this.xkb.getComposedText(state, bytes, bytes.length));
    }
    const codePoint = this.xkb.convertKeysymToCodePoint(keysym);
    return codePoint === 0 ? '' : String.fromCodePoint(codePoint);
  }

  discardPendingSequence(): void {
    if (this.isComposing) this.xkb.resetComposeState(this.getComposeState());
    this.isComposing = false;
  }
}
