import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type { ScreenSource } from '../../screen-source';
import { createGrabber, openCaptureDevice } from '../../screen/capture-device';
import { openPulseRecorder } from '../audio/pulse-recorder';
import { ChangeWatcher } from './change-watcher';

/** A compositor can report damage continuously without changing a pixel. */
const REDRAW_POLL_INTERVAL_MS = 16;

export const x11ScreenSource: ScreenSource = {
  async openGrabber(bounds) {
    const watcher = new ChangeWatcher(bounds);
    const device = await openCaptureDevice('x11grab', process.env.DISPLAY ?? '', {
      x: bounds.x,
      y: bounds.y,
      video_size: `${bounds.width}x${bounds.height}`,
      draw_mouse: 1,
      // Reads are on demand, so the device's own pacing must never delay one.
      framerate: 1000,
    });
    return createGrabber(device, async (unchangedImageCount) => {
      if (unchangedImageCount > 1) await waitForTimeout(REDRAW_POLL_INTERVAL_MS);
      await watcher.waitForChange();
    });
  },
  openAudioRecorder: openPulseRecorder,
};
