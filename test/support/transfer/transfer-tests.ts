import fs from 'node:fs/promises';
import path from 'node:path';
import { dropFiles } from './drop-files';
import { hashVisibleFiles, type TransferSetup } from './transfer-setup';

const SIZES_BY_NAME = { 'empty.txt': 0, 'Größe 🙂.pdf': 20_000, 'one-chunk.bin': 262_144, 'video.mp4': 30_000_001 };

/** Declares the tests that hold for the companion on every desktop. */
export function declareTransferTests(getSetup: () => TransferSetup): void {
  afterEach(() => getSetup().clearTransfers());

  test('files move in both directions at once, byte-identical', async () => {
    const setup = getSetup();
    const [pcSources, phoneSources] = [
      await setup.createSources(SIZES_BY_NAME),
      await setup.createSources(SIZES_BY_NAME),
    ];

    await dropFiles(setup.companion.window, pcSources.paths);
    await setup.phone.callMethod('sendFiles', phoneSources.paths);

    await setup.waitUntilDone(2 * pcSources.paths.length);
    expect(await hashVisibleFiles(setup.phone.receiveDirectory)).toEqual(pcSources.hashes);
    expect(await hashVisibleFiles(setup.companion.receiveDirectory)).toEqual(phoneSources.hashes);
  });

  test('unsafe names are saved inside the receive directory, and an existing file is kept', async () => {
    const setup = getSetup();
    const { receiveDirectory } = setup.companion;
    await fs.writeFile(path.join(receiveDirectory, 'a.pdf'), 'existing');
    const { paths } = await setup.createSources({ 'a|b:c?.txt': 1, 'CON.txt': 1, 'x.': 1, '..\\y': 1, 'a.pdf': 1 });

    await setup.phone.callMethod('sendFiles', paths);

    await setup.waitUntilDone(paths.length);
    const names = Object.keys(await hashVisibleFiles(receiveDirectory));
    expect(names.sort()).toEqual(['_CON.txt', 'a (1).pdf', 'a.pdf', 'a_b_c_.txt', 'x', 'y']);
    expect(await fs.readFile(path.join(receiveDirectory, 'a.pdf'), 'utf8')).toBe('existing');
  });

  test('a photo keeps its modification date', async () => {
    const setup = getSetup();
    const { paths } = await setup.createSources({ 'photo.jpg': 1_000 });
    const modifiedAt = new Date(Date.UTC(2021, 6, 4, 10));
    await fs.utimes(paths[0]!, modifiedAt, modifiedAt);

    await setup.phone.callMethod('sendFiles', paths);

    await setup.waitUntilDone(1);
    expect((await fs.stat(path.join(setup.companion.receiveDirectory, 'photo.jpg'))).mtimeMs).toBe(
      modifiedAt.getTime(),
    );
  });

  test('text moves in both directions', async () => {
    const { companion, phone } = getSetup();
    const peerId = (await companion.window.getState()).transferPeers[0]!.peerId;

    await companion.window.runCommand({ type: 'sendText', peerId, text: 'from the PC' });
    await phone.callMethod('shareText', 'from the phone');

    await getSetup().waitUntilDone(2);
    const createRow = (name: string): unknown => expect.objectContaining({ direction: 'receive', name });
    expect(await companion.window.getTransferRows()).toContainEqual(createRow('from the phone'));
    expect(await phone.callMethod('getRows')).toContainEqual(createRow('from the PC'));
  });
}
