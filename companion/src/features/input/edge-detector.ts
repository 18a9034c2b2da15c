import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';
import type { Desktop } from '../../platform/desktop';
import type { LocalMotion } from '../../platform/input';
import { getDistanceToCorner, getDistanceToZone, getOutwardDelta } from '../layout/crossing-geometry';
import type { Zone } from '../layout/layout';
import type { Settings } from '../settings/settings';

const CORNER_SIZE_PX = 8;
export const COOLDOWN_MS = 2_000;
/** Moving this far from every zone ends a cooldown early. */
const COOLDOWN_RESET_DISTANCE_PX = 16;
/** Limits desktop queries while a game keeps the pointer against an edge. */
export const FULL_SCREEN_RECHECK_MS = 250;

export interface EdgeDetectorDependencies {
  desktop: Desktop;
  scheduler: Scheduler;
  getSettings(): Settings;
}

/** Decides when a local move is a deliberate push into a zone. */
export class EdgeDetector {
  private pushedZone: Zone | null = null;
  private pushDistancePx = 0;
  private cooldownEndsAtMs: number | null = null;

  constructor(private readonly dependencies: EdgeDetectorDependencies) {}

  /** Keeps the rest of a push that was refused from crossing again. */
  startCooldown(durationMs = COOLDOWN_MS): void {
    this.cooldownEndsAtMs = this.dependencies.scheduler.getMonotonicMs() + durationMs;
  }

  /** Returns the zone that `motion` crosses into, if any. */
  detectCrossing(zones: readonly Zone[], motion: LocalMotion): Zone | null {
    if (this.isCoolingDown(zones, motion)) return null;
    const { position, delta, isButtonHeld } = motion;
    const touchedZones = isButtonHeld ? [] : zones.filter((zone) => getDistanceToZone(zone, position) === 0);
    const zone = touchedZones.find((candidate) => getOutwardDelta(candidate, delta) > 0);
    if (zone === undefined) {
      if (touchedZones.length === 0) this.pushedZone = null;
      return null;
    }

    // The move that arrives at the edge does not count: most of it was on the screen.
    this.pushDistancePx = zone === this.pushedZone ? this.pushDistancePx + getOutwardDelta(zone, delta) : 0;
    this.pushedZone = zone;
    if (this.isGuarded(zone, motion)) return null;
    this.pushedZone = null;
    return zone;
  }

  private isCoolingDown(zones: readonly Zone[], { position }: LocalMotion): boolean {
    if (this.cooldownEndsAtMs === null) return false;
    const isAtZone = zones.some((zone) => getDistanceToZone(zone, position) < COOLDOWN_RESET_DISTANCE_PX);
    if (isAtZone && this.dependencies.scheduler.getMonotonicMs() < this.cooldownEndsAtMs) return true;
    this.cooldownEndsAtMs = null;
    return false;
  }

  private isGuarded(zone: Zone, { position }: LocalMotion): boolean {
    const { desktop, getSettings } = this.dependencies;
    const { pushThroughPx, isCornerGuardEnabled, isFullScreenGuardEnabled } = getSettings();
    if (this.pushDistancePx < pushThroughPx) return true;
    const monitor = desktop.getMonitors().find(({ id }) => id === zone.monitorId);
    if (monitor === undefined) return true;
    if (isCornerGuardEnabled && getDistanceToCorner(zone, monitor.bounds, position) < CORNER_SIZE_PX) return true;
    if (!isFullScreenGuardEnabled || !desktop.isFullScreenAppInFront()) return false;
    this.startCooldown(FULL_SCREEN_RECHECK_MS);
    return true;
  }
}
