import { LONG_PC_NAME } from './devices-scenarios';
import type { Scenario } from './scenario';

function createRun(...names: (string | RegExp)[]): Scenario['run'] {
  return async (_phone, user) => {
    for (const name of ['Settings', ...names]) await user.press(name);
  };
}

export const settingsScenarios: Scenario[] = [
  {
    name: 'settings',
    run: createRun(),
    expectedTexts: ['Default edge', 'Downloads', 'No PC connected', 'Delete all data'],
  },
  {
    name: 'settings-connected',
    platformOptions: { deniedPermissions: ['batteryExemption'] },
    async run(phone, user) {
      (await phone.connectPc()).send({
        t: 'layout',
        edge: 'right',
        peers: [
          { hostId: 'laptop', name: 'Studio laptop', kind: 'pc', position: 'left' },
          { hostId: 'tablet', name: LONG_PC_NAME, kind: 'android', position: 'bottom' },
        ],
      });
      for (const name of ['Settings', /^Receive folder/, /^Keep screen awake/, 'Large']) await user.press(name);
    },
    expectedTexts: ['Studio laptop', 'PC · Left edge', 'From PC'],
  },
  {
    name: 'settings-receive-folder-unavailable',
    async run({ platform, stores }, user) {
      platform.fileSystem.unavailableDirectoryUris.add('fake://Removed card');
      await stores.settings.updateSettings({ receiveDirectoryUri: 'fake://Removed card' });
      platform.device.setForeground(true);
      await user.press('Settings');
    },
    expectedTexts: ['No longer available'],
  },
  {
    name: 'settings-save-failed',
    async run({ platform }, user) {
      platform.database.failure = new Error('database or disk is full');
      await user.press('Settings');
      await user.press('Small');
    },
    expectedTexts: ['Could not save that change'],
  },
  { name: 'settings-delete-all', run: createRun('Delete all data'), expectedTexts: ['Delete all data?'] },
  { name: 'settings-privacy', run: createRun(/^Privacy statement/), expectedTexts: ['collects no data'] },
  { name: 'settings-licenses', run: createRun('Open-source licences'), expectedTexts: ['@noble/curves'] },
  {
    name: 'settings-license-text',
    run: createRun('Open-source licences', /^@noble\/curves/),
    expectedTexts: ['Permission is hereby granted'],
  },
];
