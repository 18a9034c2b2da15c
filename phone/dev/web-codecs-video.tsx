import { createNanoEvents } from 'nanoevents';
import { useEffect, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { VideoDecoder as PhoneVideoDecoder, VideoDecoderEvents } from '../src/platform/media';
import type { UiPlatform } from '../src/platform/ui-platform';

/** H.264 High profile, level 5.1, which covers every stream of the companion. */
const CODEC = 'avc1.640033';

/** Stands in for MediaCodec and its view in the browser. */
export function createWebCodecsVideo(): { videoDecoder: PhoneVideoDecoder; VideoView: UiPlatform['VideoView'] } {
  const events = createNanoEvents<VideoDecoderEvents>();
  let canvas: HTMLCanvasElement | null = null;
  let decoder: VideoDecoder | null = null;

  const drawFrame = (frame: VideoFrame): void => {
    if (canvas !== null) {
      Object.assign(canvas, { width: frame.displayWidth, height: frame.displayHeight });
      canvas.getContext('2d')?.drawImage(frame, 0, 0);
      events.emit('frameRender', frame.timestamp);
    }
    frame.close();
  };

  const videoDecoder: PhoneVideoDecoder = {
    events,
    decodeFrame({ isKeyFrame, timestampUs }, accessUnit) {
      if (decoder?.state !== 'configured') {
        if (!isKeyFrame) return;
        decoder = new VideoDecoder({ output: drawFrame, error: () => events.emit('keyFrameNeeded') });
        decoder.configure({ codec: CODEC, optimizeForLatency: true });
      }
      decoder.decode(
        new EncodedVideoChunk({ type: isKeyFrame ? 'key' : 'delta', timestamp: timestampUs, data: accessUnit }),
      );
    },
    release() {
      if (decoder?.state === 'configured') decoder.close();
    },
  };

  const setCanvas = (element: HTMLCanvasElement | null): void => {
    canvas = element;
  };

  function VideoView(props: ViewProps): ReactNode {
    useEffect(() => events.emit('keyFrameNeeded'), []);
    return (
      <View {...props}>
        <canvas ref={setCanvas} style={{ width: '100%', height: '100%' }} />
      </View>
    );
  }

  return { videoDecoder, VideoView };
}
