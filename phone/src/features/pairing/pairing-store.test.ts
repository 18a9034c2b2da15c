import { ConnectionError } from '@pc-mouse-control/protocol/transport';
import { startMemoryPhone } from '../../../dev/fakes/memory-phone';

let phone;
let pairing;
let devices;

beforeEach(async () => {
  phone = await startMemoryPhone();
  ({ pairing, devices } = phone.stores);
  pairing.beginPairing(phone.announcement);
});

/** Each call opens a new code, so the PC never reaches its own limit. */
function submitWrongCode() {
  return pairing.submitCode(phone.pc.issueCode() === '000000' ? '111111' : '000000');
}

test('a code typed as "123 456" pairs, with the default edge, and connects', async () => {
  await phone.stores.settings.updateSettings({ defaultEdge: 'top' });
  await pairing.submitCode(phone.pc.issueCode().replace(/^.../, '$& '));
  await phone.advanceTime();

  expect(pairing.phase).toBe('paired');
  expect(devices.pairedPcs).toMatchObject([{ name: 'Office-PC', edge: 'top', protocolVersion: 2 }]);
  expect(phone.stores.session.state).toBe('connected');
});

test('a code of five digits is not sent', async () => {
  await pairing.submitCode('12345');

  expect(pairing.error).toEqual({ kind: 'invalidCode' });
  expect(phone.pc.connectionAttemptCount).toBe(0);
});

test('a second submit during an attempt is ignored', async () => {
  const code = phone.pc.issueCode();
  await Promise.all([pairing.submitCode(code), pairing.submitCode(code)]);

  expect(pairing).toMatchObject({ phase: 'paired', error: null });
});

test('an expired code is reported', async () => {
  await pairing.submitCode('123456');

  expect(pairing.error).toMatchObject({ kind: 'refused', reason: 'expired' });
});

test('a cancelled attempt stores nothing', async () => {
  const attempt = pairing.submitCode(phone.pc.issueCode());
  pairing.cancelPairing();
  await attempt;

  expect(devices.pairedPcs).toEqual([]);
});

test('a keychain failure is reported and leaves no record', async () => {
  phone.platform.secretStore.failure = new Error('keystore is unavailable');
  await pairing.submitCode(phone.pc.issueCode());

  expect(pairing).toMatchObject({ phase: 'enteringCode', error: { kind: 'saveFailed' } });
  expect(await phone.platform.database.execute('SELECT * FROM paired_pcs')).toEqual([]);
});

test('a database failure is reported and leaves no secret', async () => {
  await phone.stores.settings.getOrCreateDeviceId();
  phone.platform.database.failure = new Error('disk is full');
  await pairing.submitCode(phone.pc.issueCode());

  expect(pairing.error).toEqual({ kind: 'saveFailed' });
  expect(await phone.platform.secretStore.listKeys()).toEqual([]);
});

describe('lockout', () => {
  test('the phone counts five attempts itself, and then refuses for 60 s', async () => {
    const attemptsLeft = [];
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
      await submitWrongCode();
      attemptsLeft.push(pairing.error.attemptsLeft);
    }
    expect(attemptsLeft).toEqual([4, 3, 2, 1, 0]);
    expect(pairing.lockoutSeconds).toBe(60);

    pairing.beginPairing(phone.announcement);
    await phone.advanceTime(59_999);
    await pairing.submitCode(phone.pc.issueCode());
    expect(pairing.lockoutSeconds).toBe(1);
    expect(phone.pc.connectionAttemptCount).toBe(5);

    await phone.advanceTime(1);
    await pairing.submitCode(phone.pc.issueCode());
    expect(pairing.phase).toBe('paired');
  });

  test('a restart keeps the count of attempts', async () => {
    await submitWrongCode();
    await phone.restart();
    ({ pairing } = phone.stores);
    pairing.beginPairing(phone.announcement);

    await submitWrongCode();

    expect(pairing.error.attemptsLeft).toBe(3);
  });

  test('a restart keeps the rest of a lockout', async () => {
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) await submitWrongCode();
    await phone.advanceTime(20_000);

    await phone.restart();

    expect(phone.stores.pairing.lockoutSeconds).toBe(40);
  });

  test("the PC's lockout is counted down, and its error ends with it", async () => {
    await submitWrongCode();
    for (let attemptIndex = 0; attemptIndex < 4; attemptIndex++) phone.pc.codeIssuer.recordFailedAttempt();
    await phone.advanceTime(20_000);
    await pairing.submitCode('123456');
    expect(pairing.lockoutSeconds).toBe(40);

    await phone.advanceTime(40_000);

    expect(pairing).toMatchObject({ lockoutSeconds: 0, error: null });
  });

  test('an unreachable PC uses up no attempt', async () => {
    phone.pc.isReachable = false;
    for (let attemptIndex = 0; attemptIndex < 6; attemptIndex++) await pairing.submitCode('123456');

    expect(pairing).toMatchObject({ lockoutSeconds: 0, error: { kind: 'failed', reason: 'connectionRefused' } });
  });

  test('a peer that drops the connection does not get unlimited guesses', async () => {
    jest.spyOn(phone.pc, 'connect').mockRejectedValue(new ConnectionError('connectionLost', 'reset'));
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) await pairing.submitCode('123456');

    expect(pairing.lockoutSeconds).toBe(60);
  });
});

describe('a PC with the hostId of a stored record', () => {
  let storedPc;

  beforeEach(async () => {
    await devices.renamePc(await phone.pairPc(), 'Desk');
    [storedPc] = devices.pairedPcs;
    pairing.beginPairingAgain(storedPc);
  });

  test('replaces it only after confirmation, and inherits nothing', async () => {
    await pairing.submitCode(phone.pc.issueCode());
    expect(pairing).toMatchObject({ phase: 'confirmingReplacement', replacedPc: storedPc });
    expect(devices.pairedPcs).toEqual([storedPc]);

    await pairing.confirmReplacement();
    await phone.advanceTime();

    expect(devices.pairedPcs).toMatchObject([{ alias: null, id: expect.not.stringMatching(storedPc.id) }]);
    expect(await phone.platform.secretStore.listKeys()).toHaveLength(1);
    expect(phone.stores.session.state).toBe('connected');
  });

  test('leaves the record and its credentials when the user declines', async () => {
    const storedCredentials = await devices.loadCredentials(storedPc.id);
    await pairing.submitCode(phone.pc.issueCode());
    pairing.declineReplacement();

    expect(devices.pairedPcs).toEqual([storedPc]);
    expect(await devices.loadCredentials(storedPc.id)).toEqual(storedCredentials);
  });

  test("waits for the PC's user, and reports a refusal there", async () => {
    let answerPrompt;
    phone.pc.registry.confirmReplacement = () => new Promise((resolve) => (answerPrompt = resolve));
    const attempt = pairing.submitCode(phone.pc.issueCode());
    await phone.advanceTime();
    expect(pairing.phase).toBe('awaitingPcConfirmation');

    answerPrompt(false);
    await attempt;

    expect(pairing.error).toMatchObject({ reason: 'declined' });
  });
});

describe('version 1', () => {
  const OLD_PC = { hostId: 'old-pc', name: 'Old-PC', ip: '192.168.1.30', port: 47801, protocolVersion: 1 };

  test('is refused, without a connection, until the setting allows it', async () => {
    pairing.beginPairing(OLD_PC);
    await pairing.submitCode('123456');
    expect(pairing.unencryptedRefusal).toBe('notAllowed');
    expect(phone.pc.connectionAttemptCount).toBe(0);

    await phone.stores.settings.updateSettings({ allowUnencryptedPairing: true });

    expect(pairing.unencryptedRefusal).toBeNull();
  });

  test.each(['hostId', 'name', 'ip'])('is refused for the %s of a version 2 PC', async (fieldName) => {
    await phone.pairPc();
    await phone.stores.settings.updateSettings({ allowUnencryptedPairing: true });
    pairing.beginPairing({ ...OLD_PC, [fieldName]: phone.announcement[fieldName] });

    expect(pairing.unencryptedRefusal).toBe('knownAsEncrypted');
  });
});

describe('Add by IP', () => {
  test.each([
    ['  192.168.1.20 ', '47801'],
    ['192.168.1.20:47801', ''],
    ['192,168,1,20', ''],
  ])('takes %j with port %j, and pairs without discovery', async (hostText, portText) => {
    expect(pairing.beginPairingByAddress(hostText, portText)).toBeNull();
    await pairing.submitCode(phone.pc.issueCode());

    expect(devices.pairedPcs).toMatchObject([{ name: 'Office-PC', hostId: 'memory-pc', lastIp: '192.168.1.20' }]);
  });

  test('refuses an address outside the local network', () => {
    expect(pairing.beginPairingByAddress('203.0.113.5')).toBe('notLocal');
  });

  test('does not fall back to version 1 for a PC that announces it', () => {
    phone.platform.datagramNetwork.announcePcs([{ ...phone.announcement, protocolVersion: 1 }]);
    pairing.beginPairingByAddress('192.168.1.20');

    expect(pairing.target.protocolVersion).toBe(2);
  });
});
