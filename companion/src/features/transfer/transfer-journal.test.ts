import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { TransferJournal } from './transfer-journal';

let filePath, fixtureText;

async function openJournal(text) {
  await fs.writeFile(filePath, text);
  const journal = new TransferJournal(filePath);
  return { journal, transfers: await journal.loadTransfers() };
}

async function loadNames() {
  return (await new TransferJournal(filePath).loadTransfers()).map(({ name }) => name);
}

beforeEach(async () => {
  filePath = path.join(await fs.mkdtemp(path.join(os.tmpdir(), 'journal-')), 'transfers.jsonl');
  fixtureText = await fs.readFile(path.join(__dirname, 'fixtures', 'transfers-version-1.jsonl'), 'utf8');
});

afterEach(() => fs.rm(path.dirname(filePath), { recursive: true }));

test('the version 1 fixture opens with the last line of each transfer, in the order of the first', async () => {
  const { journal, transfers } = await openJournal(fixtureText);

  expect(journal.problem).toBeNull();
  expect(transfers).toMatchObject([
    { name: 'Größe 🙂.pdf', sizeBytes: 2 ** 32 + 1, state: 'done' },
    { text: 'one\ntwo', state: 'done' },
  ]);
});

test('a change is appended', async () => {
  const { journal, transfers } = await openJournal(fixtureText);

  await journal.saveChanges([{ ...transfers[0], name: 'renamed' }], []);

  expect((await fs.readFile(filePath, 'utf8')).startsWith(fixtureText)).toBe(true);
  expect(await loadNames()).toEqual(['renamed', 'one two']);
});

test('a removed text is gone from the disk', async () => {
  const { journal } = await openJournal(fixtureText);

  await journal.saveChanges([], ['2']);

  expect(await fs.readFile(filePath, 'utf8')).not.toContain('two');
});

test('a line that a crash cut off costs only that change', async () => {
  const { journal, transfers } = await openJournal(fixtureText.slice(0, -40));
  await journal.saveChanges([{ ...transfers[1], id: '3', name: 'new' }], []);

  expect(journal.problem).toBeNull();
  expect(await loadNames()).toEqual(['Größe 🙂.pdf', 'one two', 'new']);
});

test('a damaged file is reported and kept, and its valid lines are used', async () => {
  const damagedText = fixtureText.replace('"kind":"text"', '"kind":');

  const { journal, transfers } = await openJournal(damagedText);
  await journal.saveChanges(transfers, []);

  expect(journal.problem).toBe('damaged');
  expect(await fs.readFile(`${filePath}.bak`, 'utf8')).toBe(damagedText);
  expect(await loadNames()).toEqual(['Größe 🙂.pdf']);
});

test('a newer file is never written', async () => {
  const newerText = fixtureText.replace('{"version":1}', '{"version":2}');

  const { journal } = await openJournal(newerText);
  await journal.saveChanges([], ['1']);

  expect(journal.problem).toBe('newerVersion');
  expect(await fs.readFile(filePath, 'utf8')).toBe(newerText);
});
