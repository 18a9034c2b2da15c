import { fireEvent, screen } from '@testing-library/react-native';
import { componentUser, renderScenario } from '../../../dev/scenarios/render-scenario';

const renderConnectedPhone = () => renderScenario({ run: (phone) => phone.connectPc() });

test('Continue leads from onboarding to Devices, and is remembered', async () => {
  const phone = await renderScenario({ isFirstLaunch: true, run: (_phone, user) => user.press('Continue') });
  expect(screen.getByText('Discovered on network')).toBeOnTheScreen();
  expect(phone.stores.settings.values.onboardingDone).toBe(true);
});

test('tapping a paired PC connects it', async () => {
  await renderScenario({
    async run(phone, user) {
      await phone.connectPc();
      phone.stores.session.disconnect();
      await screen.findByText('Not connected');
      await user.press(/^Office-PC/);
    },
  });
  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('a long press renames a PC, and the list shows the new name', async () => {
  await renderConnectedPhone();
  fireEvent(screen.getByText('Office-PC'), 'longPress');
  await componentUser.press('Rename');
  await componentUser.fill('Name', 'Desk');
  await componentUser.press('Save');
  expect(screen.getByRole('button', { name: 'More options for Desk' })).toBeOnTheScreen();
});

test.each([
  ['Forget', 0],
  ['Cancel', 1],
])('answering %s to the Forget dialog leaves %d paired PCs', async (answer, expectedCount) => {
  const phone = await renderConnectedPhone();
  for (const name of ['More options for Office-PC', 'Forget', answer]) await componentUser.press(name);
  expect(phone.stores.devices.pairedPcs).toHaveLength(expectedCount);
});

test('Android’s Back closes the menu', async () => {
  await renderConnectedPhone();
  await componentUser.press('More options for Office-PC');
  fireEvent(screen.getByText('Rename'), 'requestClose');
  expect(screen.queryByText('Rename')).toBeNull();
});

test('a list of 250 PCs mounts only the rows near the viewport', async () => {
  const phone = await renderScenario({
    async run(phone) {
      phone.announcePc(
        ...Array.from({ length: 249 }, (_, index) => phone.createAnnouncement({ hostId: `pc-${index}` })),
      );
    },
  });
  expect(phone.stores.discovery.unpairedPcs).toHaveLength(250);
  expect(screen.getAllByText('Office-PC').length).toBeLessThan(50);
});
