import { readFileSync } from 'node:fs';
import path from 'node:path';
import { FakeDatabase } from '../../dev/fakes/fake-storage';
import { startConnectedPhone, startMemoryPhone } from '../../dev/fakes/memory-phone';
import { migrateDatabase, SCHEMA_VERSION } from './migrations';
import { DEFAULT_SETTINGS } from './settings-repository';

const VERSION_1_BYTES = readFileSync(path.join(__dirname, 'fixtures/schema-version-1.sqlite'));

function openFixture() {
  return new FakeDatabase(Uint8Array.from(VERSION_1_BYTES));
}

async function startPhoneOnChangedFixture(sql) {
  const database = openFixture();
  await database.execute(sql);
  const databaseBytes = await database.exportBytes();
  return { databaseBytes, phone: await startMemoryPhone({ databaseBytes: databaseBytes.slice() }) };
}

test('a version 1 database opens with its PC, settings and transfer', async () => {
  const { stores } = await startMemoryPhone({ databaseBytes: Uint8Array.from(VERSION_1_BYTES) });

  expect(stores.devices.pairedPcs).toMatchObject([
    { name: 'Office-PC', alias: 'Büro', lastIp: '192.168.1.20', port: 47801, edge: 'right', cursorSpeed: 1.5 },
  ]);
  expect(stores.settings.values).toMatchObject({
    onboardingDone: true,
    defaultEdge: 'left',
    cursorSize: 'l',
    scrollSpeed: 7,
    keepAwake: true,
    receiveDirectoryUri: 'content://tree/From PC',
  });
  expect(stores.transfers.getText('ec0f4860-fdd4-45cc-bcbe-c70d8efaefd6')).toBe('Hello from the PC');
});

test('a migrated version 1 database has the schema of a new one', async () => {
  const schemas = [];
  for (const database of [openFixture(), new FakeDatabase()]) {
    await migrateDatabase(database);
    schemas.push(await database.execute('SELECT sql FROM sqlite_master ORDER BY name'));
  }

  expect(schemas[0]).toEqual(schemas[1]);
});

test('credentials in the version 1 keychain format are read', async () => {
  const { stores, platform } = await startMemoryPhone();
  const [secret, certificateFingerprint] = ['01'.repeat(32), '02'.repeat(32)];
  await platform.secretStore.setSecret(
    'paired-pc.some-id',
    `{"protocolVersion":2,"secret":"${secret}","certificateFingerprint":"${certificateFingerprint}"}`,
  );

  expect(await stores.devices.loadCredentials('some-id')).toEqual({
    protocolVersion: 2,
    secret,
    certificateFingerprint,
  });
});

test.each([
  ['from a newer release', `PRAGMA user_version = ${SCHEMA_VERSION + 1}`, 'newerVersion'],
  ['with an invalid row', `UPDATE paired_pcs SET edge = 'diagonal'`, 'unreadable'],
  ['whose migration fails', 'PRAGMA user_version = 0', 'unreadable'],
])('a database %s is reported and left unchanged', async (_case, sql, failureReason) => {
  const { phone, databaseBytes } = await startPhoneOnChangedFixture(sql);
  await phone.advanceTime(60_000);

  expect(phone.stores.storage).toMatchObject({ loadState: 'failed', failureReason });
  expect(Buffer.compare(await phone.platform.database.exportBytes(), databaseBytes)).toBe(0);
});

test('a file that is no database is reported', async () => {
  const contents = 'not a database '.repeat(100);
  const phone = await startMemoryPhone({ databaseBytes: new TextEncoder().encode(contents) });

  expect(phone.stores.storage.failureReason).toBe('unreadable');
});

test('a retry after a failed open loads the data and connects', async () => {
  const phone = await startConnectedPhone();
  phone.platform.database.failure = new Error('database is locked');
  await phone.restart();
  expect(phone.stores.storage.loadState).toBe('failed');

  phone.platform.database.failure = null;
  await phone.stores.storage.load();
  await phone.advanceTime();

  expect(phone.stores.storage.loadState).toBe('ready');
  expect(phone.stores.session.state).toBe('connected');
});

test('an invalid setting falls back to its default and keeps the others', async () => {
  const { phone } = await startPhoneOnChangedFixture(
    `UPDATE settings SET json_value = '99' WHERE name = 'scrollSpeed'`,
  );

  expect(phone.stores.settings.values).toMatchObject({ scrollSpeed: DEFAULT_SETTINGS.scrollSpeed, cursorSize: 'l' });
});

test('the secret and the fingerprint are in the keychain and not in the database', async () => {
  const { stores, platform } = await startConnectedPhone();
  const { secret, certificateFingerprint } = await stores.devices.loadCredentials(stores.session.pcId);
  const databaseFile = Buffer.from(await platform.database.exportBytes());

  expect(databaseFile.includes('Office-PC')).toBe(true);
  expect([databaseFile.includes(secret), databaseFile.includes(certificateFingerprint)]).toEqual([false, false]);
});
