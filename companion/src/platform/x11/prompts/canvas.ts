import type { TextVariant } from '@pc-mouse-control/presentation/tokens';
import { TYPOGRAPHY } from '@pc-mouse-control/presentation/tokens';
import type { Point, Rectangle, Size } from '@pc-mouse-control/protocol/geometry';
import koffi from 'koffi';
import { createLazyValue, loadLibrary, type Pointer } from '../native-library';

const CAIRO_FORMAT_RGB24 = 1;
const BYTES_PER_PIXEL = 4;
const PANGO_SCALE = 1024;
const PANGO_ELLIPSIZE_MIDDLE = 2;
const PANGO_WRAP_WORD_CHAR = 2;
const FONT_FAMILIES = 'Roboto,sans-serif';

/** Loaded by the first prompt: the font machinery costs several megabytes. */
const loadGraphics = createLazyValue(() => {
  const bindCairo = loadLibrary('libcairo.so.2', 'libcairo2');
  // The symbols of Pango and GObject resolve through this library's dependencies.
  const bindPango = loadLibrary('libpangocairo-1.0.so.0', 'libpangocairo-1.0-0');
  return {
    createSurface: bindCairo<Pointer>(
      'void *cairo_image_surface_create_for_data(void *data, int format, int width, int height, int stride)',
    ),
    flushSurface: bindCairo('void cairo_surface_flush(void *surface)'),
    destroySurface: bindCairo('void cairo_surface_destroy(void *surface)'),
    createContext: bindCairo<Pointer>('void *cairo_create(void *surface)'),
    destroyContext: bindCairo('void cairo_destroy(void *cr)'),
    scale: bindCairo('void cairo_scale(void *cr, double sx, double sy)'),
    setColor: bindCairo('void cairo_set_source_rgb(void *cr, double red, double green, double blue)'),
    addArc: bindCairo('void cairo_arc(void *cr, double xc, double yc, double radius, double angle1, double angle2)'),
    clearPath: bindCairo('void cairo_new_path(void *cr)'),
    moveTo: bindCairo('void cairo_move_to(void *cr, double x, double y)'),
    fill: bindCairo('void cairo_fill(void *cr)'),
    createLayout: bindPango<Pointer>('void *pango_cairo_create_layout(void *cr)'),
    showLayout: bindPango('void pango_cairo_show_layout(void *cr, void *layout)'),
    parseFont: bindPango<Pointer>('void *pango_font_description_from_string(const char *text)'),
    freeFont: bindPango('void pango_font_description_free(void *font)'),
    setFont: bindPango('void pango_layout_set_font_description(void *layout, void *font)'),
    setText: bindPango('void pango_layout_set_text(void *layout, const char *text, int length)'),
    setWidth: bindPango('void pango_layout_set_width(void *layout, int width)'),
    setHeight: bindPango('void pango_layout_set_height(void *layout, int height)'),
    setWrap: bindPango('void pango_layout_set_wrap(void *layout, int mode)'),
    setEllipsize: bindPango('void pango_layout_set_ellipsize(void *layout, int mode)'),
    getPixelSize: bindPango('void pango_layout_get_pixel_size(void *layout, int *width, int *height)'),
    freeObject: bindPango('void g_object_unref(void *object)'),
  };
});

/** Plain text, never markup. What exceeds `maxLineCount` lines of `maxWidth` is cut in the middle. */
export interface TextBlock {
  text: string;
  variant: TextVariant;
  maxWidth: number;
  maxLineCount: number;
}

/** Draws in unscaled pixels. Colours are `#RRGGBB`. */
export class Canvas {
  private readonly graphics = loadGraphics();

  constructor(private readonly context: Pointer) {}

  fillRectangle({ x, y, width, height }: Rectangle, color: string, radius = 0): void {
    const [left, top, right, bottom] = [x + radius, y + radius, x + width - radius, y + height - radius];
    const cornerCenters = [
      { x: right, y: bottom },
      { x: left, y: bottom },
      { x: left, y: top },
      { x: right, y: top },
    ];
    this.graphics.clearPath(this.context);
    cornerCenters.forEach((center, index) => {
      const startAngle = (index * Math.PI) / 2;
      this.graphics.addArc(this.context, center.x, center.y, radius, startAngle, startAngle + Math.PI / 2);
    });
    this.setColor(color);
    this.graphics.fill(this.context);
  }

  measureText(block: TextBlock): Size {
    const [width, height] = [new Int32Array(1), new Int32Array(1)];
    this.useLayout(block, (layout) => this.graphics.getPixelSize(layout, width, height));
    return { width: width[0] ?? 0, height: height[0] ?? 0 };
  }

  drawText(block: TextBlock, { x, y }: Point, color: string): void {
    this.setColor(color);
    this.graphics.moveTo(this.context, x, y);
    this.useLayout(block, (layout) => this.graphics.showLayout(this.context, layout));
  }

  /** Draws one line, centred vertically in `bounds`. */
  drawLine(text: string, variant: TextVariant, bounds: Rectangle, color: string, isCentered = false): void {
    const block = { text, variant, maxWidth: bounds.width, maxLineCount: 1 };
    const { width, height } = this.measureText(block);
    const x = bounds.x + (isCentered ? Math.round((bounds.width - width) / 2) : 0);
    this.drawText(block, { x, y: bounds.y + Math.round((bounds.height - height) / 2) }, color);
  }

  private setColor(color: string): void {
    const channels = [...Buffer.from(color.slice(1), 'hex')].map((channel) => channel / 255);
    this.graphics.setColor(this.context, ...channels);
  }

  private useLayout(block: TextBlock, handleLayout: (layout: Pointer) => void): void {
    const { graphics } = this;
    const { fontSize, fontWeight } = TYPOGRAPHY[block.variant];
    const layout = graphics.createLayout(this.context);
    const font = graphics.parseFont(`${FONT_FAMILIES} ${fontWeight === '500' ? 'Medium' : 'Regular'} ${fontSize}px`);
    graphics.setFont(layout, font);
    graphics.freeFont(font);
    graphics.setText(layout, block.text, -1);
    graphics.setWidth(layout, block.maxWidth * PANGO_SCALE);
    // A negative height is a line count.
    graphics.setHeight(layout, -block.maxLineCount);
    graphics.setWrap(layout, PANGO_WRAP_WORD_CHAR);
    graphics.setEllipsize(layout, PANGO_ELLIPSIZE_MIDDLE);
    handleLayout(layout);
    graphics.freeObject(layout);
  }
}

/** Returns the rows of 32-bit pixels that `drawContent` paints. `size` is in physical pixels. */
export function renderPixels(size: Size, scaleFactor: number, drawContent: (canvas: Canvas) => void): Buffer {
  const graphics = loadGraphics();
  const stride = size.width * BYTES_PER_PIXEL;
  const byteCount = stride * size.height;
  // Cairo keeps this pointer between calls, which koffi does not allow for a buffer.
  const pixels: Pointer = koffi.alloc('uint8', byteCount);
  const surface = graphics.createSurface(pixels, CAIRO_FORMAT_RGB24, size.width, size.height, stride);
  const context = graphics.createContext(surface);
  try {
    graphics.scale(context, scaleFactor, scaleFactor);
    drawContent(new Canvas(context));
    graphics.flushSurface(surface);
    return Buffer.from(koffi.view(pixels, byteCount).slice(0));
  } finally {
    graphics.destroyContext(context);
    graphics.destroySurface(surface);
    koffi.free(pixels);
  }
}

export function measureText(block: TextBlock, scaleFactor: number): Size {
  let size: Size = { width: 0, height: 0 };
  renderPixels({ width: 1, height: 1 }, scaleFactor, (canvas) => (size = canvas.measureText(block)));
  return size;
}
