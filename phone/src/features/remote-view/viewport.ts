import { clampNumber, type Point, type Rectangle, type Size } from '@pc-mouse-control/protocol/geometry';
import { makeAutoObservable } from 'mobx';

const MIN_ZOOM = 1;
const MAX_ZOOM = 4;
/** How near the view's border a followed point may come, in dp. */
const FOLLOW_MARGIN_DP = 48;

/** Keeps content that is larger than the view covering it, and centres smaller content. */
function clampOffset(offset: number, contentLength: number, viewLength: number): number {
  return contentLength <= viewLength
    ? (viewLength - contentLength) / 2
    : clampNumber(offset, viewLength - contentLength, 0);
}

/** Where the PC's picture lies in the viewer: letterboxed, zoomed and panned. Lengths are dp. */
export class Viewport {
  zoom = MIN_ZOOM;
  videoSize: Size | null = null;
  private viewSize: Size = { width: 0, height: 0 };
  private requestedOffset: Point = { x: 0, y: 0 };

  constructor() {
    makeAutoObservable(this);
  }

  /** The picture's size at zoom 1. */
  get fittedSize(): Size {
    const { videoSize, viewSize } = this;
    if (videoSize === null) return viewSize;
    const scale = Math.min(viewSize.width / videoSize.width, viewSize.height / videoSize.height);
    return { width: videoSize.width * scale, height: videoSize.height * scale };
  }

  get videoBounds(): Rectangle {
    const width = this.fittedSize.width * this.zoom;
    const height = this.fittedSize.height * this.zoom;
    return {
      x: clampOffset(this.requestedOffset.x, width, this.viewSize.width),
      y: clampOffset(this.requestedOffset.y, height, this.viewSize.height),
      width,
      height,
    };
  }

  get isZoomed(): boolean {
    return this.zoom > MIN_ZOOM;
  }

  setViewSize(viewSize: Size): void {
    this.viewSize = viewSize;
  }

  setVideoSize(videoSize: Size | null): void {
    this.videoSize = videoSize;
  }

  resetZoom(): void {
    this.zoom = MIN_ZOOM;
  }

  /** Scales by `factor`, keeping the content under `focus` in position. */
  zoomBy(factor: number, focus: Point): void {
    const { x, y } = this.videoBounds;
    const zoom = clampNumber(this.zoom * factor, MIN_ZOOM, MAX_ZOOM);
    const ratio = zoom / this.zoom;
    this.zoom = zoom;
    this.requestedOffset = { x: focus.x - (focus.x - x) * ratio, y: focus.y - (focus.y - y) * ratio };
  }

  panBy(delta: Point): void {
    const { x, y } = this.videoBounds;
    this.requestedOffset = { x: x + delta.x, y: y + delta.y };
  }

  /** Pans as little as possible to bring `fraction` of the picture into view. */
  panToReveal(fraction: Point): void {
    const { x, y, width, height } = this.videoBounds;
    const point = { x: x + fraction.x * width, y: y + fraction.y * height };
    this.panBy({
      x: clampNumber(point.x, FOLLOW_MARGIN_DP, this.viewSize.width - FOLLOW_MARGIN_DP) - point.x,
      y: clampNumber(point.y, FOLLOW_MARGIN_DP, this.viewSize.height - FOLLOW_MARGIN_DP) - point.y,
    });
  }

  /** Converts a point of the view to fractions of the picture, which are outside 0–1 on the bars. */
  convertToFraction(point: Point): Point {
    const { x, y, width, height } = this.videoBounds;
    return { x: (point.x - x) / width, y: (point.y - y) / height };
  }
}
