import type { SourceFile } from '@pc-mouse-control/protocol/transfer/file-system';
import { createNanoEvents } from 'nanoevents';
import { Linking } from 'react-native';
import type { FileAccess, SharedItem, ShareInbox } from '../files';
import { unescapeText } from './escaped-text';
import type { NativeModules, NativeSharedItem, NativeSourceFile } from './native-modules';

function unescapeFile(file: NativeSourceFile): SourceFile {
  return { ...file, name: unescapeText(file.name) };
}

function unescapeItem(item: NativeSharedItem): SharedItem {
  return item.kind === 'text'
    ? { kind: 'text', text: unescapeText(item.text) }
    : { kind: 'files', files: item.files.map(unescapeFile) };
}

function reportSuccess(operation: Promise<unknown>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}

export function createFileAccess(native: NativeModules['AndroidFileAccess']): FileAccess {
  return {
    async pickFiles() {
      const files = await native.retainFiles(await native.showFilePicker());
      return files.map(unescapeFile);
    },
    releaseSource: (uri) => native.releaseFile(uri),
    async pickDirectory() {
      const [directoryUri = null] = await native.showDirectoryPicker();
      if (directoryUri !== null) await native.retainDirectory(directoryUri);
      return directoryUri;
    },
    async getDirectoryName(directoryUri) {
      const name = await native.getDirectoryName(directoryUri);
      return name === null ? null : unescapeText(name);
    },
    releaseDirectory: (directoryUri) => native.releaseDirectory(directoryUri),
    releaseAll: () => native.releaseAll(),
    openFile: (uri) => reportSuccess(native.openFile(uri)),
    openLink: (url) => reportSuccess(Linking.openURL(url)),
  };
}

export function createShareInbox(native: NativeModules['AndroidShareInbox']): ShareInbox {
  const events: ShareInbox['events'] = createNanoEvents();
  native.addListener('onItemsAvailable', () => events.emit('itemsAvailable'));
  return { events, takeItems: async () => (await native.takeItems()).map(unescapeItem) };
}
