import type { Rectangle } from '@pc-mouse-control/protocol/geometry';
import type { VideoQuality } from '@pc-mouse-control/protocol/messages/remote-view';
import { Timer, type Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { createNanoEvents } from 'nanoevents';
import { isDeepStrictEqual } from 'node:util';
import type { EncoderCommand, EncoderReport } from './encoder-messages';
import type { EncoderProcess } from './encoder-process';

export const RESTART_DELAYS_MS = [100, 500, 1_000, 2_000];
const FIRST_FRAME_TIMEOUT_MS = 20_000;
/** A graphics driver can hang while its encoder opens. */
export const HARDWARE_FIRST_FRAME_TIMEOUT_MS = 5_000;
/** After the first frame, the longest time without a frame or a heartbeat. */
export const HEARTBEAT_TIMEOUT_MS = 5_000;
/** A process that delivered frames for this long starts a new count of failures. */
export const STABLE_DURATION_MS = 10_000;
/** A display mode change ends Desktop Duplication once, so only a second failure rules out the graphics adapter. */
const MAX_HARDWARE_FAILURES = 2;

export interface EncoderSettings {
  /** `null` captures nothing. */
  bounds: Rectangle | null;
  quality: VideoQuality;
  isAudioOn: boolean;
}

export interface EncoderSupervisorEvents {
  report(report: EncoderReport): void;
  /** A running process was stopped or crashed. */
  interruption(): void;
  restartingChange(): void;
  /** Every restart failed. */
  failure(): void;
}

/** Keeps one encoder process running for the current settings, and restarts it after a crash or a hang. */
export class EncoderSupervisor {
  readonly events = createNanoEvents<EncoderSupervisorEvents>();
  /** From a crash until the next frame. */
  isRestarting = false;
  private settings: EncoderSettings = { bounds: null, quality: 'high', isAudioOn: false };
  private encoder: EncoderProcess | null = null;
  private firstFrameAtMs: number | null = null;
  private failureCount = 0;
  private isHardwareAllowed = true;
  private nextSequenceNumber = 0;
  private readonly timer: Timer;

  constructor(
    private readonly startEncoder: () => EncoderProcess,
    private readonly scheduler: Scheduler,
  ) {
    this.timer = new Timer(scheduler);
  }

  applySettings(settings: EncoderSettings): void {
    const hasSameBounds = isDeepStrictEqual(settings.bounds, this.settings.bounds);
    this.settings = settings;
    if (hasSameBounds) return this.sendConfiguration();
    this.stopProcess();
    this.failureCount = 0;
    this.startProcess();
  }

  sendCommand(command: EncoderCommand): void {
    this.encoder?.sendCommand(command);
  }

  stopProcess(): void {
    this.timer.cancel();
    if (this.encoder === null) return;
    this.encoder.kill();
    this.encoder = null;
    this.firstFrameAtMs = null;
    this.events.emit('interruption');
  }

  private startProcess(): void {
    const { bounds, quality } = this.settings;
    if (bounds === null) return;
    this.encoder = this.startEncoder();
    this.encoder.events.on('report', (report) => this.handleReport(report));
    this.encoder.events.on('exit', () => this.handleFailure());
    const { isHardwareAllowed, nextSequenceNumber } = this;
    this.startHangTimeout(isHardwareAllowed ? HARDWARE_FIRST_FRAME_TIMEOUT_MS : FIRST_FRAME_TIMEOUT_MS);
    this.sendCommand({ kind: 'start', bounds, quality, isHardwareAllowed, firstSequenceNumber: nextSequenceNumber });
    this.sendConfiguration();
  }

  private startHangTimeout(timeoutMs: number): void {
    this.timer.start(timeoutMs, () => {
      this.isHardwareAllowed = false;
      this.handleFailure();
    });
  }

  private sendConfiguration(): void {
    this.sendCommand({ kind: 'configure', quality: this.settings.quality, isAudioOn: this.settings.isAudioOn });
  }

  private handleReport(report: EncoderReport): void {
    if (report.kind === 'video') {
      this.nextSequenceNumber = report.header.sequenceNumber + 1;
      this.firstFrameAtMs ??= this.scheduler.getMonotonicMs();
      this.startHangTimeout(HEARTBEAT_TIMEOUT_MS);
      this.setRestarting(false);
    } else if (report.kind === 'heartbeat' && this.firstFrameAtMs !== null) {
      this.startHangTimeout(HEARTBEAT_TIMEOUT_MS);
    }
    this.events.emit('report', report);
  }

  private handleFailure(): void {
    const nowMs = this.scheduler.getMonotonicMs();
    if (nowMs - (this.firstFrameAtMs ?? nowMs) >= STABLE_DURATION_MS) this.failureCount = 0;
    this.stopProcess();
    const delayMs = RESTART_DELAYS_MS[this.failureCount++];
    if (delayMs === undefined) return this.events.emit('failure');
    if (this.failureCount >= MAX_HARDWARE_FAILURES) this.isHardwareAllowed = false;
    this.timer.start(delayMs, () => this.startProcess());
    this.setRestarting(true);
  }

  private setRestarting(isRestarting: boolean): void {
    if (this.isRestarting === isRestarting) return;
    this.isRestarting = isRestarting;
    this.events.emit('restartingChange');
  }
}
