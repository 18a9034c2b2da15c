import type { Scenario } from './scenario';

export const setupScenarios: Scenario[] = [
  {
    name: 'setup-service-off',
    platformOptions: { isServiceRunning: false },
    run: (_phone, user) => user.press('Set up'),
    expectedTexts: ['not used to collect personal data or for advertising', 'Open Android settings', 'Not now'],
  },
  {
    name: 'setup-restricted',
    platformOptions: { isServiceRunning: false },
    async run({ platform }, user) {
      await user.press('Set up');
      await user.press('Open Android settings');
      platform.device.setForeground(false);
      platform.device.setForeground(true);
    },
    expectedTexts: ['The service is still off', 'Allow restricted settings'],
  },
  {
    name: 'setup-service-on',
    platformOptions: { isServiceRunning: false, deniedPermissions: ['notifications', 'batteryExemption'] },
    async run(phone, user) {
      await phone.connectPc();
      await user.press('Set up');
      phone.platform.accessibility.setRunning(true);
      await user.press('Allow notifications');
    },
    expectedTexts: ['The service is on', 'Allowed', 'battery saving'],
  },
];
