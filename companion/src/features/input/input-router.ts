import type { ServerSession } from '@pc-mouse-control/protocol/connection/server-session';
import type { Point } from '@pc-mouse-control/protocol/geometry';
import { clampToScreens } from '@pc-mouse-control/protocol/input/cursor-position';
import type { Message, MessageOfType } from '@pc-mouse-control/protocol/messages/message';
import type { CaptureEndReason, InputCapture, LocalMotion } from '../../platform/input';
import type { ConnectedDevices } from '../devices/connected-devices';
import { getDistanceToZone, getEntryFraction, getReturnPosition } from '../layout/crossing-geometry';
import type { Zone } from '../layout/layout';
import type { NoticeReason } from '../notices/notice';
import type { NoticeLog } from '../notices/notice-log';
import { ControlPings } from './control-pings';
import { EdgeDetector, type EdgeDetectorDependencies } from './edge-detector';
import type { SharingState } from './sharing-state';

const NEAR_ZONE_DISTANCE_PX = 200;

export interface InputRouterDependencies extends EdgeDetectorDependencies {
  capture: InputCapture;
  connectedDevices: ConnectedDevices;
  sharingState: SharingState;
  notices: NoticeLog;
  isViewing(deviceId: string): boolean;
}

interface Target {
  session: ServerSession;
  pings: ControlPings;
  getName(): string;
  /** From a watchdog expiry until the device's next message. */
  isUnresponsive: boolean;
  /** The `edgeEnter` that asked an unavailable device for its reason. */
  probeCrossingId: number | null;
}

interface Crossing {
  crossingId: number;
  target: Target;
  zone: Zone;
  entryFraction: Point;
}

/** Gives this PC's mouse and keyboard to the device behind an edge, and takes them back. */
export class InputRouter {
  private crossing: Crossing | null = null;
  private nextCrossingId = 1;
  private readonly targetsByDeviceId = new Map<string, Target>();
  private readonly edgeDetector: EdgeDetector;

  constructor(private readonly dependencies: InputRouterDependencies) {
    const { capture, sharingState } = dependencies;
    this.edgeDetector = new EdgeDetector(dependencies);
    capture.events.on('localMotion', (motion) => this.handleLocalMotion(motion));
    capture.events.on('input', (message) => this.crossing?.target.session.send(message));
    capture.events.on('captureEnd', (reason) => this.handleCaptureEnd(reason));
    sharingState.events.on('pauseChange', () => this.recallPointer());
  }

  attachSession(session: ServerSession, getName: () => string): void {
    const pings = new ControlPings(session, this.dependencies.scheduler);
    const target: Target = { session, pings, getName, isUnresponsive: false, probeCrossingId: null };
    this.targetsByDeviceId.set(session.deviceId, target);
    session.events.on('message', (message) => this.handleMessage(target, message));
    session.events.on('close', () => {
      this.targetsByDeviceId.delete(session.deviceId);
      if (this.crossing?.target !== target) return;
      this.returnPointer(this.crossing, {});
      this.reportRefusal(target, 'disconnected');
    });
  }

  /** Takes the pointer back from the device that has it, if any. */
  recallPointer(): void {
    const { crossing } = this;
    if (crossing === null) return;
    this.returnPointer(crossing, {});
    crossing.target.session.send({ t: 'edgeLeave', crossingId: crossing.crossingId });
  }

  /** Call when `isViewing` may have changed. */
  checkViewing(): void {
    if (this.crossing !== null && this.dependencies.isViewing(this.crossing.zone.deviceId)) this.recallPointer();
  }

  private handleLocalMotion(motion: LocalMotion): void {
    const { connectedDevices, sharingState } = this.dependencies;
    if (sharingState.isPaused || sharingState.pointerOwner.kind !== 'local') return;
    for (const zone of connectedDevices.zones) {
      if (getDistanceToZone(zone, motion.position) > NEAR_ZONE_DISTANCE_PX) continue;
      this.targetsByDeviceId.get(zone.deviceId)?.pings.recordNearbyMotion();
    }
    const zone = this.edgeDetector.detectCrossing(connectedDevices.zones, motion);
    const target = zone && this.targetsByDeviceId.get(zone.deviceId);
    if (zone && target) this.attemptCrossing(target, zone, getEntryFraction(zone, motion.position));
  }

  private attemptCrossing(target: Target, zone: Zone, entryFraction: Point): void {
    const { capture, connectedDevices, sharingState, isViewing } = this.dependencies;
    if (isViewing(zone.deviceId)) return this.reportRefusal(target, 'viewing');
    if (target.isUnresponsive) return this.reportRefusal(target, 'watchdog');

    const crossingId = this.nextCrossingId++;
    const entry: Message = { t: 'edgeEnter', ...entryFraction, crossingId };
    if (connectedDevices.getDevice(zone.deviceId)?.info?.isControlAvailable !== true) {
      // The pointer stays here. The device answers with its reason, and shows its own user what to do.
      target.probeCrossingId = crossingId;
      target.session.send(entry);
      target.session.send({ t: 'edgeLeave', crossingId });
      return this.edgeDetector.startCooldown();
    }

    this.crossing = { crossingId, target, zone, entryFraction };
    target.pings.setHasPointer(true);
    sharingState.setPointerOwner({ kind: 'device', deviceId: zone.deviceId });
    capture.startCapture();
    if (this.crossing !== null) target.session.send(entry);
  }

  private handleMessage(target: Target, message: Message): void {
    target.isUnresponsive = false;
    if (this.crossing?.target === target) {
      this.dependencies.capture.extendWatchdog();
      if (message.t === 'edgeLeave' || message.t === 'controlUnavailable') this.handleExit(this.crossing, message);
    } else if (message.t === 'controlUnavailable' && target.probeCrossingId !== null) {
      target.probeCrossingId = null;
      this.dependencies.notices.addNotice(message.reason ?? 'controlUnavailable', target.getName());
    }
  }

  private handleExit(crossing: Crossing, message: MessageOfType<'edgeLeave' | 'controlUnavailable'>): void {
    if (message.crossingId !== undefined && message.crossingId !== crossing.crossingId) return;
    if (message.t === 'edgeLeave') return this.returnPointer(crossing, message);
    this.returnPointer(crossing, {});
    this.reportRefusal(crossing.target, message.reason ?? 'controlUnavailable');
  }

  private handleCaptureEnd(reason: CaptureEndReason): void {
    const { crossing } = this;
    if (crossing === null) return;
    this.endCrossing(crossing);
    crossing.target.session.send({ t: 'edgeLeave', crossingId: crossing.crossingId });
    crossing.target.isUnresponsive = reason === 'watchdog';
    if (reason === 'escapeChord') this.edgeDetector.startCooldown();
    else this.reportRefusal(crossing.target, reason);
  }

  private returnPointer(crossing: Crossing, exitFraction: Partial<Point>): void {
    const { capture, connectedDevices, desktop } = this.dependencies;
    // The layout can change during a crossing; a device that has disconnected has no zone.
    const zone = connectedDevices.zones.find(({ deviceId }) => deviceId === crossing.zone.deviceId) ?? crossing.zone;
    const position = getReturnPosition(zone, crossing.entryFraction, exitFraction);
    const screens = desktop.getMonitors().map(({ bounds }) => bounds);
    capture.stopCapture(clampToScreens(position, screens));
    this.endCrossing(crossing);
  }

  private endCrossing({ target }: Crossing): void {
    this.crossing = null;
    target.pings.setHasPointer(false);
    this.dependencies.sharingState.setPointerOwner({ kind: 'local' });
  }

  private reportRefusal(target: Target, reason: NoticeReason): void {
    this.edgeDetector.startCooldown();
    this.dependencies.notices.addNotice(reason, target.getName());
  }
}
