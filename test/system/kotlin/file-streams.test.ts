import { createHash, randomBytes } from 'node:crypto';
import { readFile, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { startKotlinAdapters, type KotlinAdapters } from './support/kotlin-adapters';
import { TOOL_TIMEOUT_MS } from './support/kotlin-tools';

const CONTENT = randomBytes(600_000);
const CONTENT_SHA256 = createHash('sha256').update(CONTENT).digest('hex');

let adapters: KotlinAdapters;

beforeAll(async () => {
  adapters = await startKotlinAdapters();
}, TOOL_TIMEOUT_MS);

afterAll(() => adapters.stop());

async function createFile(name: string, content: Uint8Array) {
  const filePath = path.join(adapters.directory, name);
  await writeFile(filePath, content);
  return filePath;
}

test('a reader that starts at an offset returns the rest, and hashes the whole file', async () => {
  const reader = await adapters.fileSystem.openReader(await createFile('source', CONTENT), 300_001);
  const chunks = [await reader.read(200_000), await reader.read(200_000), await reader.read(200_000)];
  expect(chunks.map((chunk) => chunk.length)).toEqual([200_000, 99_999, 0]);
  expect(Buffer.concat(chunks).equals(CONTENT.subarray(300_001))).toBe(true);
  expect(await reader.close()).toBe(CONTENT_SHA256);
});

test('a reopened writer appends, and hashes the whole file', async () => {
  const firstWriter = await adapters.fileSystem.createWriter(null, 'target');
  await firstWriter.write(CONTENT.subarray(0, 400_000));
  await firstWriter.close();
  const writer = await adapters.fileSystem.reopenWriter(firstWriter.partialUri);
  expect(writer.initialByteCount).toBe(400_000);
  await writer.write(CONTENT.subarray(400_000));
  expect(await writer.close()).toBe(CONTENT_SHA256);
  expect((await readFile(writer.partialUri)).equals(CONTENT)).toBe(true);
});

test('an offset past 2^31 is exact', async () => {
  const offsetBytes = 2 ** 31 + 1;
  const filePath = await createFile('sparse', new Uint8Array());
  await truncate(filePath, offsetBytes);
  await writeFile(filePath, 'end', { flag: 'a' });
  const reader = await adapters.fileSystem.openReader(filePath, offsetBytes);
  expect(Buffer.from(await reader.read(10)).toString()).toBe('end');
}, 180_000);

test('an offset past the end is an ioError', async () => {
  const filePath = await createFile('short', CONTENT.subarray(0, 10));
  await expect(adapters.fileSystem.openReader(filePath, 11)).rejects.toMatchObject({ reason: 'ioError' });
});

test('a missing source is sourceMissing', async () => {
  const filePath = path.join(adapters.directory, 'missing');
  await expect(adapters.fileSystem.openReader(filePath, 0)).rejects.toMatchObject({ reason: 'sourceMissing' });
});

test('a partial file whose directory is gone is directoryUnavailable', async () => {
  const filePath = path.join(adapters.directory, 'missing', 'file.part');
  await expect(adapters.fileSystem.reopenWriter(filePath)).rejects.toMatchObject({ reason: 'directoryUnavailable' });
});

test('a write to a full disk is diskFull', async () => {
  jest.spyOn(adapters.storage, 'createPartialFile').mockResolvedValueOnce('/dev/full');
  const writer = await adapters.fileSystem.createWriter(null, 'target');
  await expect(writer.write(CONTENT)).rejects.toMatchObject({ reason: 'diskFull' });
});

test('a committed file is neither reopened nor deleted through its partial URI', async () => {
  const filePath = await createFile('committed', CONTENT);
  await expect(adapters.fileSystem.reopenWriter(filePath)).rejects.toMatchObject({ reason: 'ioError' });
  await adapters.fileSystem.deletePartialFile(filePath);
  expect((await readFile(filePath)).equals(CONTENT)).toBe(true);
});
