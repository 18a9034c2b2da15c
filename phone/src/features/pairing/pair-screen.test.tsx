import { act, screen } from '@testing-library/react-native';
import { openPairScreen, pairingScenarios, submitCode } from '../../../dev/scenarios/pairing-scenarios';
import { componentUser, renderScenario } from '../../../dev/scenarios/render-scenario';

const pairWithPc = async (phone, user) => submitCode(user, await openPairScreen(phone, user));

test('pairing with the service off continues to Accessibility setup, and "Not now" to Devices', async () => {
  const phone = await renderScenario({ platformOptions: { isServiceRunning: false }, run: pairWithPc });
  expect(await screen.findByText('Accessibility setup')).toBeOnTheScreen();
  expect(phone.uiPlatform.haptics).toEqual(['success']);

  await componentUser.press('Not now');
  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('pairing by IP with the service on returns to Devices', async () => {
  await renderScenario({
    async run(phone, user) {
      await user.press('Add by IP');
      await user.fill('IP address', ' 192,168,1,20:47801 ');
      await user.press('Continue');
      await submitCode(user, phone.pc.issueCode());
    },
  });
  expect(await screen.findByText('Connected')).toBeOnTheScreen();
  expect(screen.queryByLabelText('IP address', { includeHiddenElements: true })).toBeNull();
});

test('a pasted code keeps only its digits', async () => {
  await renderScenario({ run: openPairScreen });
  await componentUser.fill('Pairing code', ' 123 456\n');
  expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue('123456');
});

test('Submit is disabled until the code has six digits', async () => {
  await renderScenario({ run: openPairScreen });
  await componentUser.fill('Pairing code', '12345');
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('the input is enabled again when the lockout ends', async () => {
  const phone = await renderScenario(pairingScenarios.find(({ name }) => name === 'pair-locked'));
  expect(screen.getByLabelText('Pairing code')).toBeDisabled();

  await act(() => phone.scheduler.advanceTimeAsync(42_000));
  expect(screen.getByLabelText('Pairing code')).toBeEnabled();
});

test('going back cancels the pairing', async () => {
  const phone = await renderScenario({ run: openPairScreen });
  await componentUser.press('Back');
  expect(phone.stores.pairing.target).toBeNull();
});
