import {
  formatApprovalTitle,
  formatSharingIndicator,
  PROMPT_TEXT,
} from '@pc-mouse-control/presentation/companion-prompt-text';
import { SPACING, TYPOGRAPHY, type ColorRole, type TextVariant } from '@pc-mouse-control/presentation/tokens';
import { LOGO } from '@pc-mouse-control/presentation/vectors/brand';
import {
  createCirclePath,
  createRectanglePath,
  transformShapes,
  type Drawing,
  type Shape,
} from '@pc-mouse-control/presentation/vectors/drawing';
import type { Point, Rectangle, Size } from '@pc-mouse-control/protocol/geometry';

/** `IDCANCEL`, which Escape also sends. Deny and Stop have it. */
export const CANCEL_BUTTON_ID = 2;
export const ALLOW_BUTTON_ID = 100;
export const COUNTDOWN_LABEL_ID = 101;

const APPROVAL_WIDTH = 400;
const NOTICE_WIDTH = 360;
const MAX_INDICATOR_TEXT_WIDTH = 420;
const INDICATOR_HEIGHT = 44;
/** The part of a button's bounds that is reserved for its focus ring. */
const FOCUS_MARGIN = 4;
const PERMISSION_ROW_HEIGHT = 40;
const LINE_HEIGHT = TYPOGRAPHY.body.lineHeight;
/** A monitor, a loudspeaker and a mouse in 32×32 viewports, in the order of `approvalPermissions`. */
const PERMISSION_ICON_PATHS = [
  `${createRectanglePath(8.5, 9.5, 15, 10, 1.5)}M16 19.5v3.5M12.5 23h7`,
  'M9 13.5h3l4.5 -3.5v12l-4.5 -3.5h-3zM19.5 13.5a3.5 3.5 0 0 1 0 5M21.8 11a7 7 0 0 1 0 10',
  `${createRectanglePath(11, 8.5, 10, 15, 5)}M16 12v3`,
];

export type MeasureText = (text: string, variant: TextVariant, maxWidth: number) => Size;

export interface Label {
  id?: number;
  text: string;
  variant: TextVariant;
  color: ColorRole;
  bounds: Rectangle;
  /** A single line is centred vertically and ends in an ellipsis when it is too long. */
  isSingleLine: boolean;
}

export interface Button {
  id: number;
  text: string;
  color: ColorRole;
  /** `null` for an outlined button. */
  fill: ColorRole | null;
  bounds: Rectangle;
}

/** Lengths are pixels at 100%. */
export interface PopupLayout extends Drawing {
  /** The window's name for screen readers and the taskbar. */
  title: string;
  background: ColorRole;
  labels: Label[];
  /** The first one has the initial focus. */
  buttons: Button[];
}

function createBorder({ width, height }: Size, stroke: ColorRole): Shape {
  return { d: `M0 0H${width}V${height}H0Z`, stroke, strokeWidth: 2 };
}

function createLogo({ x, y }: Point, size: number): Shape[] {
  return transformShapes(LOGO.shapes, x, y, size / LOGO.width);
}

function createLine(text: string, color: ColorRole, x: number, y: number, width: number): Label {
  return { text, color, variant: 'body', isSingleLine: true, bounds: { x, y, width, height: LINE_HEIGHT } };
}

export function createButtonDrawing(button: Button, state: { isFocused: boolean; isPressed: boolean }): Drawing {
  const { width, height } = button.bounds;
  const createPill = (inset: number): string =>
    createRectanglePath(inset, inset, width - 2 * inset, height - 2 * inset, height / 2 - inset);
  const bodyPath = createPill(FOCUS_MARGIN + (state.isPressed ? 1.5 : 0.5));
  const outlinedFill = state.isPressed ? 'primaryContainer' : undefined;
  const shapes: Shape[] = [{ d: bodyPath, fill: button.fill ?? outlinedFill, stroke: button.fill ?? 'outline' }];
  if (state.isFocused) shapes.push({ d: createPill(1), stroke: 'primary', strokeWidth: 2 });
  return { width, height, shapes };
}

export function layOutApproval(deviceName: string, countdownText: string, measureText: MeasureText): PopupLayout {
  const left = SPACING.xl;
  const contentWidth = APPROVAL_WIDTH - 2 * left;
  const title = formatApprovalTitle(deviceName);
  const titleTop = 68;
  const titleBounds = {
    x: left,
    y: titleTop,
    width: contentWidth,
    height: measureText(title, 'title', contentWidth).height,
  };
  const introductionTop = titleTop + titleBounds.height + SPACING.md;
  const getRowTop = (index: number): number =>
    introductionTop + LINE_HEIGHT + SPACING.md + index * PERMISSION_ROW_HEIGHT;
  const buttonBounds = { y: getRowTop(PERMISSION_ICON_PATHS.length) + SPACING.md, width: 104, height: 48 };
  const allowLeft = APPROVAL_WIDTH - left + FOCUS_MARGIN - buttonBounds.width;
  const denyLeft = allowLeft - SPACING.xs - buttonBounds.width;
  const size = { width: APPROVAL_WIDTH, height: buttonBounds.y + buttonBounds.height + SPACING.xl - FOCUS_MARGIN };
  const countdown = createLine(countdownText, 'onSurfaceVariant', left, buttonBounds.y + 14, denyLeft - left);

  return {
    ...size,
    title,
    background: 'surface',
    shapes: [
      createBorder(size, 'outlineVariant'),
      ...createLogo({ x: left, y: SPACING.xl }, 28),
      ...PERMISSION_ICON_PATHS.flatMap((d, index) => {
        const badge: Shape = { d: createCirclePath(16, 16, 16), fill: 'primaryContainer' };
        return transformShapes([badge, { d, stroke: 'onPrimaryContainer', strokeWidth: 1.5 }], left, getRowTop(index));
      }),
    ],
    labels: [
      {
        ...createLine(PROMPT_TEXT.windowTitle, 'onSurfaceVariant', left + 40, 28, contentWidth - 40),
        variant: 'action',
      },
      { text: title, variant: 'title', color: 'onSurface', bounds: titleBounds, isSingleLine: false },
      createLine(PROMPT_TEXT.approvalIntroduction, 'onSurfaceVariant', left, introductionTop, contentWidth),
      ...PROMPT_TEXT.approvalPermissions.map((text, index) =>
        createLine(text, 'onSurface', left + 44, getRowTop(index) + 6, contentWidth - 44),
      ),
      { ...countdown, id: COUNTDOWN_LABEL_ID },
    ],
    buttons: [
      {
        id: CANCEL_BUTTON_ID,
        text: PROMPT_TEXT.deny,
        color: 'primary',
        fill: null,
        bounds: { ...buttonBounds, x: denyLeft },
      },
      {
        id: ALLOW_BUTTON_ID,
        text: PROMPT_TEXT.allow,
        color: 'onPrimary',
        fill: 'primary',
        bounds: { ...buttonBounds, x: allowLeft },
      },
    ],
  };
}

export function layOutIndicator(deviceName: string, measureText: MeasureText): PopupLayout {
  const text = formatSharingIndicator(deviceName);
  const textLeft = 36;
  const textWidth = Math.min(
    measureText(text, 'action', 10 * MAX_INDICATOR_TEXT_WIDTH).width + 1,
    MAX_INDICATOR_TEXT_WIDTH,
  );
  const buttonBounds = { x: textLeft + textWidth + SPACING.md, y: 4, width: 76, height: INDICATOR_HEIGHT - 8 };
  const size = { width: buttonBounds.x + buttonBounds.width + SPACING.xs, height: INDICATOR_HEIGHT };
  const label = createLine(text, 'onTertiaryContainer', textLeft, (INDICATOR_HEIGHT - LINE_HEIGHT) / 2, textWidth);
  return {
    ...size,
    title: text,
    background: 'tertiaryContainer',
    shapes: [createBorder(size, 'activeEdge'), { d: createCirclePath(21, INDICATOR_HEIGHT / 2, 5), fill: 'tertiary' }],
    labels: [{ ...label, variant: 'action' }],
    buttons: [
      { id: CANCEL_BUTTON_ID, text: PROMPT_TEXT.stop, color: 'surface', fill: 'tertiary', bounds: buttonBounds },
    ],
  };
}

export function layOutNotice(text: string, measureText: MeasureText): PopupLayout {
  const textLeft = 60;
  const textWidth = NOTICE_WIDTH - textLeft - SPACING.lg;
  const bounds = { x: textLeft, y: 34, width: textWidth, height: measureText(text, 'body', textWidth).height };
  const size = { width: NOTICE_WIDTH, height: bounds.y + bounds.height + SPACING.lg };
  return {
    ...size,
    title: text,
    background: 'surface',
    shapes: [createBorder(size, 'outlineVariant'), ...createLogo({ x: SPACING.lg, y: 18 }, 32)],
    labels: [
      { ...createLine(PROMPT_TEXT.windowTitle, 'onSurfaceVariant', textLeft, 13, textWidth), variant: 'label' },
      { text, variant: 'body', color: 'onSurface', bounds, isSingleLine: false },
    ],
    buttons: [],
  };
}
