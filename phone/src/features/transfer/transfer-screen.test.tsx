import { recordMessages } from '@pc-mouse-control/protocol/testing/memory-link';
import { ROW_CHANGE_INTERVAL_MS } from '@pc-mouse-control/protocol/transfer/transfer-row-feed';
import { act, screen } from '@testing-library/react-native';
import { componentUser as user, renderScenario } from '../../../dev/scenarios/render-scenario';
import { connectPcLink, sendFileFromPc, startLargeFileFromPc } from '../../../dev/scenarios/transfer-scenarios';

let phone, link;

async function runOnPc(runAction) {
  await act(async () => {
    await runAction();
    await phone.scheduler.advanceTimeAsync(2 * ROW_CHANGE_INTERVAL_MS);
  });
}

beforeEach(async () => {
  phone = await renderScenario({
    async run(scenarioPhone) {
      link = await connectPcLink(scenarioPhone);
      await user.press(/^Transfer/);
    },
  });
});

test('Send files sends what the picker returns', async () => {
  const messages = recordMessages(link.fileChannel);

  await user.press('Send files');
  await runOnPc(() => undefined);

  expect(messages).toContainEqual(expect.objectContaining({ t: 'fileStart', name: 'Notes from the phone.txt' }));
});

test('a draft survives closing the sheet, and is sent from it', async () => {
  const messages = recordMessages(link.sessionChannel);
  await user.press('Send text');
  await user.fill('Text or link', 'hello');
  await user.press('Close');
  await user.press('Send text');

  await user.press('Send');

  expect(messages).toContainEqual(expect.objectContaining({ t: 'text', text: 'hello' }));
  expect(screen.getByText('Text · Sent to Office-PC')).toBeTruthy();
});

test('Cancel stops a running file and offers Retry', async () => {
  const messages = recordMessages(link.fileChannel);
  await runOnPc(() => startLargeFileFromPc(phone, link));
  phone.platform.fileSystem.filesByUri.forEach((file) => (file.chunks = []));

  await user.press('Cancel Holiday video.mp4');
  await user.press('Retry Holiday video.mp4');

  expect(messages.slice(-2)).toEqual([
    { t: 'fileCancel', id: 'video' },
    { t: 'fileRetry', id: 'video' },
  ]);
});

test('a received file opens only on request', async () => {
  await runOnPc(() => sendFileFromPc(link, 'a.pdf', 100));
  expect(phone.platform.fileAccess.openedUris).toEqual([]);

  await user.press('Open a.pdf');

  expect(phone.platform.fileAccess.openedUris).toEqual(['fake://Downloads/a.pdf']);
});

test('received text is copied with its line breaks', async () => {
  await runOnPc(() => link.sessionChannel.send({ t: 'text', text: 'one\ntwo' }));

  await user.press('Copy one two');

  expect(phone.platform.device.clipboardText).toBe('one\ntwo');
});

test('a received link opens', async () => {
  await runOnPc(() => link.sessionChannel.send({ t: 'text', text: 'https://example.com/a' }));

  await user.press(/^Open link/);

  expect(phone.platform.fileAccess.openedUris).toEqual(['https://example.com/a']);
});

test('Clear empties the list and keeps the received file', async () => {
  await runOnPc(() => sendFileFromPc(link, 'a.pdf', 100));

  await user.press('Clear');
  await user.press('Clear list');

  expect(await screen.findByText('No transfers yet')).toBeTruthy();
  expect(phone.platform.fileSystem.hashDirectory()).toHaveProperty(['a.pdf']);
});

test('10,000 rows mount only those near the viewport', async () => {
  await runOnPc(() => {
    for (let index = 0; index < 10_000; index++) link.sessionChannel.send({ t: 'text', text: `note ${index}` });
  });

  expect(screen.getByText('note 9999')).toBeTruthy();
  expect(screen.getAllByText(/^note /).length).toBeLessThan(100);
});
