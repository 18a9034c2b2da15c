import { formatApprovalCountdown, formatApprovalTitle } from '@pc-mouse-control/presentation/companion-prompt-text';
import { formatSharingIndicator, PROMPT_TEXT } from '@pc-mouse-control/presentation/companion-prompt-text';
import { COLORS, RADII, SPACING } from '@pc-mouse-control/presentation/tokens';
import type { Rectangle, Size } from '@pc-mouse-control/protocol/geometry';
import { measureText, type Canvas, type TextBlock } from './canvas';

const { light, dark } = COLORS;
const DIALOG_WIDTH = 400;
const PERMISSION_ROW_HEIGHT = 32;
const BUTTON_SIZE: Size = { width: 96, height: 40 };
const STOP_BUTTON_SIZE: Size = { width: 64, height: 28 };
const INDICATOR_HEIGHT = 40;
const BULLET_SIZE = 8;
const MAX_TEXT_WIDTH = 400;

export interface PromptButton {
  label: string;
  bounds: Rectangle;
  fillColor: string;
  outlineColor: string;
  labelColor: string;
  activate(): void;
}

/** The content of one window, in unscaled pixels. The first button has the initial focus. */
export interface PromptView {
  title: string;
  size: Size;
  backgroundColor: string;
  cornerRadius: number;
  buttons: PromptButton[];
  drawContent(canvas: Canvas): void;
}

function drawBullet(canvas: Canvas, row: Rectangle, color: string): void {
  const bounds = { x: row.x, y: row.y + (row.height - BULLET_SIZE) / 2, width: BULLET_SIZE, height: BULLET_SIZE };
  canvas.fillRectangle(bounds, color, BULLET_SIZE / 2);
}

function drawPermissions(canvas: Canvas, card: Rectangle): void {
  canvas.fillRectangle(card, light.surfaceContainer, RADII.card);
  PROMPT_TEXT.approvalPermissions.forEach((permission, index) => {
    const y = card.y + SPACING.md + index * PERMISSION_ROW_HEIGHT;
    const row = { x: card.x + SPACING.lg, y, width: card.width - 2 * SPACING.xxl, height: PERMISSION_ROW_HEIGHT };
    drawBullet(canvas, row, light.primary);
    canvas.drawLine(permission, 'body', { ...row, x: row.x + BULLET_SIZE + SPACING.md }, light.onSurface);
  });
}

export function createApprovalView(
  deviceName: string,
  scaleFactor: number,
  getRemainingMs: () => number,
  answer: (isApproved: boolean) => void,
): PromptView {
  const x = SPACING.xl;
  const width = DIALOG_WIDTH - 2 * x;
  const title: TextBlock = {
    text: formatApprovalTitle(deviceName),
    variant: 'title',
    maxWidth: width,
    maxLineCount: 3,
  };
  const introduction = { x, y: SPACING.xl + measureText(title, scaleFactor).height + SPACING.md, width, height: 20 };
  const cardHeight = PROMPT_TEXT.approvalPermissions.length * PERMISSION_ROW_HEIGHT + 2 * SPACING.md;
  const card = { x, y: introduction.y + introduction.height + SPACING.md, width, height: cardHeight };
  const allowBounds = { x: x + width - BUTTON_SIZE.width, y: card.y + card.height + SPACING.xl, ...BUTTON_SIZE };
  const denyBounds = { ...allowBounds, x: allowBounds.x - SPACING.md - BUTTON_SIZE.width };
  return {
    title: title.text,
    size: { width: DIALOG_WIDTH, height: allowBounds.y + BUTTON_SIZE.height + SPACING.xl },
    backgroundColor: light.surface,
    cornerRadius: 0,
    buttons: [
      {
        label: PROMPT_TEXT.deny,
        bounds: denyBounds,
        fillColor: light.surface,
        outlineColor: light.outline,
        labelColor: light.primary,
        activate: () => answer(false),
      },
      {
        label: PROMPT_TEXT.allow,
        bounds: allowBounds,
        fillColor: light.primary,
        outlineColor: light.primary,
        labelColor: light.onPrimary,
        activate: () => answer(true),
      },
    ],
    drawContent(canvas) {
      canvas.drawText(title, { x, y: SPACING.xl }, light.onSurface);
      canvas.drawLine(PROMPT_TEXT.approvalIntroduction, 'body', introduction, light.onSurfaceVariant);
      drawPermissions(canvas, card);
      const countdown = { ...denyBounds, x, width: denyBounds.x - x - SPACING.sm };
      canvas.drawLine(formatApprovalCountdown(getRemainingMs()), 'body', countdown, light.onSurfaceVariant);
    },
  };
}

export function createIndicatorView(deviceName: string, scaleFactor: number, onStop: () => void): PromptView {
  const text = formatSharingIndicator(deviceName);
  const textSize = measureText({ text, variant: 'action', maxWidth: MAX_TEXT_WIDTH, maxLineCount: 1 }, scaleFactor);
  const row = { x: SPACING.lg + BULLET_SIZE + SPACING.sm, y: 0, width: MAX_TEXT_WIDTH, height: INDICATOR_HEIGHT };
  const margin = (INDICATOR_HEIGHT - STOP_BUTTON_SIZE.height) / 2;
  const stopBounds = { x: row.x + textSize.width + SPACING.lg, y: margin, ...STOP_BUTTON_SIZE };
  const contentColor = light.onTertiaryContainer;
  return {
    title: text,
    size: { width: stopBounds.x + stopBounds.width + margin, height: INDICATOR_HEIGHT },
    backgroundColor: dark.tertiary,
    cornerRadius: INDICATOR_HEIGHT / 2,
    buttons: [
      {
        label: PROMPT_TEXT.stop,
        bounds: stopBounds,
        fillColor: contentColor,
        outlineColor: contentColor,
        labelColor: light.tertiaryContainer,
        activate: onStop,
      },
    ],
    drawContent(canvas) {
      drawBullet(canvas, { ...row, x: SPACING.lg }, contentColor);
      canvas.drawLine(text, 'action', row, contentColor);
    },
  };
}

export function createNoticeView(text: string, scaleFactor: number): PromptView {
  const message: TextBlock = { text, variant: 'body', maxWidth: MAX_TEXT_WIDTH, maxLineCount: 4 };
  const heading: TextBlock = { ...message, text: PROMPT_TEXT.windowTitle, variant: 'label' };
  const messageSize = measureText(message, scaleFactor);
  const headingSize = measureText(heading, scaleFactor);
  const messageY = SPACING.md + headingSize.height + SPACING.xs;
  return {
    title: text,
    size: {
      width: Math.max(messageSize.width, headingSize.width) + 2 * SPACING.lg,
      height: messageY + messageSize.height + SPACING.md,
    },
    backgroundColor: light.inverseSurface,
    cornerRadius: RADII.field,
    buttons: [],
    drawContent(canvas) {
      canvas.drawText(heading, { x: SPACING.lg, y: SPACING.md }, dark.primary);
      canvas.drawText(message, { x: SPACING.lg, y: messageY }, light.inverseOnSurface);
    },
  };
}
