import {
  COLORS,
  TYPOGRAPHY,
  type ColorRole,
  type Colors,
  type TextVariant,
} from '@pc-mouse-control/presentation/tokens';
import type { Drawing } from '@pc-mouse-control/presentation/vectors/drawing';
import type { Rectangle, Size } from '@pc-mouse-control/protocol/geometry';
import koffi from 'koffi';
import { HKEY_CURRENT_USER, readRegistryBytes } from '../registry';
import { createEmptyRect, user32, type Handle, type Rect } from '../win32';
import { createBitmap } from './vector-graphics';

const FW_NORMAL = 400;
const FW_SEMIBOLD = 600;
const DEFAULT_CHARSET = 1;
const CLEARTYPE_QUALITY = 5;
const TRANSPARENT = 1;
const SRCCOPY = 0xcc0020;
const DT_CENTER = 0x1;
const DT_VCENTER = 0x4;
const DT_WORDBREAK = 0x10;
const DT_SINGLELINE = 0x20;
const DT_CALCRECT = 0x400;
const DT_NOPREFIX = 0x800;
const DT_EDITCONTROL = 0x2000;
const LIGHT_THEME_VALUE = {
  root: HKEY_CURRENT_USER,
  key: 'Software\\Microsoft\\Windows\\CurrentVersion\\Themes\\Personalize',
  name: 'AppsUseLightTheme',
};

koffi.struct('LOGFONTW', {
  lfHeight: 'LONG',
  lfWidth: 'LONG',
  lfEscapement: 'LONG',
  lfOrientation: 'LONG',
  lfWeight: 'LONG',
  lfItalic: 'uint8_t',
  lfUnderline: 'uint8_t',
  lfStrikeOut: 'uint8_t',
  lfCharSet: 'uint8_t',
  lfOutPrecision: 'uint8_t',
  lfClipPrecision: 'uint8_t',
  lfQuality: 'uint8_t',
  lfPitchAndFamily: 'uint8_t',
  lfFaceName: koffi.array('char16_t', 32, 'String'),
});

const gdi32 = koffi.load('gdi32.dll');
const CreateFontIndirectW = gdi32.func('HANDLE __stdcall CreateFontIndirectW(const LOGFONTW *)');
const CreateSolidBrush = gdi32.func('HANDLE __stdcall CreateSolidBrush(DWORD)');
const CreateCompatibleDC = gdi32.func('HANDLE __stdcall CreateCompatibleDC(HANDLE)');
const DeleteDC = gdi32.func('BOOL __stdcall DeleteDC(HANDLE)');
const SelectObject = gdi32.func('HANDLE __stdcall SelectObject(HANDLE, HANDLE)');
const DeleteObject = gdi32.func('BOOL __stdcall DeleteObject(HANDLE)');
const SetTextColor = gdi32.func('DWORD __stdcall SetTextColor(HANDLE, DWORD)');
const SetBkMode = gdi32.func('int __stdcall SetBkMode(HANDLE, int)');
const BitBlt = gdi32.func('BOOL __stdcall BitBlt(HANDLE, int, int, int, int, HANDLE, int, int, DWORD)');
const DrawTextW = user32.func('int __stdcall DrawTextW(HANDLE, str16, int, _Inout_ RECT *, UINT)');

/** Converts `#RRGGBB` to a `COLORREF`, whose low byte is red. */
function convertToColorRef(color: string): number {
  return Buffer.from(color.slice(1, 7), 'hex').readUIntLE(0, 3);
}

/** The GDI objects and drawing calls of one popup, in the system's colour scheme. Lengths are pixels at 100%. */
export class Painter {
  private readonly colors: Colors = readRegistryBytes(LIGHT_THEME_VALUE)?.[0] === 0 ? COLORS.dark : COLORS.light;
  private readonly objects = new Map<string, Handle>();

  constructor(private readonly scale: number) {}

  scaleBounds({ x, y, width, height }: Rectangle): Rectangle {
    const scaleLength = (length: number): number => Math.round(length * this.scale);
    return { x: scaleLength(x), y: scaleLength(y), width: scaleLength(width), height: scaleLength(height) };
  }

  getFont(variant: TextVariant): Handle {
    const { fontSize, fontWeight } = TYPOGRAPHY[variant];
    return this.getObject(`font ${variant}`, () =>
      CreateFontIndirectW({
        // A negative height is the em size.
        lfHeight: -Math.round(fontSize * this.scale),
        lfWeight: fontWeight === '400' ? FW_NORMAL : FW_SEMIBOLD,
        lfCharSet: DEFAULT_CHARSET,
        lfQuality: CLEARTYPE_QUALITY,
        lfFaceName: 'Segoe UI',
      }),
    );
  }

  getBrush(role: ColorRole): Handle {
    return this.getObject(`brush ${role}`, () => CreateSolidBrush(convertToColorRef(this.colors[role])));
  }

  /** Wraps `text` as a static control of `maxWidth` does. */
  measureText(text: string, variant: TextVariant, maxWidth: number): Size {
    const context: Handle = CreateCompatibleDC(null);
    const rect = { ...createEmptyRect(), right: Math.round(maxWidth * this.scale) };
    const previousFont: Handle = SelectObject(context, this.getFont(variant));
    DrawTextW(context, text, -1, rect, DT_CALCRECT | DT_WORDBREAK | DT_EDITCONTROL | DT_NOPREFIX);
    SelectObject(context, previousFont);
    DeleteDC(context);
    return { width: Math.ceil(rect.right / this.scale), height: Math.ceil(rect.bottom / this.scale) };
  }

  setTextColor(context: Handle, role: ColorRole): void {
    SetTextColor(context, convertToColorRef(this.colors[role]));
    SetBkMode(context, TRANSPARENT);
  }

  drawCenteredText(context: Handle, text: string, variant: TextVariant, role: ColorRole, rect: Rect): void {
    this.setTextColor(context, role);
    const previousFont: Handle = SelectObject(context, this.getFont(variant));
    DrawTextW(context, text, -1, rect, DT_CENTER | DT_VCENTER | DT_SINGLELINE | DT_NOPREFIX);
    SelectObject(context, previousFont);
  }

  /** Paints `drawing` over `background` at the origin, in one copy so that nothing flickers. */
  paintDrawing(context: Handle, drawing: Drawing, background: ColorRole): void {
    const { width, height } = this.scaleBounds({ x: 0, y: 0, ...drawing });
    const bitmap = createBitmap(drawing, this.colors, this.scale, this.colors[background]);
    const sourceContext: Handle = CreateCompatibleDC(context);
    const previousBitmap: Handle = SelectObject(sourceContext, bitmap);
    BitBlt(context, 0, 0, width, height, sourceContext, 0, 0, SRCCOPY);
    SelectObject(sourceContext, previousBitmap);
    DeleteDC(sourceContext);
    DeleteObject(bitmap);
  }

  /** Call it after the controls that use the fonts are destroyed. */
  dispose(): void {
    for (const object of this.objects.values()) DeleteObject(object);
    this.objects.clear();
  }

  private getObject(key: string, createObject: () => Handle): Handle {
    const object = this.objects.get(key) ?? createObject();
    this.objects.set(key, object);
    return object;
  }
}
