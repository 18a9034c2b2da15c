import { hexToBytes, randomBytes as getRandomBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { MAX_QUEUE_BYTES } from '../limits';
import { handshakeMessageSchema } from '../messages/handshake';
import { FakeScheduler, flushMicrotasks } from '../testing/fake-scheduler';
import { MemoryPc } from '../testing/memory-pc';
import { MemorySocket } from '../testing/memory-socket';
import { createSchemaArbitrary } from '../testing/schema-arbitrary';
import { authenticateToServer } from './authentication';
import { pairWithPc } from './client-pairing';
import { HandshakeChannel } from './handshake-channel';
import { startPairingExchange } from './pairing-exchange';

const SECRET = '33'.repeat(32);
const FINGERPRINT = 'ab'.repeat(32);
/** Pairing and authentication both take four messages. */
const CUT_POSITIONS = [0, 1, 2, 3];
let scheduler, pc, sentTexts;

beforeEach(() => {
  scheduler = new FakeScheduler();
  pc = new MemoryPc(scheduler);
  sentTexts = [];
});

/** Returns a socket to `pc` that delivers `messageCount` messages in total, and loses the next with the connection. */
async function openFailingSocket(messageCount) {
  const clientSocket = await pc.connect(pc.address, { kind: 'unpinned' });
  for (const socket of [clientSocket, pc.sockets.at(-1)]) {
    const sendText = socket.sendText.bind(socket);
    socket.sendText = (text) => (sentTexts.push(text) > messageCount ? socket.close() : sendText(text));
  }
  return clientSocket;
}

function pairOver(socket, code) {
  const device = { deviceId: 'phone', deviceName: 'Pixel', kind: 'android' };
  const dependencies = { connector: { connect: async () => socket }, scheduler, getRandomBytes };
  return pairWithPc(dependencies, { address: pc.address, protocolVersion: 2, code, device });
}

function authenticateOver(socket) {
  const options = { deviceId: 'phone', key: hexToBytes(SECRET), channelKind: 'session', getRandomBytes };
  return authenticateToServer(new HandshakeChannel(socket, scheduler), options);
}

async function expectNothingLeft() {
  pc.codeIssuer.close();
  await flushMicrotasks();
  expect(pc.server.getSession('phone')).toBeUndefined();
  expect(pc.sockets.filter((socket) => socket.isOpen)).toEqual([]);
  expect(scheduler.pendingTimeoutCount).toBe(0);
}

test.each(CUT_POSITIONS)('a disconnect after %i pairing messages leaks no code, socket or timer', async (count) => {
  const code = pc.issueCode();
  expect(await pairOver(await openFailingSocket(count), code)).toEqual({ kind: 'failed', reason: 'connectionLost' });
  expect(sentTexts).toHaveLength(count + 1);
  expect(sentTexts.join()).not.toContain(`"${code}"`);
  await expectNothingLeft();
});

test.each(CUT_POSITIONS)('a disconnect after %i auth messages leaks no secret, session or timer', async (count) => {
  await pc.registry.saveDevice({ deviceId: 'phone', name: 'Pixel', kind: 'android', secret: SECRET });
  await expect(authenticateOver(await openFailingSocket(count))).rejects.toMatchObject({ reason: 'connectionLost' });
  expect(sentTexts).toHaveLength(count + 1);
  expect(sentTexts.join()).not.toContain(SECRET);
  await expectNothingLeft();
});

test('a peer that sends over 4 MB during the handshake is disconnected', async () => {
  const [socket, peerSocket] = MemorySocket.createPair();
  new HandshakeChannel(socket, scheduler);
  peerSocket.sendBinary(new Uint8Array(MAX_QUEUE_BYTES + 1));
  await flushMicrotasks();
  expect(socket.isOpen).toBe(false);
});

describe('a PC without the code or the secret', () => {
  const options = { code: '654321', certificateFingerprint: FINGERPRINT, sessionId: '11'.repeat(16), getRandomBytes };
  const { publicShare } = startPairingExchange({ ...options, role: 'server' });
  const anyReply = createSchemaArbitrary(handshakeMessageSchema);
  const createReplies = (validFirstReply) =>
    fc.tuple(fc.oneof(fc.constant(validFirstReply), anyReply), anyReply, anyReply);

  function openScriptedSocket(replies) {
    const [socket, pcSocket] = MemorySocket.createPair(FINGERPRINT);
    pcSocket.events.on('text', async () => {
      for (const reply of replies) pcSocket.sendText(JSON.stringify(reply));
      await flushMicrotasks();
      pcSocket.close();
    });
    return socket;
  }

  test('cannot pair, whatever it replies', () =>
    fc.assert(
      fc.asyncProperty(createReplies({ t: 'pairShare', publicShare }), async (replies) => {
        expect((await pairOver(openScriptedSocket(replies), '123456')).kind).not.toBe('paired');
        expect(scheduler.pendingTimeoutCount).toBe(0);
      }),
      { seed: 1, numRuns: 100 },
    ));

  test('cannot authenticate, whatever it replies', () =>
    fc.assert(
      fc.asyncProperty(createReplies({ t: 'authChallenge', nonce: '44'.repeat(32) }), async (replies) => {
        await expect(authenticateOver(openScriptedSocket(replies))).rejects.toHaveProperty('reason');
      }),
      { seed: 1, numRuns: 200 },
    ));
});
