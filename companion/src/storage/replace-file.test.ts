import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { replaceFile, replaceFileAsync } from './replace-file';

let directory: string;
let filePath: string;

function createRenameFailure(code: string) {
  return () => {
    throw Object.assign(new Error(code), { code, syscall: 'rename' });
  };
}

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'replace-file-'));
  filePath = path.join(directory, 'settings.json');
  fs.writeFileSync(filePath, 'old');
});
afterEach(() => {
  jest.restoreAllMocks();
  fs.rmSync(directory, { recursive: true });
});

test('a file that is locked briefly is replaced', () => {
  jest.spyOn(fs, 'renameSync').mockImplementationOnce(createRenameFailure('EPERM'));
  replaceFile(filePath, 'new', {});
  expect(fs.readFileSync(filePath, 'utf8')).toBe('new');
});

test('a file that is locked briefly is replaced asynchronously', async () => {
  const rename = jest.spyOn(fs, 'rename').mockImplementationOnce(createRenameFailure('EPERM'));
  await replaceFileAsync(filePath, 'new', {});
  expect(rename).toHaveBeenCalledTimes(2);
  expect(fs.readFileSync(filePath, 'utf8')).toBe('new');
});

test('a file that stays locked keeps its content, and no temporary file remains', () => {
  jest.spyOn(fs, 'renameSync').mockImplementation(createRenameFailure('EBUSY'));
  expect(() => replaceFile(filePath, 'new', {})).toThrow('EBUSY');
  expect(fs.readFileSync(filePath, 'utf8')).toBe('old');
  expect(fs.readdirSync(directory)).toEqual(['settings.json']);
});

test('another error is not retried', () => {
  jest.spyOn(fs, 'renameSync').mockImplementationOnce(createRenameFailure('ENOSPC'));
  expect(() => replaceFile(filePath, 'new', {})).toThrow('ENOSPC');
});
