import type { Scenario, ScenarioUser } from './scenario';
import type { ScenarioPhone } from './scenario-phone';

async function openSetupScreen(phone: ScenarioPhone, user: ScenarioUser): Promise<void> {
  await user.press('Set up');
  await phone.connectPc();
}

export const setupScenarios: Scenario[] = [
  {
    name: 'setup-service-off',
    platformOptions: { isServiceRunning: false },
    run: openSetupScreen,
    expectedTexts: ['not used to collect personal data or for advertising', 'Open Android settings', 'Not now'],
  },
  {
    name: 'setup-restricted',
    platformOptions: { isServiceRunning: false },
    async run(phone, user) {
      await openSetupScreen(phone, user);
      await user.press('Open Android settings');
      phone.platform.device.setForeground(false);
      phone.platform.device.setForeground(true);
    },
    expectedTexts: ['The service is still off', 'Allow restricted settings'],
  },
  {
    name: 'setup-service-on',
    platformOptions: { isServiceRunning: false, deniedPermissions: ['notifications', 'batteryExemption'] },
    async run(phone, user) {
      await openSetupScreen(phone, user);
      phone.platform.accessibility.setRunning(true);
      await user.press('Allow notifications');
    },
    expectedTexts: ['The service is on', 'Allowed', 'battery saving'],
  },
];
