import type { Point, Rectangle } from '@pc-mouse-control/protocol/geometry';
import type { RemoteViewStore } from '../../phone/src/features/remote-view/remote-view-store';
import type { HeadlessPhone } from './headless-phone';
import { H264Decoder, type BgrxImage } from './media-decoder';
import { waitUntil } from './wait-until';
import type { XvfbDisplay } from './xvfb';

const TIMEOUT_MS = 45_000;
/** BT.601 in place of BT.709, or a wrong range, is off by 15 or more on saturated colours. */
const COLOR_TOLERANCE = 8;

export type Color = [red: number, green: number, blue: number];

/** Opens a borderless window of one colour, which stays until the display stops. */
export function showColorWindow(display: XvfbDisplay, { x, y, width, height }: Rectangle, color: Color): void {
  const size = `${width}x${height}`;
  const options = ['-immutable', '-borderwidth', '0', '-geometry', `${size}+${x}+${y}`, '-size', size];
  display.startProgram('display', ...options, `xc:rgb(${color.join(',')})`);
}

/** A user of the Remote PC tab: decodes what the real stores receive, and touches the picture. */
export class RemoteViewer {
  private readonly decoder = new H264Decoder();
  private decodedFrameCount = 0;
  private image: BgrxImage | null = null;

  constructor(
    private readonly phone: HeadlessPhone,
    private readonly clickAllow: () => Promise<void>,
  ) {}

  get store(): RemoteViewStore {
    return this.phone.stores.remoteView;
  }

  get frames(): HeadlessPhone['platform']['videoDecoder']['frames'] {
    return this.phone.platform.videoDecoder.frames;
  }

  /** Requests control, clicks Allow on the PC, and waits for the first frame. */
  async openView(): Promise<void> {
    this.store.setQuality('high');
    this.store.requestControl();
    await this.clickAllow();
    await waitUntil(() => {
      const { approval, endReason, problem } = this.store;
      if (approval !== 'approved' || problem !== null)
        throw new Error(JSON.stringify({ approval, endReason, problem }));
    }, TIMEOUT_MS);
  }

  /** Returns the newest picture, which is valid until the next call. */
  decodeFrames(): BgrxImage {
    const newFrames = this.frames.slice(this.decodedFrameCount);
    this.decodedFrameCount += newFrames.length;
    const lastFrame = newFrames.map(({ accessUnit }) => this.decoder.decodePacket(accessUnit)).at(-1);
    if (lastFrame !== undefined) this.image = this.decoder.convertFrame(lastFrame);
    if (this.image === null) throw new Error('no frame has arrived');
    return this.image;
  }

  getColor({ x, y }: Point): Color {
    const { pixels, bytesPerRow } = this.decodeFrames();
    const offset = y * bytesPerRow + 4 * x;
    return [pixels[offset + 2]!, pixels[offset + 1]!, pixels[offset]!];
  }

  hasColor(point: Point, expectedColor: Color): boolean {
    return this.getColor(point).every((value, index) => Math.abs(value - expectedColor[index]!) <= COLOR_TOLERANCE);
  }

  waitForColor(point: Point, expectedColor: Color): Promise<void> {
    return waitUntil(() => {
      if (this.hasColor(point, expectedColor)) return;
      throw new Error(`pixel ${point.x},${point.y} is ${this.getColor(point)}, expected ${expectedColor}`);
    }, TIMEOUT_MS);
  }

  /** Reports each list of finger positions in dp in turn, then lifts the fingers. */
  performGesture(...touchLists: Point[][]): void {
    for (const touches of [...touchLists, []]) this.store.gestures.updateTouches(touches);
  }
}
