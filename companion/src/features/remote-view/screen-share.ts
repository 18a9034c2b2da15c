import type { ServerSession } from '@pc-mouse-control/protocol/connection/server-session';
import { RECEIVER_SILENCE_TIMEOUT_MS } from '@pc-mouse-control/protocol/limits';
import type { Message, MessageOfType } from '@pc-mouse-control/protocol/messages/message';
import { scheduleInterval, type Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { isDeepStrictEqual } from 'node:util';
import type { Desktop, Monitor } from '../../platform/desktop';
import type { InputInjector } from '../../platform/input';
import type { EncoderReport } from './encoder-messages';
import type { EncoderProcess } from './encoder-process';
import { EncoderSupervisor } from './encoder-supervisor';
import { ViewerInput } from './viewer-input';

export const POLL_INTERVAL_MS = 250;
const MAX_BUFFERED_BYTES_FOR_AUDIO = 256 * 1024;

export interface ScreenShareDependencies {
  scheduler: Scheduler;
  desktop: Desktop;
  injector: InputInjector;
  startEncoder(): EncoderProcess;
}

/** One approved view: sends the chosen monitor and the PC's audio over `session`, and injects the viewer's input. */
export class ScreenShare {
  private config: MessageOfType<'viewConfig'> = { t: 'viewConfig', quality: 'high', audioOn: false };
  private monitors: Monitor[];
  private isScreenLocked = false;
  private isAudioAvailable = true;
  private nextAudioSequenceNumber = 0;
  private lastStatus: MessageOfType<'viewStatus'> | null = null;
  private readonly supervisor: EncoderSupervisor;
  private readonly input: ViewerInput;
  private readonly subscriptions: (() => void)[];

  constructor(
    private readonly session: ServerSession,
    private readonly dependencies: ScreenShareDependencies,
    onFailure: () => void,
  ) {
    const { desktop, injector, scheduler, startEncoder } = dependencies;
    this.input = new ViewerInput(injector);
    this.monitors = desktop.getMonitors();
    this.supervisor = new EncoderSupervisor(startEncoder, scheduler);
    this.subscriptions = [
      this.supervisor.events.on('report', (report) => this.forwardReport(report)),
      this.supervisor.events.on('interruption', () => this.input.releaseAll()),
      this.supervisor.events.on('restartingChange', () => this.sendChangedStatus()),
      this.supervisor.events.on('failure', onFailure),
      desktop.events.on('monitorsChange', () => this.updateCapture()),
      scheduleInterval(scheduler, POLL_INTERVAL_MS, () => {
        if (desktop.isScreenLocked() !== this.isScreenLocked) this.updateCapture();
        if (this.isCapturing) this.checkSilence();
      }),
    ];
  }

  start(): void {
    this.updateCapture();
  }

  handleMessage(message: Message): void {
    switch (message.t) {
      case 'viewConfig':
        this.config = message;
        return this.updateCapture();
      case 'videoAck':
        return this.supervisor.sendCommand({ kind: 'acknowledge', sequenceNumber: message.sequenceNumber });
      case 'keyFrameRequest':
        return this.supervisor.sendCommand({ kind: 'requestKeyFrame' });
      default:
        if (this.isCapturing) this.input.applyMessage(message, this.getViewedMonitor().bounds);
    }
  }

  close(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.supervisor.stopProcess();
    this.dependencies.injector.discardQueuedKeys();
    this.input.releaseAll();
  }

  private get isCapturing(): boolean {
    return this.config.isPaused !== true && !this.isScreenLocked;
  }

  /** The requested monitor while it is connected, otherwise the primary one. */
  private getViewedMonitor(): Monitor {
    const { monitors, config } = this;
    return (
      monitors.find(({ id }) => id === config.monitorId) ?? monitors.find(({ isPrimary }) => isPrimary) ?? monitors[0]!
    );
  }

  private updateCapture(): void {
    this.monitors = this.dependencies.desktop.getMonitors();
    this.isScreenLocked = this.dependencies.desktop.isScreenLocked();
    // The rest of a pasted text would go into the password field.
    if (this.isScreenLocked) this.dependencies.injector.discardQueuedKeys();
    this.supervisor.applySettings({
      bounds: this.isCapturing ? this.getViewedMonitor().bounds : null,
      quality: this.config.quality,
      isAudioOn: this.config.audioOn,
    });
    this.sendChangedStatus();
  }

  /** A live viewer answers pings, so silence means a dead link: held input is released before the session times out. */
  private checkSilence(): void {
    const silenceMs = this.dependencies.scheduler.getMonotonicMs() - this.session.channel.lastReceivedAtMs;
    if (silenceMs >= RECEIVER_SILENCE_TIMEOUT_MS) this.input.releaseAll();
    if (silenceMs >= POLL_INTERVAL_MS) this.session.sendPing();
  }

  private forwardReport(report: EncoderReport): void {
    if (report.kind === 'video') {
      this.session.channel.sendMedia(report.header, report.payload);
    } else if (report.kind === 'audioAvailability') {
      this.isAudioAvailable = report.isAvailable;
      this.sendChangedStatus();
    } else if (report.kind === 'audio' && this.config.audioOn) {
      const sequenceNumber = this.nextAudioSequenceNumber++;
      // Audio that waits in the send buffer would be too late to play.
      if (this.session.channel.socket.getBufferedByteCount() > MAX_BUFFERED_BYTES_FOR_AUDIO) return;
      this.session.channel.sendMedia(
        { t: 'audioFrame', sequenceNumber, timestampUs: report.timestampUs },
        report.payload,
      );
    }
  }

  private sendChangedStatus(): void {
    const encoderState = this.supervisor.isRestarting ? 'restarting' : 'streaming';
    const status: MessageOfType<'viewStatus'> = {
      t: 'viewStatus',
      monitors: this.monitors.map(({ id, name, bounds }) => ({
        id,
        name,
        widthPx: bounds.width,
        heightPx: bounds.height,
      })),
      monitorId: this.getViewedMonitor().id,
      videoState: this.isScreenLocked ? 'screenLocked' : encoderState,
      isAudioAvailable: this.isAudioAvailable,
    };
    if (isDeepStrictEqual(status, this.lastStatus)) return;
    this.lastStatus = status;
    this.session.send(status);
  }
}
