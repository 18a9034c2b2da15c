import type { ProtocolVersion } from '@pc-mouse-control/protocol/connection/peer-link';
import { FakeScheduler } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import { screen } from '@testing-library/react-native';
import { FakeUiPlatform } from '../../phone/dev/fakes/fake-ui-platform';
import { componentUser, renderApp } from '../../phone/dev/scenarios/render-scenario';
import type { FakePc, WireMessage } from '../fake-pc/fake-pc';
import { startFakePc } from '../fake-pc/start-fake-pc';
import { findFreeUdpPort } from '../support/free-port';
import { startHeadlessPhone, type HeadlessPhone, type HeadlessPhoneOptions } from '../support/headless-phone';

export const PROTOCOL_VERSIONS: ProtocolVersion[] = [2, 1];

const FIND_TIMEOUT_MS = 20_000;
/** Shorter than every timeout of a connected session. */
const TIME_STEP_MS = 500;

const reactEnvironment = globalThis as { IS_REACT_ACT_ENVIRONMENT?: boolean };
const runningHarnesses: AcceptanceHarness[] = [];

afterEach(async () => {
  for (const harness of runningHarnesses.splice(0)) await harness.stop();
  reactEnvironment.IS_REACT_ACT_ENVIRONMENT = true;
});

export async function waitForText(text: string | RegExp): Promise<void> {
  await screen.findAllByText(text, {}, { timeout: FIND_TIMEOUT_MS });
}

/** The real app, stores and SQLite, with real loopback sockets to a fake PC. Both ends share one fake clock. */
export class AcceptanceHarness {
  readonly user = componentUser;
  readonly uiPlatform = new FakeUiPlatform();

  constructor(
    readonly scheduler: FakeScheduler,
    readonly phone: HeadlessPhone,
    readonly pc: FakePc,
  ) {}

  /** Leaves onboarding for Devices. For version 1, also turns on the setting that it requires. */
  async finishOnboarding(): Promise<void> {
    await this.user.press('Continue');
    if (this.pc.protocolVersion === 2) return;
    await this.user.press(/^Settings/);
    await this.user.press(/^Allow one unencrypted pairing/);
    await this.user.press(/^Devices/);
  }

  async openPairScreen(): Promise<void> {
    await this.finishOnboarding();
    await this.user.press(new RegExp(`^${this.pc.name}`));
  }

  async submitCode(code: string): Promise<void> {
    await this.user.fill('Pairing code', code);
    await this.user.press('Submit');
  }

  /** Resolves when the phone has received all of `messages`. */
  async sendFromPc(...messages: WireMessage[]): Promise<void> {
    for (const message of messages) this.pc.send(message);
    await this.pc.pingPhone();
  }

  /** While connected, exchanges a ping after each step, so that the clock does not outrun the sockets. */
  async advanceTime(durationMs: number): Promise<void> {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
      await this.scheduler.advanceTimeAsync(Math.min(remainingMs, TIME_STEP_MS));
      if (this.pc.isConnected) await this.pc.pingPhone();
    }
  }

  async restartApp(): Promise<void> {
    screen.unmount();
    await this.phone.restart();
    await this.renderApp();
  }

  renderApp(): Promise<void> {
    return renderApp({ stores: this.phone.stores, uiPlatform: this.uiPlatform });
  }

  async stop(): Promise<void> {
    await this.phone.stop();
    await this.pc.stop();
  }
}

/** A fresh install on its onboarding screen. It is stopped after the test. */
export async function launchApp(
  protocolVersion: ProtocolVersion,
  options: HeadlessPhoneOptions = {},
): Promise<AcceptanceHarness> {
  const scheduler = new FakeScheduler();
  const discoveryPort = await findFreeUdpPort();
  const pc = await startFakePc(protocolVersion, { scheduler, discoveryPort });
  const harness = new AcceptanceHarness(
    scheduler,
    await startHeadlessPhone({ ...options, scheduler, discoveryPort }),
    pc,
  );
  runningHarnesses.push(harness);
  // Sockets update the stores at any time, outside every `act` scope.
  reactEnvironment.IS_REACT_ACT_ENVIRONMENT = false;
  await harness.renderApp();
  return harness;
}

/** Pairs through the screens, and ends on Devices. */
export async function launchConnectedApp(
  protocolVersion: ProtocolVersion,
  options: HeadlessPhoneOptions = {},
): Promise<AcceptanceHarness> {
  const harness = await launchApp(protocolVersion, options);
  await harness.openPairScreen();
  await harness.submitCode(harness.pc.issueCode());
  await harness.phone.waitUntilConnected();
  if (options.isServiceRunning === false) await harness.user.press('Not now');
  await waitForText('Connected');
  return harness;
}
