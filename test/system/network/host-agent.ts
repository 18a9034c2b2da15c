/** Runs inside a network namespace, as its phone or as its companion's window, and answers calls over IPC. */
import { createDatagramNetwork } from '@pc-mouse-control/node-adapters/datagram-network';
import { ALL_INTERFACES_HOST } from '@pc-mouse-control/node-adapters/local-interfaces';
import { DEFAULT_DISCOVERY_PORT } from '@pc-mouse-control/protocol/limits';
import type { WindowCommand } from '../../../companion/src/window/window-api';
import { startHeadlessPhone, type HeadlessPhone, type PairingOptions } from '../../support/headless-phone';
import { dropFiles } from '../../support/transfer/drop-files';
import { WindowClient } from '../../support/window-client';

let phone: HeadlessPhone;
let window: WindowClient;

const methods = {
  async startPhone() {
    phone = await startHeadlessPhone({
      overrides: {
        datagramNetwork: createDatagramNetwork(ALL_INTERFACES_HOST),
        discoveryPorts: { listenPort: DEFAULT_DISCOVERY_PORT, probePort: DEFAULT_DISCOVERY_PORT },
      },
    });
    await phone.stores.settings.updateSettings({ onboardingDone: true });
    phone.platform.textField.focus();
  },
  pairPhone: (options: PairingOptions) => phone.pairAndConnect(options),
  checkPhoneAgain: () => phone.stores.diagnostics.checkAgain(),
  disconnectPhone: () => phone.stores.session.disconnect(),
  connectPhone: () => phone.stores.session.connect(phone.stores.devices.pairedPcs[0]!.id),
  getPhoneStatus() {
    const { session, discovery, diagnostics, devices } = phone.stores;
    return {
      state: session.state,
      savedHosts: devices.pairedPcs.map((pc) => pc.lastIp),
      discoveredHosts: discovery.pcs.map((pc) => pc.ip),
      failedProblem: diagnostics.problem,
      problems: diagnostics.steps.flatMap((step) => step.problem ?? []),
    };
  },
  sendPhoneFile: () => phone.stores.transfers.pickAndSendFiles(),
  sharePhoneText: (text: string) => phone.platform.shareInbox.shareItem({ kind: 'text', text }),
  requestView: () => phone.stores.remoteView.requestControl(),
  getPhoneActivity() {
    const { list } = phone.stores.transfers;
    return {
      typedText: phone.platform.textField.text,
      transferStates: list.earlierIds.map((id) => list.getRow(id)?.state),
      hasVideo: phone.platform.videoDecoder.frames.length > 0,
    };
  },
  dropFile: (filePath: string) => dropFiles(window, [filePath]),
  openWindow: (url: string) => void (window = new WindowClient(url)),
  getWindowState: () => window.getState(),
  sendWindowCommand: (command: WindowCommand) => window.sendCommand(command),
};

export type AgentMethods = typeof methods;

process.on('message', async ({ name, argument }: { name: keyof AgentMethods; argument: never }) => {
  try {
    process.send!({ result: await methods[name](argument) });
  } catch (error) {
    process.send!({ errorMessage: String(error) });
  }
});
process.on('disconnect', () => process.exit());
