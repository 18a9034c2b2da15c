import { flushMicrotasks } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import { LONG_PC_NAME } from './devices-scenarios';
import type { Scenario, ScenarioUser } from './scenario';
import type { ScenarioPhone } from './scenario-phone';

export async function openSessionScreen(
  phone: ScenarioPhone,
  user: ScenarioUser,
): ReturnType<ScenarioPhone['connectPc']> {
  const session = await phone.connectPc();
  await user.press(/^Office-PC/);
  return session;
}

export const sessionScenarios: Scenario[] = [
  {
    name: 'session-connected',
    run: async (phone, user) => void (await openSessionScreen(phone, user)),
    expectedTexts: ['Cursor speed', 'Paste PC clipboard', 'Disconnect', 'Shortcuts'],
  },
  {
    name: 'session-control-active',
    async run(phone, user) {
      const session = await openSessionScreen(phone, user);
      await user.press('Top');
      session.send({ t: 'edgeEnter', x: 0.5, y: 1 });
    },
    expectedTexts: ['Control active', 'off the top side'],
  },
  {
    name: 'session-copied-from-pc',
    async run(phone, user) {
      const session = await openSessionScreen(phone, user);
      await user.press('Bottom');
      await user.press('Paste PC clipboard');
      session.send({ t: 'clipboard', text: 'hello' });
      await flushMicrotasks();
    },
    expectedTexts: ['Copied from PC'],
  },
  {
    name: 'session-disconnected',
    async run(phone, user) {
      await openSessionScreen(phone, user);
      await phone.stores.devices.renamePc(phone.stores.session.pcId!, LONG_PC_NAME);
      await user.press('Left');
      await user.press('Disconnect');
    },
    expectedTexts: ['Not connected', LONG_PC_NAME],
  },
  {
    name: 'session-android-12-not-set-up',
    platformOptions: { hasInputConnection: false, isServiceRunning: false, deniedPermissions: ['batteryExemption'] },
    run: async (phone, user) => void (await openSessionScreen(phone, user)),
    expectedTexts: ['Accessibility service is off', 'Typing before Android 13', 'Background use'],
  },
  {
    name: 'session-failed',
    async run(phone, user) {
      await phone.failSession('certificateChanged');
      await user.press(/^Office-PC/);
    },
    expectedTexts: ['This PC’s identity has changed', 'Pair again', 'Cursor speed'],
  },
];
