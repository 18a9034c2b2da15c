import { PROMPT_TEXT } from '@pc-mouse-control/presentation/companion-prompt-text';
import { COLORS } from '@pc-mouse-control/presentation/tokens';
import { containsPoint, type Rectangle } from '@pc-mouse-control/protocol/geometry';
import type { Monitor } from '../../desktop';
import { convertKeycodeToCode } from '../input/keycodes';
import { BUTTON_NUMBERS, EventMask, EventType, WindowAttribute, WindowClass } from '../xcb/constants';
import type { EventLoopConnection } from '../xcb/event-loop-connection';
import { createPixmap, createWindow, writeProperty } from '../xcb/windows';
import { renderPixels, type Canvas } from './canvas';
import type { PromptButton, PromptView } from './prompt-views';

const { keyPress, buttonPress, buttonRelease } = EventMask;
const TOP_MARGIN = 8;
const BOTTOM_MARGIN = 72;
/** USPosition, PMinSize and PMaxSize of `WM_NORMAL_HINTS`. */
const FIXED_GEOMETRY_FLAGS = 1 | 16 | 32;
const SHAPE_RECTANGLES_REQUEST = 1;
const FOCUS_KEY_CODES = ['Tab', 'ArrowLeft', 'ArrowRight'];
const ACTIVATION_KEY_CODES = ['Enter', 'NumpadEnter', 'Space'];
/** A dialog takes the focus while the user may be typing, and Tab followed by Space must not answer it. */
const KEYBOARD_DELAY_MS = 750;

export interface PromptWindowOptions {
  monitor: Monitor;
  placement: 'top' | 'center' | 'bottom';
  /** Makes the window a dialog that takes the focus. Otherwise it bypasses the window manager. */
  onDismiss?: () => void;
}

function placeWindow({ size }: PromptView, { monitor, placement }: PromptWindowOptions): Rectangle {
  const { bounds, scaleFactor } = monitor;
  const width = Math.floor(size.width * scaleFactor);
  const height = Math.floor(size.height * scaleFactor);
  const offsetsY = {
    top: TOP_MARGIN * scaleFactor,
    center: (bounds.height - height) / 2,
    bottom: bounds.height - height - BOTTOM_MARGIN * scaleFactor,
  };
  const x = bounds.x + Math.round((bounds.width - width) / 2);
  return { x, y: bounds.y + Math.round(offsetsY[placement]), width, height };
}

function fillPill(canvas: Canvas, { x, y, width, height }: Rectangle, outset: number, color: string): void {
  const bounds = { x: x - outset, y: y - outset, width: width + 2 * outset, height: height + 2 * outset };
  canvas.fillRectangle(bounds, color, bounds.height / 2);
}

/** A topmost window that shows a view. The picture is its background, so the server repaints it without our help. */
export class PromptWindow {
  private readonly window: number;
  private readonly bounds: Rectangle;
  private readonly unsubscribe: () => void;
  private readonly openedAtMs = performance.now();
  private focusIndex = 0;
  private pressedButton: PromptButton | undefined;
  private isOpen = true;

  constructor(
    private readonly connection: EventLoopConnection,
    private readonly view: PromptView,
    private readonly options: PromptWindowOptions,
  ) {
    const isDialog = options.onDismiss !== undefined;
    this.bounds = placeWindow(view, options);
    this.window = createWindow(connection, {
      bounds: this.bounds,
      windowClass: WindowClass.inputOutput,
      isOverrideRedirect: !isDialog,
      eventMask: buttonPress | buttonRelease | (isDialog ? keyPress : 0),
    });
    this.describeWindow(isDialog);
    this.roundCorners();
    this.unsubscribe = connection.events.on('event', (type, event) => this.handleEvent(type, event));
    this.redraw();
    connection.send(connection.xcb.mapWindow, this.window);
    connection.flush();
  }

  redraw(): void {
    const { connection, bounds, window } = this;
    const pixels = renderPixels(bounds, this.options.monitor.scaleFactor, (canvas) => {
      canvas.fillRectangle({ x: 0, y: 0, ...this.view.size }, this.view.backgroundColor);
      this.view.drawContent(canvas);
      this.view.buttons.forEach((button, index) => this.drawButton(canvas, button, index));
    });
    const pixmap = createPixmap(connection, bounds.width, bounds.height, connection.rootDepth, pixels);
    const { xcb } = connection;
    connection.send(xcb.changeWindowAttributes, window, WindowAttribute.backgroundPixmap, Uint32Array.of(pixmap));
    connection.send(xcb.freePixmap, pixmap);
    connection.send(xcb.clearArea, 0, window, 0, 0, 0, 0);
    connection.flush();
  }

  close(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.unsubscribe();
    this.connection.send(this.connection.xcb.destroyWindow, this.window);
    this.connection.flush();
  }

  private drawButton(canvas: Canvas, button: PromptButton, index: number): void {
    if (this.options.onDismiss !== undefined && index === this.focusIndex) {
      fillPill(canvas, button.bounds, 4, COLORS.light.primary);
      fillPill(canvas, button.bounds, 2, this.view.backgroundColor);
    }
    const pressedInset = button === this.pressedButton ? 2 : 0;
    fillPill(canvas, button.bounds, -pressedInset, button.outlineColor);
    fillPill(canvas, button.bounds, -pressedInset - 1, button.fillColor);
    canvas.drawLine(button.label, 'action', button.bounds, button.labelColor, true);
  }

  private describeWindow(isDialog: boolean): void {
    const { connection, window } = this;
    const setProperty = (name: string, typeName: string, value: Buffer | number[]): void =>
      writeProperty(connection, window, connection.getAtom(name), typeName, value);
    const setAtoms = (name: string, ...atomNames: string[]): void =>
      setProperty(
        name,
        'ATOM',
        atomNames.map((atomName) => connection.getAtom(atomName)),
      );
    const { x, y, width, height } = this.bounds;
    const sizeHints = [FIXED_GEOMETRY_FLAGS, x, y, width, height, width, height, width, height];

    setProperty('WM_NAME', 'STRING', Buffer.from(PROMPT_TEXT.windowTitle));
    setProperty('_NET_WM_NAME', 'UTF8_STRING', Buffer.from(this.view.title));
    setProperty('WM_CLASS', 'STRING', Buffer.from('pc-mouse-control\0PcMouseControl\0'));
    setProperty('WM_NORMAL_HINTS', 'WM_SIZE_HINTS', [...sizeHints, ...new Array<number>(9).fill(0)]);
    setAtoms('WM_PROTOCOLS', 'WM_DELETE_WINDOW');
    setAtoms('_NET_WM_WINDOW_TYPE', isDialog ? '_NET_WM_WINDOW_TYPE_DIALOG' : '_NET_WM_WINDOW_TYPE_NOTIFICATION');
    setAtoms('_NET_WM_STATE', '_NET_WM_STATE_ABOVE');
  }

  /** Sets the window's bounding shape to the union of one centred rectangle for each row of a corner. */
  private roundCorners(): void {
    const radius = Math.floor(this.view.cornerRadius * this.options.monitor.scaleFactor);
    if (radius === 0) return;
    const { width, height } = this.bounds;
    const encodeRows = (inset: number, y: number, rowCount: number): number[] => [
      inset | (y << 16),
      (width - 2 * inset) | (rowCount << 16),
    ];
    const rectangles = Array.from({ length: radius + 1 }, (_, y) => {
      const inset = radius - Math.round(Math.sqrt(radius ** 2 - Math.max(radius - y - 0.5, 0) ** 2));
      return encodeRows(inset, y, height - 2 * y);
    });
    const shape = this.connection.requireExtension('SHAPE');
    this.connection.sendExtensionRequest(shape, SHAPE_RECTANGLES_REQUEST, [0, this.window, 0, ...rectangles.flat()]);
  }

  private handleEvent(type: number, event: Buffer): void {
    if (type === EventType.clientMessage) {
      const isDeleteRequest = event.readUInt32LE(12) === this.connection.getAtom('WM_DELETE_WINDOW');
      if (event.readUInt32LE(4) === this.window && isDeleteRequest) this.options.onDismiss?.();
    } else if (event.readUInt32LE(12) === this.window) {
      if (type === EventType.keyPress) this.handleKey(convertKeycodeToCode(event.readUInt8(1)));
      else if (type === EventType.buttonPress || type === EventType.buttonRelease) this.handleButton(type, event);
    }
  }

  private handleKey(code: string): void {
    const { buttons } = this.view;
    if (performance.now() - this.openedAtMs < KEYBOARD_DELAY_MS) return;
    if (code === 'Escape') this.options.onDismiss?.();
    else if (ACTIVATION_KEY_CODES.includes(code)) buttons[this.focusIndex]?.activate();
    else if (FOCUS_KEY_CODES.includes(code)) {
      this.focusIndex = (this.focusIndex + 1) % buttons.length;
      this.redraw();
    }
  }

  private handleButton(type: number, event: Buffer): void {
    if (event.readUInt8(1) !== BUTTON_NUMBERS.left) return;
    const { scaleFactor } = this.options.monitor;
    const position = { x: event.readInt16LE(24) / scaleFactor, y: event.readInt16LE(26) / scaleFactor };
    const button = this.view.buttons.find(({ bounds }) => containsPoint(bounds, position));
    const isClick = type === EventType.buttonRelease && button === this.pressedButton;
    this.pressedButton = type === EventType.buttonPress ? button : undefined;
    this.redraw();
    if (isClick) button?.activate();
  }
}
