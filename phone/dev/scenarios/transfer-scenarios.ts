import type { PeerLink } from '@pc-mouse-control/protocol/connection/peer-link';
import { MAX_FILE_CHUNK_BYTES, MAX_TEXT_LENGTH } from '@pc-mouse-control/protocol/limits';
import { computeSha256 } from '@pc-mouse-control/protocol/testing/fake-file-system';
import { BATCH_END_DELAY_MS } from '@pc-mouse-control/protocol/transfer/batch-tracker';
import type { Scenario, ScenarioUser } from './scenario';
import type { ScenarioPhone } from './scenario-phone';

const ZERO_CHUNK = new Uint8Array(MAX_FILE_CHUNK_BYTES);
const LONG_NAME = 'Quarterly report for the board with all appendices and comments final 2027.pdf';
const MESSAGE = 'The meeting moved to room 4.12.\nBring the signed forms and the projector adapter.';

/** Connects, and returns the PC's end of the link. */
export async function connectPcLink(phone: ScenarioPhone): Promise<PeerLink> {
  const opening = new Promise<PeerLink>((resolve) => {
    phone.pc.server.events.on('sessionOpen', (session) => session.events.on('linkOpen', resolve));
  });
  await phone.connectPc();
  return opening;
}

/** Sends a whole file of zeros from the PC. */
export function sendFileFromPc({ fileChannel }: PeerLink, name: string, size: number, sha256?: string): void {
  const bytes = ZERO_CHUNK.subarray(0, size);
  fileChannel.send({ t: 'fileStart', id: name, name, size });
  fileChannel.socket.sendBinary(bytes);
  fileChannel.send({ t: 'fileEnd', sha256: sha256 ?? computeSha256(bytes) });
}

/** Sends the first 40 MB of a larger file from the PC, at 20 MB/s. */
export async function startLargeFileFromPc(phone: ScenarioPhone, { fileChannel }: PeerLink): Promise<void> {
  fileChannel.send({ t: 'fileStart', id: 'video', name: 'Holiday video.mp4', size: 96 * 1024 * 1024 });
  for (let index = 0; index < 160; index++) {
    fileChannel.socket.sendBinary(ZERO_CHUNK);
    await phone.scheduler.advanceTimeAsync(12.5);
  }
}

/** The first file's source never answers, so the others stay queued. */
async function queueFiles(phone: ScenarioPhone, names: string[]): Promise<void> {
  const { fileSystem, fileAccess } = phone.platform;
  fileSystem.openReader = () => new Promise(() => undefined);
  const content = new Uint8Array(3_400_000);
  fileAccess.filesToPick = names.map((name) => fileSystem.addSource(name, content));
  await phone.stores.transfers.pickAndSendFiles();
}

/** Shows the tab after `prepare`, when the rows are current. The result's toast goes to the notification instead. */
async function showTransferTab(
  phone: ScenarioPhone,
  user: ScenarioUser,
  prepare?: (link: PeerLink) => void | Promise<void>,
): Promise<void> {
  const link = await connectPcLink(phone);
  phone.platform.device.setForeground(false);
  await prepare?.(link);
  await phone.scheduler.advanceTimeAsync(2 * BATCH_END_DELAY_MS);
  phone.platform.device.setForeground(true);
  await user.press(/^Transfer/);
}

function sendHistory(link: PeerLink): void {
  link.sessionChannel.send({ t: 'text', text: MESSAGE });
  link.sessionChannel.send({ t: 'text', text: 'https://example.com/recipes/lentil-soup' });
  sendFileFromPc(link, LONG_NAME, 248_000);
  sendFileFromPc(link, 'Floor plan.png', 96_000);
}

export const transferScenarios: Scenario[] = [
  {
    name: 'transfer-not-connected',
    run: (_phone, user) => user.press(/^Transfer/),
    expectedTexts: ['No PC is connected', 'No transfers yet'],
  },
  {
    name: 'transfer-empty',
    run: (phone, user) => showTransferTab(phone, user),
    expectedTexts: ['With Office-PC', 'Send files', 'No transfers yet'],
  },
  {
    name: 'transfer-history',
    run: (phone, user) => showTransferTab(phone, user, sendHistory),
    expectedTexts: ['Earlier', 'Floor plan.png', 'Received from Office-PC'],
  },
  {
    name: 'transfer-running',
    run: (phone, user) =>
      showTransferTab(phone, user, async (link) => {
        sendHistory(link);
        await startLargeFileFromPc(phone, link);
      }),
    expectedTexts: ['Active', '40 MB of 96 MB', 'MB/s · 3 s left'],
  },
  {
    name: 'transfer-queue',
    run: (phone, user) =>
      showTransferTab(phone, user, () =>
        queueFiles(
          phone,
          Array.from({ length: 2_000 }, (_, index) => `IMG_${2_000 + index}.jpg`),
        ),
      ),
    expectedTexts: ['2,000 files', 'Queued', 'Cancel all'],
  },
  {
    name: 'transfer-cancel-all',
    async run(phone, user) {
      await showTransferTab(phone, user, () => queueFiles(phone, ['Scan 1.pdf', 'Scan 2.pdf', 'Voice note.m4a']));
      await user.press('Cancel all');
    },
    expectedTexts: ['Cancel 3 transfers?'],
  },
  {
    name: 'transfer-interrupted',
    run: (phone, user) =>
      showTransferTab(phone, user, async (link) => {
        await startLargeFileFromPc(phone, link);
        phone.connectionFault = 'noAnswerYet';
        link.sessionChannel.close();
      }),
    expectedTexts: ['Connecting to your PC', '40 MB of 96 MB · Waiting for Office-PC'],
  },
  {
    name: 'transfer-failed',
    run: (phone, user) =>
      showTransferTab(phone, user, (link) => {
        phone.platform.fileSystem.freeByteCount = 200_000_000;
        link.fileChannel.send({ t: 'fileStart', id: 'song', name: 'Demo.mp3', size: 4_100_000 });
        link.fileChannel.send({ t: 'fileCancel', id: 'song' });
        link.fileChannel.send({ t: 'fileStart', id: 'backup', name: 'Backup.zip', size: 1_400_000_000 });
        sendFileFromPc(link, 'Contract.docx', 52_000, 'f'.repeat(64));
      }),
    expectedTexts: ['Not enough space on this phone', 'damaged on the way', 'Cancelled on Office-PC', 'Retry all'],
  },
  {
    name: 'transfer-directory-unavailable',
    run: (phone, user) =>
      showTransferTab(phone, user, async (link) => {
        await phone.stores.transfers.chooseReceiveDirectory();
        phone.platform.fileSystem.unavailableDirectoryUris.add(phone.platform.fileAccess.directoryToPick);
        sendFileFromPc(link, 'Floor plan.png', 96_000);
      }),
    expectedTexts: ['The receive folder can’t be used', 'Choose folder'],
  },
  {
    name: 'transfer-send-text',
    async run(phone, user) {
      await showTransferTab(phone, user);
      await user.press('Send text');
      await user.fill('Text or link', MESSAGE);
    },
    expectedTexts: ['Send text to Office-PC', `${MESSAGE.length} of 100,000 characters`],
  },
  {
    name: 'transfer-send-text-too-long',
    async run(phone, user) {
      await showTransferTab(phone, user);
      await user.press('Send text');
      await user.fill('Text or link', 'Long text '.repeat(MAX_TEXT_LENGTH / 10 + 2));
    },
    expectedTexts: ['20 characters too many'],
  },
  {
    name: 'transfer-text-details',
    async run(phone, user) {
      await showTransferTab(phone, user, sendHistory);
      await user.press(/^The meeting moved/);
    },
    expectedTexts: ['projector adapter', 'Remove from list'],
  },
  {
    name: 'transfer-file-details',
    async run(phone, user) {
      await showTransferTab(phone, user, sendHistory);
      await user.press(/^Quarterly report/);
    },
    expectedTexts: [LONG_NAME, 'Remove from list'],
  },
  {
    name: 'transfer-clear',
    async run(phone, user) {
      await showTransferTab(phone, user, sendHistory);
      await user.press('Clear');
    },
    expectedTexts: ['Clear the list?'],
  },
];
