import { stubNativeModule } from '../../../../test/support/stub-native-module';
import { createFileSystem } from './file-system';

function getDownloadsFreeByteCount(nativeByteCount: number): Promise<number | null> {
  const { native } = stubNativeModule<'AndroidFileSystem'>({ getDownloadsFreeByteCount: async () => nativeByteCount });
  return createFileSystem(native).getFreeByteCount(null);
}

test('Downloads reports the usable space of its volume', async () => {
  expect(await getDownloadsFreeByteCount(4096)).toBe(4096);
});

test('a usable space of 0, which is also the failure value, is reported as unknown', async () => {
  expect(await getDownloadsFreeByteCount(0)).toBeNull();
});
