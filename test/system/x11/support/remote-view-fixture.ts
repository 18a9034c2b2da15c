import type { Size } from '@pc-mouse-control/protocol/geometry';
import { startCompanionProcess, type CompanionProcess } from '../../../support/companion-process';
import { startHeadlessPhone, type HeadlessPhone } from '../../../support/headless-phone';
import { clickPromptButton } from './prompt-buttons';
import { RemoteViewer } from '../../../support/remote-viewer';
import { startXvfb, type XvfbDisplay } from '../../../support/xvfb';

/** The real companion on a new display, with the real phone stores connected to it. */
export class RemoteViewFixture {
  display!: XvfbDisplay;
  companion!: CompanionProcess;
  phone!: HeadlessPhone;
  viewer!: RemoteViewer;

  async start(size: Size, environment?: NodeJS.ProcessEnv): Promise<void> {
    this.display = await startXvfb(size);
    this.companion = await startCompanionProcess({ display: this.display.name, environment });
    this.phone = await startHeadlessPhone();
    await this.phone.pairAndConnect({
      address: this.companion.address,
      code: await this.companion.waitForPairingCode(),
    });
    this.viewer = new RemoteViewer(this.phone, () => clickPromptButton(this.display, 'allow'));
  }

  /** Also after a failed start. */
  async stop(): Promise<void> {
    for (const part of [this.phone, this.companion, this.display]) await part?.stop();
  }
}
