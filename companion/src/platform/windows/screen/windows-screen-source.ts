import type { Rectangle } from '@pc-mouse-control/protocol/geometry';
import { AV_PIX_FMT_BGR0, AV_PIX_FMT_BGRA } from 'node-av/constants';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type { ScreenGrabber, ScreenSource } from '../../screen-source';
import { createGrabber, openCaptureDevice, type CaptureDevice } from '../../screen/capture-device';
import { openWasapiRecorder } from '../audio/wasapi-recorder';
import { enablePerMonitorDpiAwareness } from '../dpi-awareness';
import { kernel32, user32 } from '../win32';
import { getOutputIndex } from './dxgi-outputs';

const SetThreadExecutionState = kernel32.func('DWORD __stdcall SetThreadExecutionState(DWORD state)');
const GetLastInputInfo = user32.func('int __stdcall GetLastInputInfo(void *info)');

/** ES_CONTINUOUS, ES_DISPLAY_REQUIRED and ES_SYSTEM_REQUIRED. */
const STAY_AWAKE_STATE = 0x8000_0003;
/** Opening blocks until the output presents an image, which a sleeping monitor never does. */
const DUPLICATION_OPEN_TIMEOUT_MS = 2_000;
const INPUT_POLL_INTERVAL_MS = 15;
const MAX_GDI_POLL_INTERVAL_MS = 250;

function getLastInputTick(): number {
  // LASTINPUTINFO: cbSize, dwTime.
  const info = Uint32Array.of(8, 0);
  GetLastInputInfo(info);
  return info[1]!;
}

async function openDuplicationGrabber(bounds: Rectangle): Promise<ScreenGrabber> {
  // Without duplicate frames, a read blocks until the desktop or the pointer changes.
  const source = `ddagrab=output_idx=${getOutputIndex(bounds)}:framerate=120:draw_mouse=1:dup_frames=0`;
  const device = await Promise.race([
    openCaptureDevice('lavfi', `${source},hwdownload,format=bgra`),
    waitForTimeout(DUPLICATION_OPEN_TIMEOUT_MS, null),
  ]);
  if (device === null) throw new Error(`ddagrab did not open within ${DUPLICATION_OPEN_TIMEOUT_MS} ms`);
  return createGrabber(device);
}

/** The BMP decoder reports BGR0 while every alpha byte is 0 and else BGRA, so drawing the pointer changes the format. */
function ignoreAlphaChannel(device: CaptureDevice): CaptureDevice {
  return {
    async readImage() {
      const image = await device.readImage();
      if (image.format === AV_PIX_FMT_BGRA) image.format = AV_PIX_FMT_BGR0;
      return image;
    },
  };
}

/** GDI reports no changes, so it is polled: less often while the screen stays the same, and at once after input. */
async function openGdiGrabber(bounds: Rectangle): Promise<ScreenGrabber> {
  const device = await openCaptureDevice('gdigrab', 'desktop', {
    offset_x: bounds.x,
    offset_y: bounds.y,
    video_size: `${bounds.width}x${bounds.height}`,
    draw_mouse: 1,
    framerate: 1000,
  });
  let inputTick = getLastInputTick();
  let idleImageCount = 0;
  return createGrabber(ignoreAlphaChannel(device), async (unchangedImageCount) => {
    idleImageCount = Math.min(idleImageCount + 1, unchangedImageCount);
    const deadlineMs = performance.now() + Math.min(idleImageCount * INPUT_POLL_INTERVAL_MS, MAX_GDI_POLL_INTERVAL_MS);
    while (performance.now() < deadlineMs && getLastInputTick() === inputTick)
      await waitForTimeout(INPUT_POLL_INTERVAL_MS);
    if (getLastInputTick() !== inputTick) idleImageCount = 0;
    inputTick = getLastInputTick();
  });
}

export const windowsScreenSource: ScreenSource = {
  openGrabber(bounds, isHardwareAllowed) {
    // Otherwise Windows scales coordinates, and `bounds` is in physical pixels.
    enablePerMonitorDpiAwareness();
    // A display that has turned off delivers no image. The request ends with this process.
    SetThreadExecutionState(STAY_AWAKE_STATE);
    return isHardwareAllowed
      ? openDuplicationGrabber(bounds).catch(() => openGdiGrabber(bounds))
      : openGdiGrabber(bounds);
  },
  openAudioRecorder: openWasapiRecorder,
};
