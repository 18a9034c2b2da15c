import { fireEvent, screen } from '@testing-library/react-native';
import { componentUser, renderScenario } from '../../../dev/scenarios/render-scenario';

function renderSettings() {
  return renderScenario({
    async run(phone, user) {
      await phone.connectPc();
      await user.press('Settings');
    },
  });
}

test.each([
  ['Top', { defaultEdge: 'top' }],
  ['Large', { cursorSize: 'l' }],
  [/^Keep screen awake/, { keepAwake: true }],
  [/^Allow one unencrypted pairing/, { allowUnencryptedPairing: true }],
])('pressing %s sets %j, with a haptic', async (name, expectedValues) => {
  const phone = await renderSettings();
  await componentUser.press(name);
  expect(phone.stores.settings.values).toMatchObject(expectedValues);
  expect(phone.uiPlatform.haptics).toEqual(['selection']);
});

test('a screen reader’s adjustment of the scroll speed applies at once', async () => {
  const phone = await renderSettings();
  fireEvent(screen.getByLabelText('Scroll speed'), 'valueChange', 8);
  expect(phone.stores.settings.values.scrollSpeed).toBe(8);
});

test('one tap turns the accessibility service off and keeps the connection', async () => {
  const phone = await renderSettings();
  await componentUser.press(/^Accessibility service/);
  expect(phone.platform.accessibility.isRunning()).toBe(false);
  expect(phone.stores.session.isConnected).toBe(true);
});

test('"Use Downloads" resets a chosen receive folder', async () => {
  await renderSettings();
  await componentUser.press(/^Receive folder/);
  await componentUser.press('Use Downloads');
  expect(screen.getByText('Downloads')).toBeOnTheScreen();
});

test('Delete all data returns to onboarding after confirmation', async () => {
  const phone = await renderSettings();
  await componentUser.press('Delete all data');
  expect(phone.platform.secretStore.secretsByKey.size).toBe(1);

  await componentUser.press('Delete everything');
  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  expect(phone.platform.secretStore.secretsByKey.size).toBe(0);
});
