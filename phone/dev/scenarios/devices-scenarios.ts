import type { Scenario } from './scenario';
import type { ScenarioPhone } from './scenario-phone';

export const LONG_PC_NAME = 'The documentary department’s video editing workstation in the second-floor studio';
const DAY_MS = 24 * 60 * 60 * 1000;

async function addOtherPcs(phone: ScenarioPhone): Promise<void> {
  await phone.addPairedPc('Living room', { lastConnectedAt: phone.scheduler.getEpochMs() - 3 * DAY_MS });
  phone.announcePc(phone.createAnnouncement({ hostId: 'studio', name: 'Studio laptop', ip: '192.168.1.44' }));
}

export const devicesScenarios: Scenario[] = [
  { name: 'devices-searching', expectedTexts: ['Discovered on network', 'Looking for PCs…'] },
  {
    name: 'devices-none-found',
    run: (phone) => phone.silenceDiscovery(),
    expectedTexts: ['No PCs found. Open the PC app and check both devices are on the same network.', 'use Add by IP'],
  },
  {
    name: 'devices-no-wifi',
    run: async ({ platform }) => platform.networkMonitor.setState({ localHosts: [] }),
    expectedTexts: ['Not on Wi-Fi', 'Open Wi-Fi settings'],
  },
  {
    name: 'devices-permission-denied',
    platformOptions: { deniedPermissions: ['localNetwork'] },
    expectedTexts: ['Local network access is blocked', 'Allow access'],
  },
  {
    name: 'devices-discovered',
    run: async (phone) =>
      phone.announcePc(
        phone.createAnnouncement({ hostId: 'old', name: 'Garage', ip: '192.168.1.77', protocolVersion: 1 }),
      ),
    expectedTexts: ['Office-PC', '192.168.1.20', 'Not encrypted'],
  },
  {
    name: 'devices-discovered-service-off',
    platformOptions: { isServiceRunning: false },
    run: async (phone) => phone.announcePc(),
    expectedTexts: ['Office-PC', 'Accessibility service is off'],
  },
  {
    name: 'devices-connected',
    async run(phone) {
      await phone.connectPc();
      await addOtherPcs(phone);
    },
    expectedTexts: ['Connected', 'Move your mouse off the right side', 'Living room', 'Offline', 'Studio laptop'],
  },
  {
    name: 'devices-control-active',
    run: async (phone) => (await phone.connectPc()).send({ t: 'edgeEnter', x: 0, y: 0.5 }),
    expectedTexts: ['Control active', 'No other PCs'],
  },
  {
    name: 'devices-service-off',
    platformOptions: { isServiceRunning: false },
    run: async (phone) => void (await phone.connectPc()),
    expectedTexts: ['Accessibility service is off', 'Ready for transfers'],
  },
  {
    name: 'devices-disconnected',
    async run(phone) {
      await phone.connectPc();
      await addOtherPcs(phone);
      phone.stores.session.disconnect();
    },
    expectedTexts: ['Paired PCs', 'Online · Last connected', 'Not connected'],
  },
  {
    name: 'devices-connecting',
    async run(phone, user) {
      await phone.addPairedPc('Living room');
      await phone.silenceDiscovery();
      phone.connectionFault = 'noAnswerYet';
      await user.press(/^Living room/);
    },
    expectedTexts: ['Connecting', 'No PCs found'],
  },
  {
    name: 'devices-reconnecting',
    async run(phone) {
      const session = await phone.connectPc();
      phone.connectionFault = 'timeout';
      session.close();
    },
    expectedTexts: ['Reconnecting'],
  },
  {
    name: 'devices-failed',
    async run(phone) {
      await phone.failSession('timeout');
      await phone.silenceDiscovery();
    },
    expectedTexts: ['Connection failed', 'The PC didn’t answer', 'Try again'],
  },
  {
    name: 'devices-network-lost',
    async run(phone) {
      await phone.connectPc();
      phone.platform.networkMonitor.setState({ localHosts: [] });
    },
    expectedTexts: ['Not on the same network', 'Not on Wi-Fi'],
  },
  {
    name: 'devices-long-names',
    async run(phone) {
      await phone.connectPc();
      await phone.stores.devices.renamePc(phone.stores.session.pcId!, LONG_PC_NAME);
      await phone.addPairedPc('W'.repeat(100));
      phone.announcePc(phone.createAnnouncement({ hostId: 'long', name: LONG_PC_NAME, ip: '192.168.100.200' }));
    },
    expectedTexts: [LONG_PC_NAME, 'WWWW'],
  },
  {
    name: 'devices-250-pcs',
    run: async (phone) =>
      phone.announcePc(
        ...Array.from({ length: 249 }, (_, index) =>
          phone.createAnnouncement({ hostId: `lab-${index}`, name: `Lab PC ${index + 1}`, ip: `10.0.0.${index + 1}` }),
        ),
      ),
    expectedTexts: ['Lab PC 5'],
  },
  ...[
    { name: 'devices-menu', choices: [], expectedTexts: ['Rename', 'Forget'] },
    { name: 'devices-rename', choices: ['Rename'], expectedTexts: ['Rename PC'] },
    { name: 'devices-forget', choices: ['Forget'], expectedTexts: ['Forget Office-PC?'] },
  ].map(({ choices, ...scenario }): Scenario => ({
    ...scenario,
    async run(phone, user) {
      await phone.connectPc();
      for (const name of ['More options for Office-PC', ...choices]) await user.press(name);
    },
  })),
];
