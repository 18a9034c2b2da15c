import { startConnectedPhone } from '../dev/fakes/memory-phone';
import { DEFAULT_SETTINGS } from './storage/settings-repository';

jest.mock('react', () => {
  throw new Error('the stores must not import react');
});
jest.mock('react-native', () => {
  throw new Error('the stores must not import react-native');
});

afterEach(() => jest.restoreAllMocks());

test('a session lives, types and reconnects in the background with no React and no global timers', async () => {
  const timerSpies = ['setTimeout', 'setInterval', 'setImmediate'].map((name) =>
    jest.spyOn(globalThis, name).mockImplementation(() => undefined),
  );
  const phone = await startConnectedPhone();
  const firstSession = phone.pcSession;
  phone.platform.device.setForeground(false);
  await phone.advanceTime(10 * 60_000);
  expect(firstSession.channel.isOpen).toBe(true);

  for (const socket of phone.pc.sockets) socket.isDroppingPackets = true;
  await phone.advanceTime(25_000);
  phone.platform.textField.focus();
  await phone.sendFromPc({ t: 'edgeEnter', x: 0, y: 0 }, { t: 'key', code: 'KeyA', text: 'a', mods: [] });

  expect(phone.pcSession).not.toBe(firstSession);
  expect(phone.stores.session.state).toBe('controlling');
  expect(phone.platform.textField.text).toBe('a');
  expect(timerSpies.flatMap((timerSpy) => timerSpy.mock.calls)).toEqual([]);
});

describe('Delete all data', () => {
  async function startPhoneWithData() {
    const phone = await startConnectedPhone();
    const { fileChannel } = phone.pcLink;
    await phone.stores.transfers.chooseReceiveDirectory();
    await phone.stores.transfers.pickAndSendFiles();
    await phone.platform.secretStore.setSecret('paired-pc.orphan', 'secret');
    fileChannel.send({ t: 'fileStart', id: 'partial', name: 'video.mp4', size: 5_000_000 });
    fileChannel.socket.sendBinary(new Uint8Array(256 * 1024));
    await phone.sendFromPc({ t: 'text', text: 'a private note' });
    await phone.advanceTime(2_000);
    return phone;
  }

  test('leaves no row, secret, grant, partial file or notification', async () => {
    const phone = await startPhoneWithData();
    const { database, secretStore, fileAccess, fileSystem, foregroundService } = phone.platform;
    const [{ partial_uri: partialUri }] = await database.execute(`SELECT * FROM transfers WHERE name = 'video.mp4'`);
    expect(await fileSystem.getFileStatus(partialUri)).toMatchObject({ sizeBytes: 256 * 1024 });

    expect(await phone.stores.deleteAllData()).toBe(true);
    await phone.advanceTime(60_000);

    for (const { name } of await database.execute(`SELECT name FROM sqlite_master WHERE type = 'table'`)) {
      expect(await database.execute(`SELECT * FROM ${name}`)).toEqual([]);
    }
    expect(Buffer.from(await database.exportBytes()).toString('latin1')).not.toMatch(/Office-PC|a private note/);
    expect(await secretStore.listKeys()).toEqual([]);
    expect([...fileAccess.grantedUris]).toEqual([]);
    await expect(fileSystem.getFileStatus(partialUri)).rejects.toThrow('does not exist');
    expect(foregroundService).toMatchObject({ notification: null, transferNotification: null });
    expect(phone.stores.settings.values).toEqual(DEFAULT_SETTINGS);
  });

  test('lets the phone pair again, as a new device', async () => {
    const phone = await startConnectedPhone();
    await phone.stores.deleteAllData();
    await phone.pairPc();

    expect(phone.pc.registry.devicesById.size).toBe(2);
  });

  test('reports a failure', async () => {
    const phone = await startConnectedPhone();
    phone.platform.database.failure = new Error('database is locked');

    expect(await phone.stores.deleteAllData()).toBe(false);
    expect(phone.toasts).toContainEqual(expect.stringContaining('Could not delete'));
  });
});
