import type { ServerSession } from '@pc-mouse-control/protocol/connection/server-session';
import { VIEW_APPROVAL_TIMEOUT_MS } from '@pc-mouse-control/protocol/limits';
import type { Message } from '@pc-mouse-control/protocol/messages/message';
import type { ViewDeniedReason, ViewStopReason } from '@pc-mouse-control/protocol/messages/remote-view';
import { Timer } from '@pc-mouse-control/protocol/scheduler';
import { createNanoEvents } from 'nanoevents';
import { randomUUID } from 'node:crypto';
import type { Prompts } from '../../platform/shell';
import { PromptLimiter } from './prompt-limiter';
import { ScreenShare, type ScreenShareDependencies } from './screen-share';

export interface RemoteViewDependencies extends ScreenShareDependencies {
  prompts: Prompts;
}

export interface RemoteViewState {
  pendingApproval: { approvalId: string; deviceId: string; deviceName: string; expiresAtEpochMs: number } | null;
  activeShare: { deviceId: string; deviceName: string; startedAtEpochMs: number } | null;
}

interface ViewRequest {
  session: ServerSession;
  deviceName: string;
  requestId: string | undefined;
}

interface PendingApproval extends ViewRequest {
  approvalId: string;
  expiresAtEpochMs: number;
  promptController: AbortController;
}

interface ActiveShare extends ViewRequest {
  startedAtEpochMs: number;
  share: ScreenShare;
  hideIndicator(): void;
}

/** Decides who may view and control this PC: one device at a time, after its user approves that request. */
export class RemoteViewService {
  readonly events = createNanoEvents<{ change(): void }>();
  private pendingApproval: PendingApproval | null = null;
  private activeShare: ActiveShare | null = null;
  private isClosed = false;
  private readonly approvalTimer: Timer;
  private readonly promptLimiter: PromptLimiter;

  constructor(private readonly dependencies: RemoteViewDependencies) {
    this.approvalTimer = new Timer(dependencies.scheduler);
    this.promptLimiter = new PromptLimiter(dependencies.scheduler);
  }

  /** Serves `session` until it closes. `getDeviceName` returns the name that prompts show. */
  attachSession(session: ServerSession, getDeviceName: () => string): void {
    session.events.on('message', (message) => this.handleMessage(session, getDeviceName, message));
    session.events.on('close', () => this.withdrawRequest(session, undefined));
  }

  isViewing(deviceId: string): boolean {
    return this.activeShare?.session.deviceId === deviceId;
  }

  getState(): RemoteViewState {
    const { pendingApproval, activeShare } = this;
    return {
      pendingApproval: pendingApproval && {
        approvalId: pendingApproval.approvalId,
        deviceId: pendingApproval.session.deviceId,
        deviceName: pendingApproval.deviceName,
        expiresAtEpochMs: pendingApproval.expiresAtEpochMs,
      },
      activeShare: activeShare && {
        deviceId: activeShare.session.deviceId,
        deviceName: activeShare.deviceName,
        startedAtEpochMs: activeShare.startedAtEpochMs,
      },
    };
  }

  /** Ignored unless `approvalId` is still pending, so that a late answer starts nothing. */
  answerApproval(approvalId: string, isApproved: boolean): void {
    const request = this.pendingApproval;
    if (request?.approvalId !== approvalId) return;
    this.clearPendingApproval();
    if (isApproved) this.startShare(request);
    else this.denyRequest(request, 'denied');
    this.events.emit('change');
  }

  stopSharing(): void {
    this.endShare('stoppedOnPc');
  }

  close(): void {
    this.isClosed = true;
    if (this.pendingApproval !== null) this.answerApproval(this.pendingApproval.approvalId, false);
    this.stopSharing();
  }

  private handleMessage(session: ServerSession, getDeviceName: () => string, message: Message): void {
    if (message.t === 'viewRequest') {
      this.handleRequest({ session, deviceName: getDeviceName(), requestId: message.requestId });
    } else if (message.t === 'viewStop') {
      this.withdrawRequest(session, message.requestId);
    } else if (this.activeShare?.session === session) {
      this.activeShare.share.handleMessage(message);
    }
  }

  private handleRequest(request: ViewRequest): void {
    if (this.pendingApproval?.session === request.session) {
      // The open prompt and its deadline now stand for the newer request.
      this.pendingApproval.requestId = request.requestId;
      return;
    }
    if (this.activeShare?.session === request.session) this.endShare(null);
    const isBusy = this.isClosed || this.pendingApproval !== null || this.activeShare !== null;
    if (isBusy || !this.promptLimiter.admitPrompt(request.session.deviceId)) this.denyRequest(request, 'busy');
    else this.showPrompt(request);
  }

  private showPrompt(request: ViewRequest): void {
    const { prompts, scheduler } = this.dependencies;
    const approval: PendingApproval = {
      ...request,
      approvalId: randomUUID(),
      expiresAtEpochMs: scheduler.getEpochMs() + VIEW_APPROVAL_TIMEOUT_MS,
      promptController: new AbortController(),
    };
    this.pendingApproval = approval;
    this.approvalTimer.start(VIEW_APPROVAL_TIMEOUT_MS, () => {
      this.clearPendingApproval();
      this.denyRequest(approval, 'timeout');
      this.events.emit('change');
    });
    prompts.requestViewApproval(request.deviceName, VIEW_APPROVAL_TIMEOUT_MS, approval.promptController.signal).then(
      (isApproved) => this.answerApproval(approval.approvalId, isApproved),
      () => this.answerApproval(approval.approvalId, false),
    );
    this.events.emit('change');
  }

  /** Without `requestId`, withdraws whichever request `session` has. */
  private withdrawRequest(session: ServerSession, requestId: string | undefined): void {
    const isWithdrawn = (request: ViewRequest | null): boolean =>
      request?.session === session && (requestId === undefined || requestId === request.requestId);
    if (isWithdrawn(this.activeShare)) {
      this.endShare(null);
    } else if (isWithdrawn(this.pendingApproval)) {
      this.clearPendingApproval();
      this.events.emit('change');
    }
  }

  private clearPendingApproval(): void {
    const approval = this.pendingApproval;
    this.pendingApproval = null;
    this.approvalTimer.cancel();
    approval?.promptController.abort();
  }

  private denyRequest({ session, requestId }: ViewRequest, reason: ViewDeniedReason): void {
    session.send({ t: 'viewDenied', requestId, reason });
  }

  private startShare({ session, deviceName, requestId }: ViewRequest): void {
    const { prompts, scheduler } = this.dependencies;
    this.promptLimiter.resetDevice(session.deviceId);
    const hideIndicator = prompts.showSharingIndicator(deviceName, () => this.stopSharing());
    const share = new ScreenShare(session, this.dependencies, () => {
      prompts.showNotice(`Stopped sharing with ${deviceName}: this screen could not be captured`);
      this.endShare('captureFailed');
    });
    this.activeShare = {
      session,
      deviceName,
      requestId,
      share,
      hideIndicator,
      startedAtEpochMs: scheduler.getEpochMs(),
    };
    session.send({ t: 'viewApproved', requestId });
    // A send to a peer that has stopped reading closes the session, and with it the share.
    if (session.channel.isOpen) share.start();
  }

  /** `reason` is `null` when the device itself ended the share. */
  private endShare(reason: ViewStopReason | null): void {
    if (this.activeShare === null) return;
    const { session, requestId, share, hideIndicator } = this.activeShare;
    this.activeShare = null;
    share.close();
    hideIndicator();
    if (reason !== null) session.send({ t: 'viewStop', requestId, reason });
    this.events.emit('change');
  }
}
