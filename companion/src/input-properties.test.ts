/** Properties of everything that the companion reads from its user: flags, stored files and window commands. */
import {
  createMutatedTextArbitrary,
  createSchemaArbitrary,
  unusualString,
} from '@pc-mouse-control/protocol/testing/schema-arbitrary';
import fc from 'fast-check';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FakeSecretProtector } from '../dev/fakes/fake-shell';
import { MemoryNetwork } from '../dev/testing/memory-companion';
import { connectScriptedDevice } from '../dev/testing/scripted-device';
import { TransferJournal } from './features/transfer/transfer-journal';
import { HELP_TEXT, parseFlags } from './flags';
import { StartupError } from './startup-error';
import { openCompanionData } from './storage/companion-data';
import { windowCommandSchema } from './window/window-api';

const FIXTURE_DIRECTORY = path.join(__dirname, 'storage/fixtures/version-1');
const JOURNAL_FIXTURE_PATH = path.join(__dirname, 'features/transfer/fixtures/transfers-version-1.jsonl');
let directory;

beforeEach(() => void (directory = mkdtempSync(path.join(tmpdir(), 'input-properties-'))));
afterEach(() => rmSync(directory, { recursive: true }));

test('any arguments give usable flags or a StartupError', () => {
  const name = fc.constantFrom(...HELP_TEXT.match(/--[a-z-]+/g));
  const values = ['0', '65536', '123456', 'left', '192.168.1.5', '192.168.1.5:47801', '192.0.2.1'];
  const flag = fc.tuple(name, fc.oneof(fc.constantFrom(...values), unusualString));
  fc.assert(
    fc.property(fc.array(flag, { maxLength: 3 }), (flags) => {
      let result;
      try {
        result = parseFlags(flags.flat());
      } catch (error) {
        return void expect(error).toBeInstanceOf(StartupError);
      }
      expect(['0.0.0.0', '192.168.1.5']).toContain(result.host);
      for (const port of [result.port, result.discoveryPort]) expect(port & 0xffff).toBe(port);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each(readdirSync(FIXTURE_DIRECTORY))('any damage to %s leaves that file as it is, and the rest usable', (name) => {
  cpSync(FIXTURE_DIRECTORY, directory, { recursive: true });
  const filePath = path.join(directory, name);
  return fc.assert(
    fc.asyncProperty(createMutatedTextArbitrary(readFileSync(filePath, 'utf8')), async (text) => {
      writeFileSync(filePath, text);
      const { allFiles } = await openCompanionData(directory, new FakeSecretProtector());
      expect(allFiles.filter((file) => file.problem !== null && file.filePath !== filePath)).toEqual([]);
      expect(readFileSync(filePath)).toEqual(Buffer.from(text));
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('any damage to the transfer journal keeps the rows that it loaded across a save', () => {
  const filePath = path.join(directory, 'transfers.jsonl');
  return fc.assert(
    fc.asyncProperty(createMutatedTextArbitrary(readFileSync(JOURNAL_FIXTURE_PATH, 'utf8')), async (text) => {
      writeFileSync(filePath, text);
      const journal = new TransferJournal(filePath);
      const transfers = await journal.loadTransfers();
      await journal.saveChanges(transfers.slice(0, 1), []);
      expect(await new TransferJournal(filePath).loadTransfers()).toEqual(transfers);
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('no window commands cause an unexpected error, or a file that the next start cannot load', async () => {
  const command = createSchemaArbitrary(windowCommandSchema)
    .filter((value) => value?.type !== 'quit')
    .map((value) => (value?.peerId === 'phone' ? { ...value, peerId: 'device:phone' } : value));
  await fc.assert(
    fc.asyncProperty(fc.array(command, { maxLength: 40, size: 'max' }), async (commands) => {
      const network = new MemoryNetwork();
      try {
        const companion = await network.addCompanion();
        await connectScriptedDevice(network, companion);
        for (const command of commands) {
          expect(await companion.runCommand(command)).not.toMatchObject({ reason: 'unexpectedError' });
          expect(companion.getState().devices.length).toBeLessThanOrEqual(1);
        }
        await companion.stop();
        await companion.start();
        expect(companion.getState().fileProblems).toEqual([]);
      } finally {
        await network.close();
      }
    }),
    { seed: 1, numRuns: 25 },
  );
});
