import { mdiCheckBold, mdiFileDocumentOutline, mdiImageOutline, mdiMagnify, mdiWifiOff } from '@mdi/js';
import type { ColorRole } from '../tokens';
import { CURSOR, LOGO } from './brand';
import { EMPTY_MONITOR, EMPTY_PHONE, MONITOR, PHONE } from './devices';
import { createCirclePath, createRectanglePath, transformShapes, type Drawing, type Shape } from './drawing';

function createScene(...layers: Shape[][]): Drawing {
  const backdrop: Shape[] = [
    { d: createCirclePath(132, 100, 96), fill: 'illustrationBackdrop' },
    { d: createCirclePath(246, 116, 66), fill: 'illustrationBackdrop' },
    { d: createCirclePath(268, 28, 6), fill: 'primaryContainer' },
    { d: createCirclePath(288, 42, 3), fill: 'illustrationAccent' },
    { d: createCirclePath(26, 166, 4), fill: 'primaryContainer' },
  ];
  return { width: 320, height: 200, shapes: [...backdrop, ...layers.flat()] };
}

function createBadge(iconPath: string, x: number, y: number, fill: ColorRole, iconFill: ColorRole): Shape[] {
  return [
    { d: createCirclePath(x, y, 23), fill, stroke: 'surface', strokeWidth: 4 },
    ...transformShapes([{ d: iconPath, fill: iconFill }], x - 12, y - 12),
  ];
}

function createDottedLine(d: string, stroke: ColorRole = 'primary'): Shape[] {
  return [{ d, stroke, strokeWidth: 3, strokeDasharray: '0.1 7' }];
}

function createLandscape(x: number, y: number, scale: number): Shape[] {
  const shapes: Shape[] = [
    { d: createRectanglePath(0, 0, 158, 96, 8), fill: 'primaryContainer' },
    { d: createCirclePath(122, 26, 11), fill: 'deviceScreen' },
    { d: 'M62 96l48 -46l48 34v4a8 8 0 0 1 -8 8z', fill: 'illustrationAccent' },
    { d: 'M0 80l50 -46l66 62h-108a8 8 0 0 1 -8 -8z', fill: 'primary' },
  ];
  return transformShapes(shapes, x, y, scale);
}

const monitor = transformShapes(MONITOR.shapes, 28, 40);
const emptyMonitor = transformShapes(EMPTY_MONITOR.shapes, 28, 40);
const phone = transformShapes(PHONE.shapes, 228, 54);
const sharedEdge: Shape[] = [{ d: 'M202 68v58M222 68v58', stroke: 'primary', strokeWidth: 4 }];
const cursorOnPhone = [
  ...createDottedLine('M142 112c34 8 62 -14 102 -12'),
  ...transformShapes(CURSOR.shapes, 246, 97, 1.25),
];

/** Every illustration is 320×200. */
export const ILLUSTRATIONS = {
  /** The pointer has crossed from the monitor to the phone. */
  desk: createScene(monitor, phone, sharedEdge, cursorOnPhone),
  /** For an animated pointer on top. */
  deskWithoutCursor: createScene(monitor, phone, sharedEdge),
  ready: createScene(monitor, phone, createBadge(mdiCheckBold, 210, 98, 'success', 'surface')),
  noNetwork: createScene(emptyMonitor, phone, createDottedLine('M88 93h48', 'outline'), [
    ...createBadge(mdiWifiOff, 210, 98, 'errorContainer', 'error'),
  ]),
  searching: createScene(
    [
      { d: createRectanglePath(30, 42, 164, 102, 12), stroke: 'primary', strokeWidth: 2.5, strokeDasharray: '7 8' },
      { d: 'M112 152v14M86 167h52', stroke: 'illustrationAccent', strokeWidth: 5 },
      { d: 'M218 88a26 26 0 0 0 0 32M208 80a40 40 0 0 0 0 48', stroke: 'illustrationAccent', strokeWidth: 3.5 },
    ],
    phone,
    createBadge(mdiMagnify, 112, 93, 'primary', 'onPrimary'),
  ),
  pairing: createScene(
    emptyMonitor,
    [46, 67, 88, 118, 139, 160].flatMap((x): Shape[] => [
      { d: createRectanglePath(x, 79, 18, 28, 5), fill: 'primaryContainer' },
      { d: createCirclePath(x + 9, 93, 3), fill: 'primary' },
    ]),
    transformShapes(EMPTY_PHONE.shapes, 228, 54),
    [0, 1, 2].flatMap((row) =>
      [244, 258, 272].map((x): Shape => ({ d: createCirclePath(x, 116 + row * 14, 4.5), fill: 'illustrationAccent' })),
    ),
    createDottedLine('M240.5 88h36'),
  ),
  transfers: createScene(
    monitor,
    phone,
    createDottedLine('M150 74c20 -62 90 -66 108 -26'),
    createBadge(mdiFileDocumentOutline, 208, 30, 'primary', 'onPrimary'),
    createDottedLine('M160 152c10 30 60 36 76 24'),
    createBadge(mdiImageOutline, 196, 170, 'primaryContainer', 'onPrimaryContainer'),
  ),
  remoteView: createScene(
    emptyMonitor,
    createLandscape(33, 45, 1),
    [
      { d: createRectanglePath(172, 102, 126, 76, 14), fill: 'deviceFrame', stroke: 'surface', strokeWidth: 4 },
      { d: createRectanglePath(178, 108, 114, 64, 9), fill: 'deviceScreen' },
    ],
    createLandscape(182.3, 108, 2 / 3),
    transformShapes(CURSOR.shapes, 244, 134),
  ),
  /** Android's accessibility page with this app's switch turned on. */
  accessibilitySwitch: createScene(
    [
      { d: createRectanglePath(96, 6, 128, 188, 22), fill: 'deviceFrame' },
      { d: createRectanglePath(101, 11, 118, 178, 17), fill: 'deviceScreen' },
      { d: createCirclePath(160, 21, 3), fill: 'deviceFrame' },
      { d: 'M116 46h56', stroke: 'illustrationAccent', strokeWidth: 8 },
      { d: 'M116 146h76M116 160h88M116 174h48', stroke: 'primaryContainer', strokeWidth: 6 },
      { d: createRectanglePath(46, 68, 228, 60, 20), fill: 'primaryContainer', stroke: 'surface', strokeWidth: 4 },
      { d: 'M110 91h70', stroke: 'onPrimaryContainer', strokeWidth: 7 },
      { d: 'M110 106h44', stroke: 'illustrationAccent', strokeWidth: 6 },
      { d: createRectanglePath(206, 82, 54, 32, 16), fill: 'primary' },
      { d: createCirclePath(244, 98, 12), fill: 'onPrimary' },
    ],
    transformShapes(LOGO.shapes, 60, 80, 0.75),
  ),
} satisfies Record<string, Drawing>;

export type IllustrationName = keyof typeof ILLUSTRATIONS;
