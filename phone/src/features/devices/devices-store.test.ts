import { startConnectedPhone } from '../../../dev/fakes/memory-phone';
import { getDisplayName } from './devices-store';

let phone;
let pcId;

beforeEach(async () => {
  phone = await startConnectedPhone();
  pcId = phone.stores.session.pcId;
});

test('an alias is stored as text and survives a restart', async () => {
  await phone.stores.devices.renamePc(pcId, ` Ann's "PC"; DROP TABLE paired_pcs `);
  await phone.restart();

  expect(getDisplayName(phone.stores.devices.getPc(pcId))).toBe(`Ann's "PC"; DROP TABLE paired_pcs`);
});

test("a blank alias restores the PC's name", async () => {
  await phone.stores.devices.renamePc(pcId, 'Desk');
  await phone.stores.devices.renamePc(pcId, '  ');

  expect(getDisplayName(phone.stores.devices.getPc(pcId))).toBe('Office-PC');
});

test('the cursor speed is limited to its range', async () => {
  await phone.stores.devices.setCursorSpeed(pcId, 9);

  expect(phone.stores.devices.getPc(pcId).cursorSpeed).toBe(3);
});

test('a failed save shows a notice', async () => {
  phone.platform.database.failure = new Error('disk is full');
  await phone.stores.devices.renamePc(pcId, 'Desk');

  expect(phone.toasts).toEqual([expect.stringContaining('Could not save')]);
});

test('Forget ends the session and deletes the record, its secret and its transfers', async () => {
  const { database, secretStore, foregroundService } = phone.platform;
  await phone.sendFromPc({ t: 'text', text: 'a note' });
  await phone.advanceTime(2_000);
  expect(await database.execute('SELECT id FROM transfers')).toHaveLength(1);

  await phone.stores.devices.forgetPc(pcId);
  await phone.advanceTime(2_000);

  expect(phone.stores.session.state).toBe('idle');
  expect(foregroundService.notification).toBeNull();
  expect(await database.execute('SELECT id FROM paired_pcs UNION SELECT id FROM transfers')).toEqual([]);
  expect(await secretStore.listKeys()).toEqual([]);
});
