import type { Rectangle } from '@pc-mouse-control/protocol/geometry';
import koffi from 'koffi';
import { promisify } from 'node:util';
import { loadLibrary, type Pointer } from '../native-library';

const libc = koffi.load('libc.so.6');
const bindXlib = loadLibrary('libX11.so.6', 'libx11-6');
const bindDamage = loadLibrary('libXdamage.so.1', 'libxdamage1');
const bindFixes = loadLibrary('libXfixes.so.3', 'libxfixes3');

const poll = promisify(libc.func('int poll(void *fds, unsigned long count, int timeoutMs)').async);
const XOpenDisplay = bindXlib<Pointer>('void *XOpenDisplay(const char *name)');
const XDefaultRootWindow = bindXlib<number>('unsigned long XDefaultRootWindow(void *display)');
const XConnectionNumber = bindXlib<number>('int XConnectionNumber(void *display)');
const XPending = bindXlib<number>('int XPending(void *display)');
const XNextEvent = bindXlib<number>('int XNextEvent(void *display, void *event)');
const XSync = bindXlib<number>('int XSync(void *display, int discard)');
const XQueryPointer = bindXlib<number>(
  'int XQueryPointer(void *display, unsigned long window, void *root, void *child, _Out_ int *rootX, _Out_ int *rootY, void *windowX, void *windowY, void *mask)',
);
const XDamageQueryExtension = bindDamage<number>(
  'int XDamageQueryExtension(void *display, _Out_ int *eventBase, _Out_ int *errorBase)',
);
const XDamageCreate = bindDamage<number>(
  'unsigned long XDamageCreate(void *display, unsigned long drawable, int level)',
);
const XDamageSubtract = bindDamage(
  'void XDamageSubtract(void *display, unsigned long damage, unsigned long repair, unsigned long parts)',
);
const XFixesSelectCursorInput = bindFixes(
  'void XFixesSelectCursorInput(void *display, unsigned long window, unsigned long mask)',
);

const X_RECTANGLE = koffi.struct({ x: 'short', y: 'short', width: 'ushort', height: 'ushort' });
const X_DAMAGE_NOTIFY_EVENT = koffi.struct({
  type: 'int',
  serial: 'ulong',
  sendEvent: 'int',
  display: 'void *',
  drawable: 'ulong',
  damage: 'ulong',
  level: 'int',
  more: 'int',
  timestamp: 'ulong',
  area: X_RECTANGLE,
});
const X_EVENT_BYTES = 24 * koffi.sizeof('long');
const X_DAMAGE_REPORT_BOUNDING_BOX = 2;
const X_FIXES_DISPLAY_CURSOR_NOTIFY_MASK = 1;
const POLLIN = 1;

const ACTIVE_POINTER_POLL_INTERVAL_MS = 8;
const IDLE_POINTER_POLL_INTERVAL_MS = 40;
const POINTER_IDLE_TIMEOUT_MS = 2_000;

function isOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** Tells when the image inside `bounds` may have changed. The pointer causes no damage, so its position is polled. */
export class ChangeWatcher {
  private readonly display: Pointer;
  private readonly rootWindow: number;
  private readonly damage: number;
  private readonly damageEventType: number;
  /** One `struct pollfd`, on a little-endian machine. */
  private readonly pollDescriptor: Int32Array;
  private readonly outputBuffer = Buffer.alloc(X_EVENT_BYTES);
  private pointerPosition = '';
  private pointerMovedAtMs = -Infinity;

  constructor(private readonly bounds: Rectangle) {
    this.display = XOpenDisplay(null);
    if (!this.display) throw new Error(`XOpenDisplay failed for DISPLAY=${process.env.DISPLAY}`);
    const eventBase: [number] = [0];
    if (!XDamageQueryExtension(this.display, eventBase, [0])) throw new Error('The X server has no DAMAGE extension');
    this.damageEventType = eventBase[0];
    this.rootWindow = XDefaultRootWindow(this.display);
    this.damage = XDamageCreate(this.display, this.rootWindow, X_DAMAGE_REPORT_BOUNDING_BOX);
    XFixesSelectCursorInput(this.display, this.rootWindow, X_FIXES_DISPLAY_CURSOR_NOTIFY_MASK);
    this.pollDescriptor = Int32Array.of(XConnectionNumber(this.display), POLLIN);
    this.checkPointerMotion();
  }

  async waitForChange(): Promise<void> {
    for (;;) {
      const hasPointerMoved = this.checkPointerMotion();
      if (this.drainEvents() || hasPointerMoved) return;
      if (XPending(this.display) > 0) continue;
      const isPointerIdle = performance.now() - this.pointerMovedAtMs > POINTER_IDLE_TIMEOUT_MS;
      await poll(
        this.pollDescriptor,
        1,
        isPointerIdle ? IDLE_POINTER_POLL_INTERVAL_MS : ACTIVE_POINTER_POLL_INTERVAL_MS,
      );
    }
  }

  private checkPointerMotion(): boolean {
    const [x, y, unused] = [[0], [0], this.outputBuffer];
    XQueryPointer(this.display, this.rootWindow, unused, unused, x, y, unused, unused, unused);
    const position = `${x[0]},${y[0]}`;
    if (position === this.pointerPosition) return false;
    this.pointerPosition = position;
    this.pointerMovedAtMs = performance.now();
    return true;
  }

  /** Returns whether an event concerned `bounds` or the pointer's shape. */
  private drainEvents(): boolean {
    const eventCount = XPending(this.display);
    if (eventCount === 0) return false;
    let isAffected = false;
    for (let index = 0; index < eventCount; index++) {
      XNextEvent(this.display, this.outputBuffer);
      const event: { type: number; area: Rectangle } = koffi.decode(this.outputBuffer, X_DAMAGE_NOTIFY_EVENT);
      isAffected ||= event.type !== this.damageEventType || isOverlapping(event.area, this.bounds);
    }
    // The image is read on another connection. Clearing the damage first means that no later drawing goes unreported.
    XDamageSubtract(this.display, this.damage, 0, 0);
    XSync(this.display, 0);
    return isAffected;
  }
}
