import { MAX_PAIRING_ATTEMPTS, PAIRING_OPEN_DURATION_MS } from '@pc-mouse-control/protocol/limits';
import { when } from 'mobx';
import type { Scenario, ScenarioUser } from './scenario';
import type { ScenarioPhone } from './scenario-phone';

/** Returns the PC's code. */
export async function openPairScreen(phone: ScenarioPhone, user: ScenarioUser): Promise<string> {
  phone.announcePc();
  await user.press(/^Office-PC/);
  return phone.pc.issueCode();
}

export async function submitCode(user: ScenarioUser, code: string): Promise<void> {
  await user.fill('Pairing code', code);
  await user.press('Submit');
}

async function submitWrongCodes(phone: ScenarioPhone, user: ScenarioUser, attemptCount: number): Promise<void> {
  const wrongCode = (await openPairScreen(phone, user)) === '000000' ? '111111' : '000000';
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await submitCode(user, wrongCode);
    await when(() => phone.stores.pairing.error !== null);
  }
}

/** Submits a correct code to a PC that has removed, or still lists, this phone. */
async function pairAgain(phone: ScenarioPhone, user: ScenarioUser): Promise<void> {
  await phone.failSession('deviceRemoved');
  await user.press('Pair again');
  phone.connectionFault = null;
  await submitCode(user, phone.pc.issueCode());
}

export const pairingScenarios: Scenario[] = [
  { name: 'add-by-ip', run: (_phone, user) => user.press('Add by IP'), expectedTexts: ['shows its address'] },
  ...[
    { name: 'add-by-ip-invalid-address', host: '192.168.1', port: '', expectedTexts: ['Enter four numbers'] },
    { name: 'add-by-ip-not-local', host: '203.0.113.5', port: '', expectedTexts: ['isn’t on a local network'] },
    { name: 'add-by-ip-invalid-port', host: '192.168.1.20', port: '70000', expectedTexts: ['from 1 to 65535'] },
  ].map(({ host, port, ...scenario }): Scenario => ({
    ...scenario,
    async run(_phone, user) {
      await user.press('Add by IP');
      await user.fill('IP address', host);
      await user.fill('Port', port);
      await user.press('Continue');
    },
  })),
  {
    name: 'pair',
    async run(phone, user) {
      await openPairScreen(phone, user);
      await user.fill('Pairing code', '4821');
    },
    expectedTexts: ['Enter the 6-digit code'],
  },
  {
    name: 'pair-wrong-code',
    run: (phone, user) => submitWrongCodes(phone, user, 1),
    expectedTexts: ['Wrong code, 4 attempts left'],
  },
  {
    name: 'pair-locked',
    async run(phone, user) {
      await submitWrongCodes(phone, user, MAX_PAIRING_ATTEMPTS);
      await phone.scheduler.advanceTimeAsync(18_000);
    },
    expectedTexts: ['Too many attempts', 'Try again in 42 s'],
  },
  {
    name: 'pair-expired',
    async run(phone, user) {
      const code = await openPairScreen(phone, user);
      phone.scheduler.advanceTime(PAIRING_OPEN_DURATION_MS);
      await submitCode(user, code);
    },
    expectedTexts: ['Code expired'],
  },
  {
    name: 'pair-timeout',
    async run(phone, user) {
      phone.connectionFault = 'timeout';
      await submitCode(user, await openPairScreen(phone, user));
    },
    expectedTexts: ['The PC didn’t answer'],
  },
  {
    name: 'pair-save-failed',
    async run(phone, user) {
      phone.platform.secretStore.failure = new Error('keystore is unavailable');
      await submitCode(user, await openPairScreen(phone, user));
    },
    expectedTexts: ['The pairing couldn’t be saved'],
  },
  {
    name: 'pair-awaiting-pc',
    async run(phone, user) {
      phone.pc.registry.confirmReplacement = () => new Promise(() => undefined);
      await pairAgain(phone, user);
    },
    expectedTexts: ['Confirm on the PC'],
  },
  {
    name: 'pair-declined',
    async run(phone, user) {
      phone.pc.registry.isReplacementAllowed = false;
      await pairAgain(phone, user);
    },
    expectedTexts: ['The PC declined'],
  },
  { name: 'pair-replace', run: pairAgain, expectedTexts: ['Replace Office-PC?'] },
  {
    name: 'pair-unencrypted',
    async run(phone, user) {
      phone.platform.datagramNetwork.announcePcs([phone.createAnnouncement({ protocolVersion: 1 })]);
      await user.press(/^Office-PC/);
    },
    expectedTexts: ['This PC app is not encrypted', 'Go to Settings'],
  },
  {
    name: 'pair-downgrade-refused',
    async run(phone, user) {
      phone.announcePc();
      await user.press('Add by IP');
      await user.fill('IP address', phone.pc.address.host);
      await user.press(/^Unencrypted PC app/);
      await user.press('Continue');
    },
    expectedTexts: ['This may not be your PC'],
  },
];
