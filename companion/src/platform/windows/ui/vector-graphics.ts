import type { Colors } from '@pc-mouse-control/presentation/tokens';
import type { Drawing, Shape } from '@pc-mouse-control/presentation/vectors/drawing';
import koffi from 'koffi';
import svgpath from 'svgpath';
import { createWin32Error, type Handle, type IntPtr, type Out } from '../win32';

const FillModeWinding = 1;
const UnitPixel = 2;
const LineCapRound = 2;
const LineJoinRound = 2;
const SmoothingModeAntiAlias = 4;
const PixelOffsetModeHalf = 4;
const PixelFormat32bppARGB = 0x26200a;

koffi.struct('GdiplusStartupInput', {
  GdiplusVersion: 'uint32_t',
  DebugEventCallback: 'void *',
  SuppressBackgroundThread: 'BOOL',
  SuppressExternalCodecs: 'BOOL',
});

const gdiplus = koffi.load('gdiplus.dll');

/** Binds a function of the GDI+ flat API, and turns its failure status into an exception. */
function bindFunction(name: string, parameters: string): (...args: unknown[]) => void {
  const nativeFunction = gdiplus.func(`int __stdcall ${name}(${parameters})`);
  return (...args) => {
    const status: number = nativeFunction(...args);
    if (status !== 0) throw createWin32Error(name, status);
  };
}

const GdiplusStartup = bindFunction('GdiplusStartup', '_Out_ uintptr_t *, const GdiplusStartupInput *, void *');
const GdipCreateBitmapFromScan0 = bindFunction(
  'GdipCreateBitmapFromScan0',
  'int, int, int, int, void *, _Out_ void **',
);
const GdipGetImageGraphicsContext = bindFunction('GdipGetImageGraphicsContext', 'void *, _Out_ void **');
const GdipCreateHICONFromBitmap = bindFunction('GdipCreateHICONFromBitmap', 'void *, _Out_ HANDLE *');
const GdipCreateHBITMAPFromBitmap = bindFunction('GdipCreateHBITMAPFromBitmap', 'void *, _Out_ HANDLE *, uint32_t');
const GdipDisposeImage = bindFunction('GdipDisposeImage', 'void *');
const GdipDeleteGraphics = bindFunction('GdipDeleteGraphics', 'void *');
const GdipGraphicsClear = bindFunction('GdipGraphicsClear', 'void *, uint32_t');
const GdipSetSmoothingMode = bindFunction('GdipSetSmoothingMode', 'void *, int');
const GdipSetPixelOffsetMode = bindFunction('GdipSetPixelOffsetMode', 'void *, int');
const GdipCreatePath = bindFunction('GdipCreatePath', 'int, _Out_ void **');
const GdipDeletePath = bindFunction('GdipDeletePath', 'void *');
const GdipStartPathFigure = bindFunction('GdipStartPathFigure', 'void *');
const GdipClosePathFigure = bindFunction('GdipClosePathFigure', 'void *');
const GdipAddPathLine = bindFunction('GdipAddPathLine', 'void *, float, float, float, float');
const GdipAddPathBezier = bindFunction(
  'GdipAddPathBezier',
  'void *, float, float, float, float, float, float, float, float',
);
const GdipCreateSolidFill = bindFunction('GdipCreateSolidFill', 'uint32_t, _Out_ void **');
const GdipDeleteBrush = bindFunction('GdipDeleteBrush', 'void *');
const GdipFillPath = bindFunction('GdipFillPath', 'void *, void *, void *');
const GdipCreatePen1 = bindFunction('GdipCreatePen1', 'uint32_t, float, int, _Out_ void **');
const GdipSetPenStartCap = bindFunction('GdipSetPenStartCap', 'void *, int');
const GdipSetPenEndCap = bindFunction('GdipSetPenEndCap', 'void *, int');
const GdipSetPenLineJoin = bindFunction('GdipSetPenLineJoin', 'void *, int');
const GdipDeletePen = bindFunction('GdipDeletePen', 'void *');
const GdipDrawPath = bindFunction('GdipDrawPath', 'void *, void *, void *');
const GdiplusShutdown = gdiplus.func('void __stdcall GdiplusShutdown(uintptr_t)');

const startupToken: Out<IntPtr> = [0];
GdiplusStartup(startupToken, { GdiplusVersion: 1 }, null);

/** Ends the background thread of GDI+. Call it before the worker exits, which unloads the library. */
export function shutDownGraphics(): void {
  GdiplusShutdown(startupToken[0]);
}

/** Calls a function whose last parameter receives a new object. */
function createObject(create: (...args: unknown[]) => void, ...args: unknown[]): Handle {
  const result: Out<Handle> = [null];
  create(...args, result);
  return result[0];
}

/** `color` is `#RRGGBB`. */
function convertToArgb(color: string): number {
  return Number.parseInt(`ff${color.slice(1, 7)}`, 16);
}

/** Supports lines, cubic curves and arcs. */
function createPath({ d, transform = '' }: Shape, scale: number): Handle {
  const path = createObject(GdipCreatePath, FillModeWinding);
  const outline = svgpath(d).unarc().unshort().transform(transform).scale(scale).abs();
  outline.iterate(([command, ...values], _index, x, y) => {
    if (command === 'M') GdipStartPathFigure(path);
    else if (command === 'L') GdipAddPathLine(path, x, y, ...values);
    else if (command === 'H') GdipAddPathLine(path, x, y, ...values, y);
    else if (command === 'V') GdipAddPathLine(path, x, y, x, ...values);
    else if (command === 'C') GdipAddPathBezier(path, x, y, ...values);
    else if (command === 'Z') GdipClosePathFigure(path);
    else throw new TypeError(`d has the unsupported command ${command}`);
  });
  return path;
}

function drawShape(graphics: Handle, shape: Shape, colors: Colors, scale: number): void {
  const path = createPath(shape, scale);
  if (shape.fill !== undefined) {
    const brush = createObject(GdipCreateSolidFill, convertToArgb(colors[shape.fill]));
    GdipFillPath(graphics, brush, path);
    GdipDeleteBrush(brush);
  }
  if (shape.stroke !== undefined) {
    const width = (shape.strokeWidth ?? 1) * scale;
    const pen = createObject(GdipCreatePen1, convertToArgb(colors[shape.stroke]), width, UnitPixel);
    GdipSetPenStartCap(pen, LineCapRound);
    GdipSetPenEndCap(pen, LineCapRound);
    GdipSetPenLineJoin(pen, LineJoinRound);
    GdipDrawPath(graphics, pen, path);
    GdipDeletePen(pen);
  }
  GdipDeletePath(path);
}

/** Returns a GDI+ bitmap of `drawing`, with `scale` pixels per unit. */
function renderDrawing(drawing: Drawing, colors: Colors, scale: number, backgroundArgb: number): Handle {
  const [width, height] = [drawing.width, drawing.height].map((length) => Math.round(length * scale));
  const bitmap = createObject(GdipCreateBitmapFromScan0, width, height, 0, PixelFormat32bppARGB, null);
  const graphics = createObject(GdipGetImageGraphicsContext, bitmap);
  GdipGraphicsClear(graphics, backgroundArgb);
  GdipSetSmoothingMode(graphics, SmoothingModeAntiAlias);
  GdipSetPixelOffsetMode(graphics, PixelOffsetModeHalf);
  for (const shape of drawing.shapes) drawShape(graphics, shape, colors, scale);
  GdipDeleteGraphics(graphics);
  return bitmap;
}

/** Returns an HICON of a square drawing, which the caller destroys. */
export function createIcon(drawing: Drawing, colors: Colors, sizePx: number): Handle {
  const bitmap = renderDrawing(drawing, colors, sizePx / drawing.width, 0);
  const icon = createObject(GdipCreateHICONFromBitmap, bitmap);
  GdipDisposeImage(bitmap);
  return icon;
}

/** Returns an opaque HBITMAP, which the caller deletes. */
export function createBitmap(drawing: Drawing, colors: Colors, scale: number, backgroundColor: string): Handle {
  const bitmap = renderDrawing(drawing, colors, scale, convertToArgb(backgroundColor));
  const result: Out<Handle> = [null];
  GdipCreateHBITMAPFromBitmap(bitmap, result, convertToArgb(backgroundColor));
  GdipDisposeImage(bitmap);
  return result[0];
}
