import { randomBytes as getRandomBytes } from '@noble/hashes/utils.js';
import { FakeScheduler, flushMicrotasks } from '../testing/fake-scheduler';
import { MemoryPc } from '../testing/memory-pc';
import { MemorySocket } from '../testing/memory-socket';
import { pairWithPc } from './client-pairing';
import { HandshakeChannel } from './handshake-channel';
import { startPairingExchange } from './pairing-exchange';

const device = { deviceId: 'phone', deviceName: 'Pixel', kind: 'android' };
let scheduler, pc, code, wrongCode;

beforeEach(() => {
  scheduler = new FakeScheduler();
  pc = new MemoryPc(scheduler);
  code = pc.issueCode();
  wrongCode = code === '000000' ? '000001' : '000000';
});

function submitCode(typedCode, connector = pc) {
  return pairWithPc(
    { connector, scheduler, getRandomBytes },
    { address: pc.address, protocolVersion: 2, code: typedCode, device },
  );
}

async function submitWrongCodes(count) {
  const results = [];
  for (let index = 0; index < count; index++) results.push(await submitCode(wrongCode));
  return results;
}

function createExchange(role, exchangeCode, sessionId) {
  return startPairingExchange({
    role,
    code: exchangeCode,
    certificateFingerprint: pc.presentedFingerprint,
    sessionId,
    getRandomBytes,
  });
}

test('the right code gives both sides the same secret and pins the certificate', async () => {
  expect(await submitCode(code)).toEqual({
    kind: 'paired',
    hostId: pc.hostId,
    name: 'Office-PC',
    credentials: {
      protocolVersion: 2,
      secret: pc.registry.getSecret('phone'),
      certificateFingerprint: pc.presentedFingerprint,
    },
  });
});

test('wrong codes count down across connections', async () => {
  expect((await submitWrongCodes(5)).map((result) => result.attemptsLeft)).toEqual([4, 3, 2, 1, 0]);
});

test('the fifth failure refuses even the right code for 60 s', async () => {
  await submitWrongCodes(5);
  scheduler.advanceTime(59_000);
  expect(await submitCode(code)).toMatchObject({ kind: 'refused', attemptsLeft: 0, retryAfterMs: 1_000 });
});

test('reopening pairing does not shorten a lockout', async () => {
  await submitWrongCodes(5);
  pc.codeIssuer.close();
  pc.codeIssuer.open();
  expect(pc.codeIssuer.state.kind).toBe('locked');
});

test('a new code is issued after the lockout', async () => {
  await submitWrongCodes(5);
  scheduler.advanceTime(60_000);
  expect(await submitCode(pc.codeIssuer.state.code)).toMatchObject({ kind: 'paired' });
});

test('a code is single-use', async () => {
  await submitCode(code);
  expect(await submitCode(code)).toMatchObject({ kind: 'refused', reason: 'expired' });
});

test('a code is replaced after 2 minutes', () => {
  const firstState = pc.codeIssuer.state;
  scheduler.advanceTime(120_000);
  expect(pc.codeIssuer.state).toMatchObject({ kind: 'open', expiresAt: firstState.expiresAt + 120_000 });
});

test('pairing closes after 10 minutes', () => {
  scheduler.advanceTime(600_000);
  expect(pc.codeIssuer.state.kind).toBe('closed');
});

test('discarding a code discards its open exchanges', async () => {
  const sessionId = '11'.repeat(16);
  const exchange = createExchange('client', code, sessionId);
  const channel = new HandshakeChannel(await pc.connect(pc.address, { kind: 'unpinned' }), scheduler);
  channel.send({ t: 'pairStart', sessionId, publicShare: exchange.publicShare });
  const { publicShare } = await channel.receive('pairShare');

  pc.issueCode();
  channel.send({ t: 'pair', confirmationMac: exchange.deriveConfirmationMacs(publicShare).client, ...device });

  expect(await channel.receive('pairError')).toMatchObject({ reason: 'expired' });
});

test('a relay with its own certificate cannot pair, even with the right code', async () => {
  pc.presentedFingerprint = 'cd'.repeat(32);
  expect(await submitCode(code)).toMatchObject({ kind: 'refused', reason: 'badCode' });
});

test('the client refuses a PC that does not know the code', async () => {
  const [clientSocket, serverSocket] = MemorySocket.createPair(pc.presentedFingerprint);
  const channel = new HandshakeChannel(serverSocket, scheduler);
  const result = submitCode(code, { connect: async () => clientSocket });

  const start = await channel.receive('pairStart');
  const exchange = createExchange('server', wrongCode, start.sessionId);
  channel.send({ t: 'pairShare', publicShare: exchange.publicShare });
  await channel.receive('pair');
  channel.send({
    t: 'paired',
    secret: '22'.repeat(32),
    confirmationMac: exchange.deriveConfirmationMacs(start.publicShare).server,
  });

  expect(await result).toEqual({ kind: 'failed', reason: 'protocolError' });
});

test('a silent PC is a timeout after 10 s', async () => {
  const [clientSocket] = MemorySocket.createPair(pc.presentedFingerprint);
  const result = submitCode(code, { connect: async () => clientSocket });
  await scheduler.advanceTimeAsync(10_000);
  expect(await result).toEqual({ kind: 'failed', reason: 'timeout' });
});

test('a declined replacement keeps the stored secret', async () => {
  const { credentials } = await submitCode(code);
  pc.registry.isReplacementAllowed = false;
  expect(await submitCode(pc.issueCode())).toMatchObject({ kind: 'refused', reason: 'declined' });
  expect(pc.registry.getSecret('phone')).toBe(credentials.secret);
});

test('a replacement can be confirmed after the handshake timeout', async () => {
  await submitCode(code);
  pc.registry.confirmReplacement = () =>
    new Promise((resolve) => scheduler.scheduleTimeout(30_000, () => resolve(true)));
  const result = submitCode(pc.issueCode());
  await scheduler.advanceTimeAsync(30_000);
  expect(await result).toMatchObject({ kind: 'paired' });
});

test('the version 1 pair message is refused by a version 2 PC', async () => {
  const socket = await pc.connect(pc.address, { kind: 'unpinned' });
  socket.sendText(JSON.stringify({ t: 'pair', code, ...device }));
  await flushMicrotasks();
  expect([socket.isOpen, pc.registry.devicesById.size]).toEqual([false, 0]);
});
