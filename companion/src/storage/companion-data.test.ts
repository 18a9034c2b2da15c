import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FakeSecretProtector } from '../../dev/fakes/fake-shell';
import { openCompanionData } from './companion-data';

/** Its secrets are encoded by `FakeSecretProtector`, and its key belongs to no real PC. */
const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures/version-1');
const FILE_NAMES = ['devices.json', 'identity.json', 'joined-pcs.json', 'settings.json'];

let dataDirectory: string;

beforeEach(() => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'companion-data-'));
  cpSync(FIXTURE_DIRECTORY, dataDirectory, { recursive: true });
});

afterEach(() => rmSync(dataDirectory, { recursive: true }));

function openData() {
  return openCompanionData(dataDirectory, new FakeSecretProtector());
}

function readDataFile(fileName: string) {
  return readFileSync(path.join(dataDirectory, fileName), 'utf8');
}

async function getProblems() {
  return (await openData()).allFiles.flatMap(({ filePath, problem }) =>
    problem ? [[path.basename(filePath), problem]] : [],
  );
}

test('the version 1 fixture opens', async () => {
  const data = await openData();
  expect(await getProblems()).toEqual([]);
  expect(data.identity.hostId).toBe('fixture-pc');
  expect(data.devices.value).toMatchObject([
    { name: 'Größe 🙂', secret: 'ab'.repeat(32), placement: { edge: 'left' } },
  ]);
  expect(data.joinedPcs.value).toMatchObject([{ name: 'Studio', credentials: { secret: 'cd'.repeat(32) } }]);
  expect(data.settings.value).toMatchObject({ pcName: 'Office-PC', pushThroughPx: 20 });
});

test('saving writes the format of the fixture', async () => {
  const { devices, joinedPcs, settings } = await openData();
  devices.saveValue(devices.value);
  joinedPcs.saveValue(joinedPcs.value);
  settings.saveValue(settings.value);
  expect(readdirSync(dataDirectory)).toEqual(FILE_NAMES);
  for (const fileName of FILE_NAMES) {
    const expectedText = readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
    expect(JSON.parse(readDataFile(fileName))).toEqual(JSON.parse(expectedText));
  }
});

test('the first run creates a protected identity that later runs keep', async () => {
  rmSync(path.join(dataDirectory, 'identity.json'));
  const { identity } = await openData();
  expect((await openData()).identity).toEqual(identity);
  expect(readDataFile('identity.json')).not.toContain('PRIVATE KEY');
});

test('a saved file is private to the user', async () => {
  const { devices } = await openData();
  devices.saveValue([]);
  // Windows has no mode bits, and reports these for every writable file.
  expect(statSync(devices.filePath).mode & 0o777).toBe(process.platform === 'win32' ? 0o666 : 0o600);
});

test.each([
  ['', 'damaged'],
  ['{"version":1,"data":[{"deviceId"', 'damaged'],
  ['{"version":1,"data":[{"deviceId":7}]}', 'damaged'],
  ['[]', 'damaged'],
  ['{"version":2,"data":{"future":true}}', 'newerVersion'],
])('%j is reported as %s and never overwritten', async (text, problem) => {
  writeFileSync(path.join(dataDirectory, 'devices.json'), text);
  (await openData()).devices.saveValue([]);
  expect(await getProblems()).toEqual([['devices.json', problem]]);
  expect(readDataFile('devices.json')).toBe(text);
});

test("an identity with another user's key is kept, and a temporary one is used", async () => {
  const text = readDataFile('identity.json').replace('protected:', 'foreign:');
  writeFileSync(path.join(dataDirectory, 'identity.json'), text);
  expect((await openData()).identity.hostId).not.toBe('fixture-pc');
  expect(readDataFile('identity.json')).toBe(text);
});

test('an identity with a damaged certificate is reported', async () => {
  writeFileSync(path.join(dataDirectory, 'identity.json'), readDataFile('identity.json').replace('MII', '!'));
  expect(await getProblems()).toEqual([['identity.json', 'damaged']]);
});

test('a file that cannot be read is reported', async () => {
  rmSync(path.join(dataDirectory, 'settings.json'));
  mkdirSync(path.join(dataDirectory, 'settings.json'));
  expect(await getProblems()).toEqual([['settings.json', 'unreadable']]);
});

test('a byte order mark is not damage', async () => {
  writeFileSync(path.join(dataDirectory, 'settings.json'), `\uFEFF${readDataFile('settings.json')}`);
  expect(await getProblems()).toEqual([]);
});
