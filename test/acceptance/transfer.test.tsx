import { MAX_FILE_CHUNK_BYTES } from '@pc-mouse-control/protocol/limits';
import { computeSha256 } from '@pc-mouse-control/protocol/testing/fake-file-system';
import { createContent } from '@pc-mouse-control/protocol/testing/transfer-peer';
import { ROW_CHANGE_INTERVAL_MS } from '@pc-mouse-control/protocol/transfer/transfer-row-feed';
import { screen } from '@testing-library/react-native';
import { waitUntil } from '../support/wait-until';
import { launchConnectedApp, PROTOCOL_VERSIONS } from './harness';

const CONTENT = createContent(1024 * 1024);

function sendFile(pc, sha256) {
  pc.send({ t: 'fileStart', id: 'file-1', name: 'report.pdf', size: CONTENT.length }, 'file');
  for (let offset = 0; offset < CONTENT.length; offset += MAX_FILE_CHUNK_BYTES) {
    pc.sendBinary(CONTENT.subarray(offset, offset + MAX_FILE_CHUNK_BYTES), 'file');
  }
  pc.send({ t: 'fileEnd', sha256 }, 'file');
}

function waitForRowText(harness, text) {
  return waitUntil(async () => {
    await harness.advanceTime(ROW_CHANGE_INTERVAL_MS);
    expect(screen.getByText(text)).toBeOnTheScreen();
  }, 30_000);
}

describe.each(PROTOCOL_VERSIONS)('protocol version %i', (protocolVersion) => {
  test('check 8: a 1 MB file with a wrong sha256 shows as failed, with retry available', async () => {
    const harness = await launchConnectedApp(protocolVersion);
    await harness.user.press(/^Transfer/);

    sendFile(harness.pc, 'f'.repeat(64));

    await waitForRowText(harness, '1 MB · Failed');
    expect(screen.getByText(/damaged on the way/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry report.pdf' })).toBeEnabled();
    expect(harness.phone.platform.fileSystem.filesByUri.size).toBe(0);
  });

  test('check 8: after Retry, the repeated file is stored', async () => {
    const harness = await launchConnectedApp(protocolVersion);
    await harness.user.press(/^Transfer/);
    sendFile(harness.pc, 'f'.repeat(64));
    await waitForRowText(harness, '1 MB · Failed');

    await harness.user.press('Retry report.pdf');
    if (protocolVersion === 1) await waitForRowText(harness, /Send it again from there/);
    else await waitUntil(() => expect(harness.pc.receivedMessages).toContainEqual({ t: 'fileRetry', id: 'file-1' }));
    sendFile(harness.pc, computeSha256(CONTENT));

    await waitForRowText(harness, `1 MB · Received from ${harness.pc.name}`);
    expect(harness.phone.platform.fileSystem.hashDirectory()).toEqual({ 'report.pdf': computeSha256(CONTENT) });
  });

  test('check 9: "Send to PC" on selected text sends a text message with that content', async () => {
    const { phone, pc } = await launchConnectedApp(protocolVersion);
    const text = 'Selected in another app: Größe 🙂\nsecond line';
    phone.platform.device.setForeground(false);

    phone.platform.shareInbox.shareItem({ kind: 'text', text });

    await waitUntil(() => expect(pc.receivedMessages).toContainEqual(expect.objectContaining({ t: 'text', text })));
  });

  test('check 9: with no PC connected, "Send to PC" shows a toast and sends nothing', async () => {
    const { phone, pc } = await launchConnectedApp(protocolVersion);
    phone.stores.session.disconnect();

    phone.platform.shareInbox.shareItem({ kind: 'text', text: 'hello' });

    await waitUntil(() =>
      expect(phone.platform.device.toasts).toEqual([expect.stringContaining('No PC is connected')]),
    );
    expect(pc.receivedMessages.filter(({ t }) => t === 'text')).toEqual([]);
  });
});
