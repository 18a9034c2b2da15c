import { nodeScheduler } from '@pc-mouse-control/node-adapters/scheduler';
import { scheduleInterval, type Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { AV_LOG_QUIET } from 'node-av/constants';
import { Log, type Frame } from 'node-av/lib';
import { on } from 'node:events';
import { writeSync } from 'node:fs';
import type { ScreenSource } from '../../../platform/screen-source';
import { HEARTBEAT_INTERVAL_MS, type EncoderCommand, type EncoderReport } from '../encoder-messages';
import { AudioPipeline } from './audio-pipeline';
import { HARDWARE_CODECS, SOFTWARE_CODEC } from './h264-codecs';
import { H264Encoder } from './h264-encoder';
import { openOpusEncoder } from './opus-encoder';
import { QUALITY_LEVELS } from './quality-levels';
import { VideoPipeline } from './video-pipeline';

/** `hrtime` has one origin for all processes, so timestamps keep increasing across a restart. */
const scheduler: Scheduler = { ...nodeScheduler, getMonotonicMs: () => Number(process.hrtime.bigint() / 1000n) / 1000 };

/** `process.exit` would wait for a worker thread that is blocked until the screen changes. */
function exitImmediately(): void {
  process.kill(process.pid, 'SIGKILL');
}

function exitWithError(error: unknown): void {
  writeSync(process.stderr.fd, `Screen capture failed: ${error instanceof Error ? error.message : String(error)}\n`);
  exitImmediately();
}

function sendReport(report: EncoderReport): void {
  process.send!(report, (error: Error | null) => error && exitImmediately());
}

async function startVideo(
  source: ScreenSource,
  { bounds, isHardwareAllowed, quality, firstSequenceNumber }: Extract<EncoderCommand, { kind: 'start' }>,
): Promise<VideoPipeline<Frame>> {
  const encoder = new H264Encoder([...(isHardwareAllowed ? HARDWARE_CODECS : []), SOFTWARE_CODEC]);
  const video = new VideoPipeline(
    {
      scheduler,
      grabber: await source.openGrabber(bounds, isHardwareAllowed),
      encodeImage: (image, options) => encoder.encodeImage(image, options),
      sendFrame: (header, payload) => sendReport({ kind: 'video', header, payload }),
    },
    QUALITY_LEVELS[quality],
    firstSequenceNumber,
  );
  video.streamFrames().catch(exitWithError);
  // A codec can hang on a pool thread while this thread still runs.
  scheduleInterval(scheduler, HEARTBEAT_INTERVAL_MS, () => {
    if (!video.isEncoding) sendReport({ kind: 'heartbeat' });
  });
  return video;
}

async function handleCommands(source: ScreenSource): Promise<void> {
  const openRecorder = source.openAudioRecorder;
  const audio = new AudioPipeline({ scheduler, openRecorder, openEncoder: openOpusEncoder, sendReport });
  let video: VideoPipeline<Frame> | undefined;
  for await (const [command] of on(process, 'message') as AsyncIterable<[EncoderCommand]>) {
    switch (command.kind) {
      case 'start':
        video = await startVideo(source, command);
        break;
      case 'configure':
        video?.setLevel(QUALITY_LEVELS[command.quality]);
        audio.setEnabled(command.isAudioOn);
        break;
      case 'acknowledge':
        video?.acknowledgeFrame(command.sequenceNumber);
        break;
      case 'requestKeyFrame':
        video?.requestKeyFrame();
    }
  }
}

/** The body of an encoder process. It ends with its parent, or on the first capture or encoding error. */
export function runEncoder(source: ScreenSource): void {
  // Codecs that this PC lacks would log errors while they are probed.
  Log.setLevel(AV_LOG_QUIET);
  process.on('disconnect', exitImmediately);
  if (!process.connected) exitImmediately();
  handleCommands(source).catch(exitWithError);
}
