import { startConnectedPhone, startMemoryPhone } from '../../../dev/fakes/memory-phone';

function leaveAndReturn({ platform }) {
  platform.device.setForeground(false);
  platform.device.setForeground(true);
}

test('returning from Settings with the service still off shows the restricted-settings steps until it is on', async () => {
  const phone = await startMemoryPhone({ isServiceRunning: false });
  const { setup } = phone.stores;
  setup.openAccessibilitySettings();
  leaveAndReturn(phone);
  expect(setup.isServiceRestricted).toBe(true);

  phone.platform.accessibility.setRunning(true);

  expect(setup).toMatchObject({ isServiceRunning: true, isServiceRestricted: false });
});

test('returning from another app does not show them', async () => {
  const phone = await startMemoryPhone({ isServiceRunning: false });
  leaveAndReturn(phone);

  expect(phone.stores.setup.isServiceRestricted).toBe(false);
});

test('turning the service off keeps the pairing and the connection', async () => {
  const { stores } = await startConnectedPhone();
  stores.setup.turnServiceOff();

  expect(stores.setup.isServiceRunning).toBe(false);
  expect(stores.session.state).toBe('connected');
  expect(stores.devices.pairedPcs).toHaveLength(1);
});

test('permissions are checked again on return', async () => {
  const phone = await startMemoryPhone({ deniedPermissions: ['notifications', 'batteryExemption'] });
  phone.platform.permissions.deniedNames.delete('batteryExemption');
  leaveAndReturn(phone);
  await phone.advanceTime();

  expect(phone.stores.setup.isGranted).toEqual({ notifications: false, batteryExemption: true, localNetwork: true });
});
