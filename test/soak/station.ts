import { createNodeFileSystem } from '@pc-mouse-control/node-adapters/node-file-system';
import { nodeScheduler } from '@pc-mouse-control/node-adapters/scheduler';
import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { startCompanionProcess, type CompanionProcess } from '../support/companion-process';
import { startHeadlessPhone, type HeadlessPhone } from '../support/headless-phone';
import { H264Decoder } from '../support/media-decoder';
import { startXvfb, type XvfbDisplay } from '../support/xvfb';
import { FaultProxy } from './fault-proxy';

export const SCREEN_SIZE = { width: 640, height: 480 };
/** Generous, because a soak shares the machine, and reconnection backs off for up to 16 s. */
export const STEP_TIMEOUT_MS = 60_000;

function createTrackingScheduler(pendingTimers: Set<object>): Scheduler {
  return {
    ...nodeScheduler,
    scheduleTimeout(delayMs, callback) {
      const cancelTimer = (): void => {
        pendingTimers.delete(cancelTimer);
        cancelNodeTimer();
      };
      const cancelNodeTimer = nodeScheduler.scheduleTimeout(delayMs, () => {
        pendingTimers.delete(cancelTimer);
        callback();
      });
      pendingTimers.add(cancelTimer);
      return cancelTimer;
    },
  };
}

/** The real companion on its own display, and the real phone stores on real files, joined by a `FaultProxy`. */
export class Station {
  directory!: string;
  display!: XvfbDisplay;
  companion!: CompanionProcess;
  proxy!: FaultProxy;
  phone!: HeadlessPhone;
  readonly phoneTimers = new Set<object>();
  readonly decoder = new H264Decoder();
  readonly fileSystem = createNodeFileSystem(() => this.phoneReceiveDirectory);

  get phoneReceiveDirectory(): string {
    return path.join(this.directory, 'phone');
  }

  async start(environment?: NodeJS.ProcessEnv): Promise<void> {
    this.directory = await mkdtemp(path.join(os.tmpdir(), 'soak-'));
    await mkdir(this.phoneReceiveDirectory);
    this.display = await startXvfb(SCREEN_SIZE);
    this.companion = await startCompanionProcess({ display: this.display.name, environment });
    this.proxy = new FaultProxy(this.companion.address);
    const scheduler = createTrackingScheduler(this.phoneTimers);
    this.phone = await startHeadlessPhone({ scheduler, overrides: { fileSystem: this.fileSystem } });
    await this.phone.pairAndConnect({
      address: await this.proxy.listen(),
      code: await this.companion.waitForPairingCode(),
    });
  }

  /** Empties what the fakes and the window client have recorded, which would count as growth. */
  clearRecordings(): void {
    const { accessibility, inputConnection, videoDecoder, device } = this.phone.platform;
    const { strokes, touches } = accessibility;
    for (const list of [strokes, touches, inputConnection.sentKeys, videoDecoder.frames, device.toasts])
      list.length = 0;
    this.companion.window.events.events = {};
  }

  /** Also after a failed start. */
  async stop(): Promise<void> {
    this.proxy?.close();
    for (const part of [this.phone, this.companion, this.display]) await part?.stop();
    if (this.directory) await rm(this.directory, { recursive: true });
  }
}
