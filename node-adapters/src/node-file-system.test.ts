import { computeSha256 } from '@pc-mouse-control/protocol/testing/fake-file-system';
import { createContent } from '@pc-mouse-control/protocol/testing/transfer-peer';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { convertFileErrors } from './node-file-streams';
import { createNodeFileSystem } from './node-file-system';

const CONTENT = createContent(3_000_000);
let directory;
const fileSystem = createNodeFileSystem(() => directory);

async function writePartialFile(bytes) {
  const writer = await fileSystem.createWriter(null, 'a.bin');
  await writer.write(bytes);
  await writer.close();
  return writer.partialUri;
}

beforeEach(async () => {
  directory = await fs.mkdtemp(path.join(os.tmpdir(), 'file-system-'));
});

afterEach(async () => {
  jest.restoreAllMocks();
  await fs.rm(directory, { recursive: true });
});

test('a reader that starts at an offset hashes the whole file', async () => {
  const sourcePath = path.join(directory, 'a.bin');
  await fs.writeFile(sourcePath, CONTENT);
  const reader = await fileSystem.openReader(sourcePath, CONTENT.length - 3);

  expect([...(await reader.read(10))]).toEqual([...CONTENT.subarray(-3)]);
  expect(await reader.read(10)).toHaveLength(0);
  expect(await reader.close()).toBe(computeSha256(CONTENT));
});

test('a reopened writer appends, and hashes the whole file', async () => {
  const writer = await fileSystem.reopenWriter(await writePartialFile(CONTENT.subarray(0, 2_000_000)));
  await writer.write(CONTENT.subarray(writer.initialByteCount));

  expect(await writer.close()).toBe(computeSha256(CONTENT));
  expect((await fs.readFile(writer.partialUri)).equals(CONTENT)).toBe(true);
});

describe.each([
  ['with hard links', () => {}],
  ['without hard links', () => jest.spyOn(fs, 'link').mockRejectedValue({ code: 'EPERM' })],
])('a commit %s', (_description, prepareDisk) => {
  beforeEach(() => void prepareDisk());

  test('leaves only the final file, with its modification date', async () => {
    const modifiedAtMs = Date.UTC(2020, 1, 2);

    const { uri } = await fileSystem.commitPartialFile(await writePartialFile(CONTENT), 'a.jpg', modifiedAtMs);

    expect(await fs.readdir(directory)).toEqual(['a.jpg']);
    expect(await fileSystem.getFileStatus(uri)).toEqual({ sizeBytes: CONTENT.length, modifiedAtMs });
  });

  test('never replaces a file', async () => {
    await fs.writeFile(path.join(directory, 'a.txt'), 'existing');

    expect(await fileSystem.commitPartialFile(await writePartialFile(CONTENT), 'a.txt', null)).toBeNull();
    expect(await fs.readFile(path.join(directory, 'a.txt'), 'utf8')).toBe('existing');
  });
});

test('a date that no disk can store does not fail the commit', async () => {
  expect(await fileSystem.commitPartialFile(await writePartialFile(CONTENT), 'a.bin', 1e300)).not.toBeNull();
});

test("the list of partial files has none of the user's files", async () => {
  const partialPath = await writePartialFile(CONTENT);
  for (const name of ['a.pmc-partial', '.hidden', 'b.part']) await fs.writeFile(path.join(directory, name), '');

  expect(await fileSystem.listPartialFiles(null)).toEqual([partialPath]);
});

test('a missing source and a missing directory have their own reasons', async () => {
  const missingPath = path.join(directory, 'missing');

  await expect(fileSystem.openReader(missingPath, 0)).rejects.toMatchObject({ reason: 'sourceMissing' });
  await expect(fileSystem.createWriter(missingPath, 'a')).rejects.toMatchObject({ reason: 'directoryUnavailable' });
});

test('ENOSPC is a full disk', async () => {
  const failure = Promise.reject(Object.assign(new Error('no space'), { code: 'ENOSPC' }));

  await expect(convertFileErrors('directoryUnavailable', failure)).rejects.toMatchObject({ reason: 'diskFull' });
});
