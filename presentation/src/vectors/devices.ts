import { createCirclePath, createRectanglePath, type Drawing } from './drawing';

/** Its display spans x 5–163 and y 5–101. */
export const EMPTY_MONITOR: Drawing = {
  width: 168,
  height: 130,
  shapes: [
    { d: 'M72 104h24l4 22h-32z', fill: 'illustrationAccent' },
    { d: createRectanglePath(52, 124, 64, 6, 3), fill: 'deviceFrame' },
    { d: createRectanglePath(0, 0, 168, 106, 12), fill: 'deviceFrame' },
    { d: createRectanglePath(5, 5, 158, 96, 8), fill: 'deviceScreen' },
  ],
};

export const MONITOR: Drawing = {
  ...EMPTY_MONITOR,
  shapes: [
    ...EMPTY_MONITOR.shapes,
    { d: createRectanglePath(16, 16, 88, 62, 6), fill: 'primaryContainer' },
    ...[24, 31, 38].map((x) => ({ d: createCirclePath(x, 24, 2), fill: 'primary' as const })),
    { d: 'M25 40h54M25 51h68M25 62h38', stroke: 'illustrationAccent', strokeWidth: 5 },
    { d: createRectanglePath(112, 16, 36, 26, 6), fill: 'illustrationBackdrop' },
    ...[57, 71, 85, 99].map((x) => ({ d: createRectanglePath(x, 87, 9, 8, 2.5), fill: 'illustrationAccent' as const })),
  ],
};

/** Its display spans x 4–56 and y 4–112. */
export const EMPTY_PHONE: Drawing = {
  width: 60,
  height: 116,
  shapes: [
    { d: createRectanglePath(0, 0, 60, 116, 13), fill: 'deviceFrame' },
    { d: createRectanglePath(4, 4, 52, 108, 9.5), fill: 'deviceScreen' },
    { d: createCirclePath(30, 11, 2), fill: 'deviceFrame' },
    { d: 'M22 106h16', stroke: 'illustrationAccent', strokeWidth: 2.5 },
  ],
};

export const PHONE: Drawing = {
  ...EMPTY_PHONE,
  shapes: [
    ...EMPTY_PHONE.shapes,
    { d: createRectanglePath(11, 20, 38, 20, 5), fill: 'primaryContainer' },
    ...[74, 88].flatMap((y) =>
      [11, 25, 39].map((x) => ({ d: createRectanglePath(x, y, 10, 10, 3.5), fill: 'illustrationAccent' as const })),
    ),
  ],
};
