import { formatAddress } from '@pc-mouse-control/protocol/address';
import type { Edge } from '@pc-mouse-control/protocol/geometry';
import { MAX_TEXT_LENGTH, RECEIVER_SILENCE_TIMEOUT_MS } from '@pc-mouse-control/protocol/limits';
import type { InputMessage, KeyMessage } from '@pc-mouse-control/protocol/messages/message';
import { flushMicrotasks } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { MemoryNetwork, type MemoryCompanion } from '../../../dev/testing/memory-companion';
import { COPY_DELAY_MS, MAX_COPY_CHECKS, PASTE_TIMEOUT_MS } from '../clipboard/clipboard-client';

let network: MemoryNetwork;
let host: MemoryCompanion;
let guest: MemoryCompanion;

beforeEach(async () => {
  network = new MemoryNetwork();
  host = await network.addCompanion('Desk');
  guest = await network.addCompanion('Laptop');
});

afterEach(() => network.close());

function joinPc(joiner: MemoryCompanion, target: MemoryCompanion, edge: Edge = 'right', code = target.issueCode()) {
  return joiner.runCommand({ type: 'joinPc', address: formatAddress(target.address), code, edge });
}

function moveMouse(companion: MemoryCompanion, dx: number, dy = 0) {
  companion.platform.capture.moveMouse(dx, dy);
  return flushMicrotasks();
}

function sendInput(...messages: InputMessage[]) {
  for (const message of messages) host.platform.capture.sendInput(message);
  return flushMicrotasks();
}

function createKey(code: string, changes: Partial<KeyMessage> = {}): KeyMessage {
  return { t: 'key', code, text: '', mods: [], ...changes };
}

describe('joining', () => {
  test('both windows show the other PC', async () => {
    expect(await joinPc(guest, host, 'left')).toEqual({ isSuccess: true });
    expect(host.getState().devices).toMatchObject([{ name: 'Laptop', kind: 'pc', placement: { edge: 'left' } }]);
    expect(guest.getState().joinedPcs).toMatchObject([{ name: 'Desk', state: 'connected', problem: null }]);
  });

  test('a wrong code gives the attempts left', async () => {
    const wrongCode = host.issueCode() === '000000' ? '000001' : '000000';
    expect(await joinPc(guest, host, 'right', wrongCode)).toMatchObject({ reason: 'badCode', attemptsLeft: 4 });
  });

  test.each([
    ['192.168.1', '123456', 'invalidHost'],
    ['8.8.8.8', '123456', 'notLocal'],
    ['192.168.1.20', '12345', 'invalidCode'],
    ['192.168.1.21', '123456', 'ownAddress'],
    [' 192,168,1,20 ', '123 456', 'expired'],
    ['192.168.1.20:9', '123456', 'companionNotRunning'],
    ['192.168.1.99', '123456', 'pcNotFound'],
  ])('address %j with code %j fails with %s', async (address, code, reason) => {
    expect(await guest.runCommand({ type: 'joinPc', address, code, edge: 'left' })).toMatchObject({ reason });
  });

  test('joining the same PC again renews the pairing once its user confirms', async () => {
    await joinPc(guest, host);
    const joining = joinPc(guest, host, 'top');
    await flushMicrotasks();
    expect(guest.getState().joinStep).toBe('confirming');
    await host.runCommand({
      type: 'answerReplacement',
      deviceId: guest.services.data.identity.hostId,
      isAllowed: true,
    });
    expect(await joining).toEqual({ isSuccess: true });
    expect(guest.getState().joinedPcs).toMatchObject([{ state: 'connected', edge: 'top' }]);
  });

  test('a PC that claims the hostId of a joined one does not replace it', async () => {
    await joinPc(guest, host);
    const impostor = await network.addCompanion('Impostor');
    const [record] = guest.services.data.joinedPcs.value;
    guest.services.data.joinedPcs.saveValue([{ ...record!, hostId: impostor.services.data.identity.hostId }]);
    await guest.stop();
    await guest.start();
    expect(await joinPc(guest, impostor)).toMatchObject({ reason: 'alreadyJoined' });
    expect(guest.getState().joinedPcs).toMatchObject([{ name: 'Desk', state: 'connected' }]);
  });
});

describe('a joined PC', () => {
  beforeEach(() => joinPc(guest, host));

  test('connects again after its own restart', async () => {
    await guest.stop();
    await guest.start();
    await flushMicrotasks();
    expect(host.getState().devices[0]?.state).toBe('connected');
  });

  test('names a stopped companion, and connects again when it is back', async () => {
    await host.stop();
    await network.scheduler.advanceTimeAsync(1000);
    expect(guest.getState().joinedPcs[0]?.problem).toBe('companionNotRunning');
    await host.start();
    await network.scheduler.advanceTimeAsync(2000);
    expect(guest.getState().joinedPcs[0]?.state).toBe('connected');
  });

  test('names its removal', async () => {
    await host.runCommand({ type: 'removeDevice', deviceId: guest.services.data.identity.hostId });
    await network.scheduler.advanceTimeAsync(1000);
    expect(guest.getState().joinedPcs).toMatchObject([{ state: 'failed', problem: 'deviceRemoved' }]);
  });

  test('refuses a changed certificate', async () => {
    await host.stop();
    rmSync(path.join(host.dataDirectory, 'identity.json'));
    await host.start();
    await network.scheduler.advanceTimeAsync(1000);
    expect(guest.getState().joinedPcs[0]?.problem).toBe('certificateChanged');
  });

  test('keeps its record when another machine sends a forged hello', async () => {
    const impostor = await network.addCompanion('Impostor');
    const previousRecords = guest.services.data.joinedPcs.value;
    await host.stop();
    await flushMicrotasks();
    const hello = { t: 'hello', v: 2, hostId: previousRecords[0]?.hostId, name: 'Forged', port: impostor.address.port };
    guest.datagramEvents.emit('datagram', JSON.stringify(hello), impostor.address);
    await flushMicrotasks();
    expect(guest.getState().joinedPcs).toMatchObject([{ isDiscovered: true, state: 'reconnecting' }]);
    expect(guest.services.data.joinedPcs.value).toEqual(previousRecords);
  });

  test('can ask for another edge', async () => {
    await guest.runCommand({ type: 'setJoinedEdge', hostId: host.services.data.identity.hostId, edge: 'bottom' });
    expect(host.getState().devices[0]?.placement?.edge).toBe('bottom');
  });

  test('stays away after leaving', async () => {
    await guest.runCommand({ type: 'leavePc', hostId: host.services.data.identity.hostId });
    await network.scheduler.advanceTimeAsync(60_000);
    expect(host.getState().devices[0]?.state).toBe('offline');
    expect(guest.services.data.joinedPcs.value).toEqual([]);
  });

  test('exchanges text with its host', async () => {
    await guest.runCommand({ type: 'sendText', peerId: guest.getState().transferPeers[0]!.peerId, text: 'hello' });
    await network.scheduler.advanceTimeAsync(1000);
    expect(host.services.transfers.getRows()).toMatchObject([{ direction: 'receive', name: 'hello' }]);
  });

  test.each([
    ['locked', () => (guest.platform.desktop.isLocked = true)],
    ['busy', () => guest.services.sharingState.setPaused(true)],
  ])('gives the pointer back when it becomes %s', async (reason, makeUnavailable) => {
    await moveMouse(host, 2000);
    makeUnavailable();
    await network.scheduler.advanceTimeAsync(100);
    expect(host.getState()).toMatchObject({ pointerOwner: { kind: 'local' }, notices: [{ reason }] });
  });

  test('does not cross back while it is controlled, when the two are paired both ways', async () => {
    await joinPc(host, guest, 'left');
    await moveMouse(host, 2000);
    await moveMouse(guest, -2000);
    expect(guest.platform.capture.isCapturing).toBe(false);
    expect(host.platform.capture.isCapturing).toBe(true);
  });

  test('ends with no pointer captured when both PCs cross at the same moment', async () => {
    await joinPc(host, guest, 'left');
    await Promise.all([moveMouse(host, 2000), moveMouse(guest, -2000)]);
    expect([host, guest].map((pc) => pc.getState().pointerOwner.kind)).toEqual(['local', 'local']);
  });

  test('is one destination when the two are paired both ways', async () => {
    await joinPc(host, guest, 'left');
    expect(host.getState().transferPeers.filter(({ isDestination }) => isDestination)).toHaveLength(1);
  });
});

describe('with the pointer on the joined PC', () => {
  const pasteKey = createKey('KeyV', { mods: ['ctrl'] });
  const click: InputMessage[] = [true, false].map((down) => ({ t: 'button', b: 'left', down }));

  beforeEach(async () => {
    await joinPc(guest, host);
    await moveMouse(host, 2000);
  });

  test('the mouse moves 1:1 and returns at the matching height', async () => {
    await moveMouse(host, 300, 100);
    expect(guest.platform.injector.position).toEqual({ x: 300, y: 640 });
    await moveMouse(host, -301);
    expect(host.platform.capture.position).toEqual({ x: 1918, y: 640 });
  });

  test('held keys and buttons are released when the link goes silent', async () => {
    await sendInput(createKey('Enter', { down: true }), click[0]!);
    host.setDroppingPackets(true);
    await network.scheduler.advanceTimeAsync(RECEIVER_SILENCE_TIMEOUT_MS);
    expect(guest.platform.injector.actions).toEqual(['down Enter', 'down left', 'up Enter', 'up left']);
  });

  test('held keys are released when the joined PC quits', async () => {
    await sendInput(createKey('ShiftLeft', { down: true }));
    await guest.stop();
    expect(guest.platform.injector.actions).toEqual(['down ShiftLeft', 'up ShiftLeft']);
  });

  test("Ctrl+V pastes the host's clipboard before the keys that follow", async () => {
    host.platform.clipboard.text = 'from the desk';
    await sendInput(pasteKey, createKey('KeyA', { text: 'a' }));
    expect(guest.platform.clipboard.text).toBe('from the desk');
    expect(guest.platform.injector.actions).toEqual([
      'down ControlLeft',
      'down KeyV',
      'up KeyV',
      'up ControlLeft',
      'type a',
    ]);
  });

  test("Ctrl+C puts the text on the host's clipboard", async () => {
    await sendInput(createKey('KeyC', { mods: ['ctrl'] }));
    guest.platform.clipboard.text = 'from the laptop';
    await network.scheduler.advanceTimeAsync(COPY_DELAY_MS);
    expect(host.platform.clipboard.text).toBe('from the laptop');
  });

  test("Ctrl+C that copies nothing leaves the host's clipboard alone", async () => {
    host.platform.clipboard.text = 'from the desk';
    guest.platform.clipboard.text = 'older text';
    await sendInput(createKey('KeyC', { mods: ['ctrl'] }));
    await network.scheduler.advanceTimeAsync(MAX_COPY_CHECKS * COPY_DELAY_MS);
    expect(host.platform.clipboard.text).toBe('from the desk');
  });

  test("a paste after copying files there keeps the joined PC's clipboard", async () => {
    host.platform.clipboard.text = 'older text';
    await sendInput(createKey('KeyC', { mods: ['ctrl'] }), pasteKey);
    expect(guest.platform.clipboard.text).toBe('');
    expect(guest.platform.injector.actions).toContain('down KeyV');
  });

  test("a paste after copying from a menu keeps the joined PC's clipboard", async () => {
    host.platform.clipboard.text = 'older text';
    await sendInput(...click);
    guest.platform.clipboard.text = 'copied from a menu';
    await sendInput(pasteKey);
    expect(guest.platform.clipboard.text).toBe('copied from a menu');
  });

  test('text over the limit pastes nothing', async () => {
    host.platform.clipboard.text = 'x'.repeat(MAX_TEXT_LENGTH + 1);
    await sendInput(pasteKey, createKey('KeyA', { text: 'a' }));
    expect(guest.platform.injector.actions).toEqual(['type a']);
  });

  test('keys continue when the clipboard request gets no answer', async () => {
    jest.spyOn(host.platform.clipboard, 'readText').mockReturnValue(new Promise(() => undefined));
    await sendInput(pasteKey, createKey('KeyA', { text: 'a' }));
    await network.scheduler.advanceTimeAsync(PASTE_TIMEOUT_MS);
    expect(guest.platform.injector.typedText).toBe('a');
  });

  test('clipboard text that was not requested is ignored', async () => {
    host.services.server.getSession(guest.services.data.identity.hostId)?.send({ t: 'clipboard', text: 'pushed' });
    await flushMicrotasks();
    expect(guest.platform.clipboard.text).toBe('');
  });
});
