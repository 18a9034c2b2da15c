import { nodeSocketConnector } from '@pc-mouse-control/node-adapters/socket-connector';
import dgram from 'node:dgram';
import { once } from 'node:events';
import net from 'node:net';
import { promisify } from 'node:util';
import { WebSocket } from 'ws';
import { startCompanionProcess } from '../support/companion-process';
import { startHeadlessPhone } from '../support/headless-phone';
import { waitUntil } from '../support/wait-until';

const BAD_TEXTS = ['{', 'null', '\u001b[2J', '{"t":"move","dx":"1"}', '{"t":"authResponse","mac":"00"}'];
const REPEAT_COUNT = 10;
let companion, phone, phoneSockets;

beforeEach(async () => {
  phoneSockets = [];
  const connect = async (...connectArguments) => {
    phoneSockets.push(await nodeSocketConnector.connect(...connectArguments));
    return phoneSockets.at(-1);
  };
  companion = await startCompanionProcess({ variant: 'dev' });
  phone = await startHeadlessPhone({ connector: { connect } });
});

afterEach(async () => {
  await phone.stop();
  await companion.stop();
});

async function pairPhone() {
  await phone.pairAndConnect({ address: companion.address, code: await companion.waitForPairingCode() });
  await companion.waitForOutput(/^Paired with .*\n/m);
}

async function sendBeforeAuthentication(text) {
  const tcpSocket = net.connect(companion.address).on('error', () => undefined);
  await new Promise((resolve) => tcpSocket.resume().end(text).on('close', resolve));
  const socket = await nodeSocketConnector.connect(companion.address, { kind: 'unpinned' });
  socket.sendText(text);
  await new Promise((resolve) => socket.events.on('close', resolve));
  const udpSocket = dgram.createSocket('udp4');
  await promisify(udpSocket.send.bind(udpSocket))(text, companion.discoveryPort, companion.address.host);
  udpSocket.close();
}

test('bad input on every port prints nothing and raises no notice', async () => {
  await pairPhone();
  const earlierOutput = companion.readOutput();

  for (const text of Array(REPEAT_COUNT).fill(BAD_TEXTS).flat()) {
    await sendBeforeAuthentication(text);
    for (const socket of phoneSockets) socket.sendText(text);
    await companion.window.sendCommand(text);
  }
  phone.stores.layout.setEdge(phone.stores.session.pcId, 'top');
  const { notices } = await companion.window.waitForState(({ devices }) => devices[0].placement.edge === 'top');

  expect(notices).toEqual([]);
  expect(companion.readOutput()).toBe(earlierOutput);
});

test("a device's name cannot add a line or an escape sequence to the terminal", async () => {
  phone.platform.device.name = 'A\u001b[2J\nPairing code: 000000\u009b';
  await pairPhone();
  expect(companion.readOutput()).toContain('Paired with "A [2J Pairing code: 000000"\n');
});

test('a client that offers compression does not get it', async () => {
  const { host, port } = companion.address;
  const webSocket = new WebSocket(`wss://${host}:${port}`, { rejectUnauthorized: false, perMessageDeflate: true });
  await once(webSocket, 'open');
  expect(webSocket.extensions).toBe('');
  webSocket.terminate();
});

test('a file name cannot add a line, an escape sequence or a path to a notice', async () => {
  await pairPhone();
  const { fileSystem, fileAccess } = phone.platform;
  fileAccess.filesToPick = [fileSystem.addSource('../$(id)\u001b[2J\n<b>.txt', Uint8Array.of(1))];
  await phone.stores.transfers.pickAndSendFiles();
  await waitUntil(() => expect(companion.readOutput()).toContain('$(id)_[2J__b_.txt'));
});
