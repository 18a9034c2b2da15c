import { VIEW_APPROVAL_TIMEOUT_MS } from '@pc-mouse-control/protocol/limits';
import type { Message, MessageOfType } from '@pc-mouse-control/protocol/messages/message';
import type { VideoQuality, ViewStopReason } from '@pc-mouse-control/protocol/messages/remote-view';
import { createRandomId, type GetRandomBytes } from '@pc-mouse-control/protocol/random';
import { Timer } from '@pc-mouse-control/protocol/scheduler';
import { makeAutoObservable, observableRef } from 'mobx';
import type { Device } from '../../platform/device';
import { AutoQuality } from './auto-quality';
import { GestureRecognizer } from './gesture-recognizer';
import { startMediaReceiver, type MediaReceiverDependencies } from './media-receiver';
import { RemoteKeyboard } from './remote-keyboard';
import { RemotePointer } from './remote-pointer';
import type { StreamSample, ViewStatistics } from './stream-statistics';
import { Viewport } from './viewport';

export type Approval = 'none' | 'pending' | 'approved' | 'denied' | 'timedOut';
export type ViewMode = 'touch' | 'cursor' | 'keyboard';
export type QualityChoice = VideoQuality | 'auto';
/** Why the last request or view ended, unless the user ended it on this phone. */
export type ViewEndReason = ViewStopReason | 'denied' | 'timeout' | 'busy' | 'connectionLost' | 'decoderFailed';

export interface RemoteViewDependencies extends MediaReceiverDependencies {
  getRandomBytes: GetRandomBytes;
  device: Device;
}

/** Viewing and controlling the PC: the request, its approval and the stream's settings. */
export class RemoteViewStore {
  approval: Approval = 'none';
  endReason: ViewEndReason | null = null;
  /** While pending: the seconds until the request times out. */
  remainingSeconds = 0;
  mode: ViewMode = 'touch';
  quality: QualityChoice = 'auto';
  /** The level that the PC was asked for. */
  activeQuality: VideoQuality = 'high';
  audioOn = false;
  isStatisticsVisible = false;
  stats: ViewStatistics | null = null;
  status: MessageOfType<'viewStatus'> | null = null;
  /** The modes whose gesture guide the user has seen since the app started. */
  readonly introducedModes = new Set<ViewMode>();

  readonly viewport = new Viewport();
  readonly keyboard: RemoteKeyboard;
  readonly pointer: RemotePointer;
  readonly gestures: GestureRecognizer;

  private requestId: string | undefined = undefined;
  private monitorId: string | null = null;
  private autoQuality = new AutoQuality();
  private stopMediaReceiver: (() => void) | null = null;
  private readonly countdownTimer: Timer;
  private readonly unsubscribers: (() => void)[];

  constructor(private readonly dependencies: RemoteViewDependencies) {
    const { clientSession, scheduler, device } = dependencies;
    const sendMessage = (message: Message): void => {
      if (this.isViewing) clientSession.send(message);
    };
    this.keyboard = new RemoteKeyboard(sendMessage);
    this.pointer = new RemotePointer({
      viewport: this.viewport,
      scheduler,
      sendMessage: (message) => (message.t === 'button' ? this.keyboard.sendButton(message) : sendMessage(message)),
      isTrackpad: () => this.mode === 'cursor',
    });
    this.gestures = new GestureRecognizer(this.pointer, scheduler);
    this.countdownTimer = new Timer(scheduler);
    this.unsubscribers = [
      clientSession.events.on('message', (message) => {
        if (this.requestId !== undefined) this.handleMessage(message);
      }),
      clientSession.events.on('linkClose', () => this.handleLinkClose()),
      device.events.on('foregroundChange', () => this.updateStream()),
    ];
    makeAutoObservable<this, 'dependencies' | 'unsubscribers' | 'requestId' | 'stopMediaReceiver'>(this, {
      dependencies: false,
      unsubscribers: false,
      requestId: false,
      stopMediaReceiver: false,
      stats: observableRef,
      status: observableRef,
    });
  }

  get isViewing(): boolean {
    return this.approval === 'approved';
  }

  /** Why there is no live picture, or `null`. */
  get problem(): 'starting' | 'restarting' | 'screenLocked' | null {
    const videoState = this.status?.videoState ?? 'streaming';
    if (videoState !== 'streaming') return videoState;
    return this.viewport.videoSize === null ? 'starting' : null;
  }

  requestControl(): void {
    const { clientSession, getRandomBytes } = this.dependencies;
    if (this.requestId !== undefined || clientSession.link === null) return;
    this.requestId = createRandomId(getRandomBytes);
    this.approval = 'pending';
    this.endReason = null;
    clientSession.send({ t: 'viewRequest', requestId: this.requestId });
    this.continueCountdown(VIEW_APPROVAL_TIMEOUT_MS / 1000);
  }

  /** Cancels a pending request, or closes the view. */
  stopView(endReason: ViewEndReason | null = null): void {
    const { requestId } = this;
    if (requestId === undefined) return;
    this.endView(endReason);
    this.dependencies.clientSession.send({ t: 'viewStop', requestId });
  }

  setMode(mode: ViewMode): void {
    this.gestures.cancelGesture();
    this.keyboard.reset();
    this.mode = mode;
    if (mode === 'cursor') this.pointer.sendPosition();
  }

  markModeIntroduced(): void {
    this.introducedModes.add(this.mode);
  }

  setQuality(quality: QualityChoice): void {
    this.quality = quality;
    this.autoQuality = new AutoQuality();
    this.sendConfig();
  }

  setAudioOn(audioOn: boolean): void {
    this.audioOn = audioOn;
    if (!audioOn) this.dependencies.audioPlayer.release();
    this.sendConfig();
  }

  selectMonitor(monitorId: string): void {
    this.monitorId = monitorId;
    this.viewport.resetZoom();
    this.sendConfig();
  }

  setStatisticsVisible(isVisible: boolean): void {
    this.isStatisticsVisible = isVisible;
  }

  dispose(): void {
    this.stopView();
    for (const unsubscribe of this.unsubscribers) unsubscribe();
  }

  private continueCountdown(remainingSeconds: number): void {
    this.remainingSeconds = remainingSeconds;
    if (remainingSeconds === 0) this.stopView('timeout');
    else this.countdownTimer.start(1000, () => this.continueCountdown(remainingSeconds - 1));
  }

  private handleMessage(message: Message): void {
    if ('requestId' in message && message.requestId !== undefined && message.requestId !== this.requestId) return;
    if (message.t === 'viewApproved' && this.approval === 'pending') this.beginView();
    else if (message.t === 'viewDenied') this.endView(message.reason ?? 'denied');
    else if (message.t === 'viewStop') this.endView(message.reason ?? 'stoppedOnPc');
    else if (message.t === 'viewStatus' && this.isViewing) this.status = message;
  }

  private handleLinkClose(): void {
    if (this.requestId !== undefined) this.endView('connectionLost');
  }

  private beginView(): void {
    this.countdownTimer.cancel();
    this.approval = 'approved';
    this.autoQuality = new AutoQuality();
    this.updateStream();
  }

  private endView(endReason: ViewEndReason | null): void {
    this.gestures.cancelGesture();
    this.countdownTimer.cancel();
    this.approval = endReason === 'denied' ? 'denied' : endReason === 'timeout' ? 'timedOut' : 'none';
    this.endReason = endReason;
    this.requestId = undefined;
    this.monitorId = null;
    this.stats = null;
    this.status = null;
    if (this.mode === 'keyboard') this.setMode('touch');
    this.viewport.resetZoom();
    this.viewport.setVideoSize(null);
    this.updateStream();
  }

  /** The stream runs while the view is approved and the app is in front. */
  private updateStream(): void {
    const shouldRun = this.isViewing && this.dependencies.device.isInForeground();
    if (!shouldRun) {
      this.gestures.cancelGesture();
      this.stopMediaReceiver?.();
      this.stopMediaReceiver = null;
    } else {
      this.stopMediaReceiver ??= startMediaReceiver(this.dependencies, {
        isAudioOn: () => this.audioOn,
        onKeyFrame: (videoSize) => this.viewport.setVideoSize(videoSize),
        onDecoderFailure: () => this.handleDecoderFailure(),
        onSample: (sample, statistics) => this.handleSample(sample, statistics),
      });
    }
    this.sendConfig();
  }

  /** The picture may be too large for this phone's decoder, so the next request uses the smallest one. */
  private handleDecoderFailure(): void {
    this.stopView('decoderFailed');
    this.setQuality('low');
  }

  private handleSample(sample: StreamSample, statistics: ViewStatistics): void {
    this.stats = statistics;
    if (this.quality !== 'auto') return;
    this.autoQuality.addSample(sample);
    if (this.autoQuality.level !== this.activeQuality) this.sendConfig();
  }

  private sendConfig(): void {
    this.activeQuality = this.quality === 'auto' ? this.autoQuality.level : this.quality;
    if (!this.isViewing) return;
    const { activeQuality: quality, audioOn, monitorId } = this;
    this.dependencies.clientSession.send({
      t: 'viewConfig',
      quality,
      audioOn,
      monitorId,
      isPaused: this.stopMediaReceiver === null,
    });
  }
}
