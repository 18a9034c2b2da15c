import { randomBytes } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { startCompanionProcess, type CompanionProcess } from '../../support/companion-process';
import { startHeadlessPhone, type HeadlessPhone } from '../../support/headless-phone';
import { dropFiles } from '../../support/transfer/drop-files';
import { hashFile } from '../../support/transfer/transfer-setup';
import { waitUntil } from '../../support/wait-until';
import { startXvfb, type XvfbDisplay } from '../../support/xvfb';
import { crossEdge } from '../x11/support/crossing';
import { startKotlinAdapters, type KotlinAdapters } from './support/kotlin-adapters';
import { TOOL_TIMEOUT_MS } from './support/kotlin-tools';

const SIZES_BY_NAME = { 'empty.txt': 0, 'Größe 🙂.pdf': 20_000, 'video.mp4': 20_000_001 };
const TRANSFER_TIMEOUT_MS = 120_000;

jest.setTimeout(TOOL_TIMEOUT_MS);

let adapters: KotlinAdapters;
let display: XvfbDisplay;
let companion: CompanionProcess;
let phone: HeadlessPhone;

beforeEach(async () => {
  adapters = await startKotlinAdapters();
  display = await startXvfb();
  companion = await startCompanionProcess({ display: display.name });
  const { connector, datagramNetwork, fileSystem } = adapters;
  const discoveryPorts = { listenPort: 0, probePort: companion.discoveryPort };
  phone = await startHeadlessPhone({ overrides: { connector, datagramNetwork, discoveryPorts, fileSystem } });
});

afterEach(async () => {
  await phone?.stop();
  await companion?.stop();
  await display?.stop();
  await adapters.stop();
});

async function pairPhone() {
  await phone.pairAndConnect({ address: companion.address, code: await companion.waitForPairingCode() });
}

async function createSources() {
  const directory = path.join(adapters.directory, 'sources');
  await mkdir(directory);
  return Promise.all(
    Object.entries(SIZES_BY_NAME).map(async ([name, sizeBytes]) => {
      const uri = path.join(directory, name);
      await writeFile(uri, randomBytes(sizeBytes));
      return { uri, name, sizeBytes, modifiedAtMs: null };
    }),
  );
}

async function expectCopies(sources: { uri: string; name: string }[], receiveDirectory: string) {
  const { list } = phone.stores.transfers;
  await waitUntil(
    () => expect(list.earlierIds.map((id) => list.getRow(id)!.state)).toEqual(sources.map(() => 'done')),
    TRANSFER_TIMEOUT_MS,
  );
  for (const { uri, name } of sources)
    expect(await hashFile(path.join(receiveDirectory, name))).toBe(await hashFile(uri));
}

test('discovery finds the companion', async () => {
  await phone.stores.settings.updateSettings({ onboardingDone: true });
  const { host: ip, port } = companion.address;
  await waitUntil(() => expect(phone.stores.discovery.pcs).toMatchObject([{ ip, port, protocolVersion: 2 }]), 30_000);
});

test('the phone pairs, authenticates, and follows the PC’s mouse', async () => {
  await pairPhone();
  const { accessibility } = phone.platform;
  const crossing = { start: { x: 1900, y: 540 }, push: { x: 30, y: 0 }, expectedEntry: { x: 0, y: 1201 } };
  await crossEdge(display, crossing, () => accessibility.cursor);
  await display.movePointerBy(300, -201);
  await waitUntil(() => expect(accessibility.cursor).toEqual({ x: 300, y: 1000 }));
});

test('the phone connects again after the companion has crashed and restarted', async () => {
  await pairPhone();
  await companion.kill();
  await waitUntil(() => expect(phone.stores.session.state).toBe('reconnecting'));
  await companion.start();
  await phone.waitUntilConnected();
});

test('a companion with another certificate at the paired address is refused', async () => {
  await pairPhone();
  await companion.stop();
  companion = await startCompanionProcess({ display: display.name, port: companion.address.port });
  await waitUntil(() => expect(phone.stores.session.failureReason).toBe('certificateChanged'), 60_000);
  expect(phone.stores.session.state).not.toBe('connected');
});

test('files from the phone arrive byte-identical', async () => {
  await pairPhone();
  const sources = await createSources();
  phone.platform.fileAccess.filesToPick = sources;
  await phone.stores.transfers.pickAndSendFiles();
  await expectCopies(sources, companion.receiveDirectory);
});

test('files from the PC arrive byte-identical', async () => {
  await pairPhone();
  const sources = await createSources();
  await dropFiles(
    companion.window,
    sources.map(({ uri }) => uri),
  );
  await expectCopies(sources, adapters.directory);
});
