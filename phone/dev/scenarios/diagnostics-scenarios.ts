import type { Scenario } from './scenario';
import type { ScenarioPhone } from './scenario-phone';

function createScenario(name: string, expectedText: string, arrange: (phone: ScenarioPhone) => unknown): Scenario {
  return {
    name: `diagnostics-${name}`,
    async run(phone, user) {
      await arrange(phone);
      await user.press('Settings');
      await user.press('Diagnostics');
    },
    expectedTexts: ['Connection steps', expectedText],
  };
}

export const diagnosticsScenarios: Scenario[] = [
  createScenario('connected', 'Round trip to the PC', (phone) => phone.connectPc()),
  createScenario('checking', 'Checking', () => undefined),
  createScenario('no-network', 'Not on the same network', ({ platform }) =>
    platform.networkMonitor.setState({ localHosts: [] }),
  ),
  createScenario('permission-denied', 'Local network access is blocked', (phone) =>
    phone.failSession('permissionDenied'),
  ),
  createScenario('discovery-blocked', 'No PC answers the search', (phone) => phone.silenceDiscovery()),
  createScenario('discovery-limited', 'Limited', async (phone) => {
    await phone.connectPc();
    await phone.silenceDiscovery();
  }),
  createScenario('firewall', 'Private instead of Public', (phone) => phone.failSession('timeout')),
  createScenario('vpn', 'A VPN may be in the way', async (phone) => {
    phone.platform.networkMonitor.setState({ isVpnActive: true });
    await phone.failSession('timeout');
    await phone.silenceDiscovery();
  }),
  createScenario('companion-not-running', 'The PC app isn’t running', async (phone) => {
    await phone.failSession('connectionRefused');
    await phone.silenceDiscovery();
  }),
  createScenario('unexpected-peer', 'wasn’t understood', (phone) => phone.failSession('protocolError')),
  createScenario('device-removed', 'The PC removed this device', (phone) => phone.failSession('deviceRemoved')),
  createScenario('key-missing', 'The pairing key is missing', async (phone) => {
    await phone.addPairedPc('Living room');
    phone.platform.secretStore.secretsByKey.clear();
    phone.stores.session.connect('Living room');
  }),
  createScenario('service-off', 'Accessibility service is off', async (phone) => {
    await phone.connectPc();
    phone.platform.accessibility.setRunning(false);
  }),
];
