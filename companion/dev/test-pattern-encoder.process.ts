import { runEncoder } from '../src/features/remote-view/encoder/run-encoder';
import { createGrabber, openCaptureDevice } from '../src/platform/screen/capture-device';

runEncoder({
  async openGrabber({ width, height }) {
    return createGrabber(
      await openCaptureDevice('lavfi', `testsrc2=size=${width}x${height}:rate=30,realtime,format=bgr0`),
    );
  },
  openAudioRecorder() {
    throw new Error('The fake desktop has no audio output');
  },
});
