import { createRectanglePath, transformShapes, type Drawing, type Shape } from './drawing';

/** The pointer in a 24×24 viewport, with its tip at `CURSOR_TIP`. Draw it with round joins. */
export const CURSOR_PATH = 'M2 2L20.5 10.2L12.6 12.6L10.2 20.5Z';
export const CURSOR_TIP = { x: 2, y: 2 };
export const CURSOR_OUTLINE_WIDTH = 1.6;

/** The logo as one filled path in a 24×24 viewport: a phone whose left edge the pointer crosses. */
export const LOGO_GLYPH_PATH =
  'M11 1h8a3 3 0 0 1 3 3v16a3 3 0 0 1 -3 3h-8a3 3 0 0 1 -3 -3v-0.4a1 1 0 0 1 2 0v0.4a1 1 0 0 0 1 1h8a1 1 0 0 0 1 -1' +
  'v-16a1 1 0 0 0 -1 -1h-8a1 1 0 0 0 -1 1v1.6a1 1 0 0 1 -2 0v-1.6a3 3 0 0 1 3 -3z' +
  'M3.2 6.1L14.5 11a0.8 0.8 0 0 1 -0.1 1.5L9.9 13.9L8.5 17.4L8.4 17.6a0.8 0.8 0 0 1 -1.45 0L2.15 7.15a0.8 0.8 0 0 1 1.05 -1.05z';

export const LOGO: Drawing = {
  width: 48,
  height: 48,
  shapes: [
    { d: createRectanglePath(0, 0, 48, 48, 14), fill: 'primary' },
    ...transformShapes([{ d: LOGO_GLYPH_PATH, fill: 'onPrimary' }], 7.5, 8.4, 1.3),
  ],
};

const cursorShape: Shape = {
  d: CURSOR_PATH,
  fill: 'primary',
  stroke: 'deviceScreen',
  strokeWidth: CURSOR_OUTLINE_WIDTH,
};

export const CURSOR: Drawing = { width: 24, height: 24, shapes: [cursorShape] };
