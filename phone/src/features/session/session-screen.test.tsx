import { fireEvent, screen } from '@testing-library/react-native';
import { componentUser, renderScenario } from '../../../dev/scenarios/render-scenario';
import { openSessionScreen } from '../../../dev/scenarios/session-scenarios';

async function renderSession() {
  const pcMessages = [];
  const phone = await renderScenario({
    async run(phone, user) {
      (await openSessionScreen(phone, user)).events.on('message', (message) => pcMessages.push(message));
    },
  });
  return { phone, pcMessages };
}

test('choosing an edge asks the PC to move the phone', async () => {
  const { pcMessages } = await renderSession();
  await componentUser.press('Left');
  expect(screen.getByRole('radio', { name: 'Left' })).toBeChecked();
  expect(pcMessages).toContainEqual(expect.objectContaining({ t: 'deviceInfo', edge: 'left' }));
});

test('the cursor speed is shown while dragging and stored on release', async () => {
  const { phone } = await renderSession();
  const slider = screen.getByLabelText('Cursor speed');
  fireEvent(slider, 'slidingStart');
  fireEvent(slider, 'valueChange', 2.5);
  expect(screen.getByText('2.5×')).toBeOnTheScreen();
  expect(phone.stores.session.pc.cursorSpeed).toBe(1);

  fireEvent(slider, 'slidingComplete', 2.5);
  expect(phone.stores.session.pc.cursorSpeed).toBe(2.5);
});

test('"Paste PC clipboard" requests the clipboard', async () => {
  const { pcMessages } = await renderSession();
  await componentUser.press('Paste PC clipboard');
  expect(pcMessages).toContainEqual({ t: 'clipboardRequest' });
});

test('forgetting the PC returns to Devices', async () => {
  await renderSession();
  for (const name of ['Rename or forget', 'Forget', 'Forget']) await componentUser.press(name);
  expect(screen.getByText('Pair your PC')).toBeOnTheScreen();
});
