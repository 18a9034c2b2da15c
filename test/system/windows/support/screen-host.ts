/** A Windows program that captures the screen by itself. */
import type { Rectangle } from '@pc-mouse-control/protocol/geometry';
import type { ScreenGrabber } from '../../../../companion/src/platform/screen-source';
import { windowsScreenSource } from '../../../../companion/src/platform/windows/screen/windows-screen-source';
import { serveMethods } from './method-server';

let grabber: ScreenGrabber;

const methods = {
  async openGdiGrabber(bounds: Rectangle) {
    grabber = await windowsScreenSource.openGrabber(bounds, false);
  },
  async readChangedImage() {
    const image = await grabber.readChangedImage();
    const { width, height, format } = image;
    image.free();
    return { width, height, format };
  },
};

export type ScreenHostMethods = typeof methods;

serveMethods(methods);
