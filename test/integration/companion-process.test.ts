import dgram from 'node:dgram';
import { once } from 'node:events';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SCRIPT_TEXT } from '../../companion/dev/input-script';
import { launchCompanion, startCompanionProcess, type CompanionOptions } from '../support/companion-process';
import { findFreeUdpPort } from '../support/free-port';
import { startHeadlessPhone } from '../support/headless-phone';

let cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanups.reverse()) await cleanUp();
  cleanups = [];
});

async function startDevCompanion(options: CompanionOptions = {}) {
  const companion = await startCompanionProcess({ variant: 'dev', ...options });
  cleanups.push(() => companion.stop());
  return companion;
}

async function startPairedCompanion() {
  const companion = await startDevCompanion();
  const phone = await startHeadlessPhone();
  cleanups.push(() => phone.stop());
  await phone.pairAndConnect({ address: companion.address, code: await companion.waitForPairingCode() });
  return { companion, phone };
}

async function runToExit(args: string[], variant: 'src' | 'dev') {
  const program = await launchCompanion(args, { variant });
  cleanups.push(() => program.stop());
  return { exitCode: await program.exitCode, output: program.readOutput() };
}

test('--help prints the flags and needs no desktop', async () => {
  expect(await runToExit(['--help'], 'src')).toEqual({ exitCode: 0, output: expect.stringContaining('--pair-with') });
});

test('an unknown flag is named, without a stack trace', async () => {
  const { exitCode, output } = await runToExit(['--prot', '1'], 'src');
  expect(exitCode).toBe(1);
  expect(output).toContain('--prot');
  expect(output).not.toMatch(/^\s+at /m);
});

test('a busy port is named', async () => {
  const { address } = await startDevCompanion();
  const { exitCode, output } = await runToExit(['--port', String(address.port)], 'dev');
  expect(exitCode).toBe(1);
  expect(output).toContain(`Port ${address.port} is in use`);
});

test('a busy discovery port is reported, and the companion still runs', async () => {
  const discoveryPort = await findFreeUdpPort();
  const socket = dgram.createSocket('udp4');
  cleanups.push(() => socket.close());
  await once(socket.bind(discoveryPort, '127.0.0.1'), 'listening');
  const companion = await startDevCompanion({ discoveryPort });
  await companion.waitForOutput(new RegExp(`Discovery port ${discoveryPort} is in use`));
  expect((await companion.window.getState()).diagnostics.problems).toContain('discoveryUnavailable');
});

test('a second start on the same data directory shows the running window and exits', async () => {
  const companion = await startDevCompanion();
  const { exitCode, output } = await runToExit(['--data-directory', companion.dataDirectory], 'dev');
  expect(exitCode).toBe(0);
  expect(output).toContain(`Window: ${companion.window.url}`);
});

test('a pairing survives a crash, and pairing then stays closed', async () => {
  const { companion } = await startPairedCompanion();
  await companion.kill();
  await companion.start();
  const state = await companion.window.waitForState(({ devices }) => devices[0]?.state === 'connected', 30_000);
  expect(state.pairing).toEqual({ kind: 'closed' });
});

test('Quit exits with code 0 and leaves no window address behind', async () => {
  const companion = await startDevCompanion();
  await companion.window.runCommand({ type: 'quit' });
  expect(await companion.process.exitCode).toBe(0);
  expect(await readdir(companion.dataDirectory)).not.toContain('window-url.txt');
});

test('a damaged settings file is reported and kept', async () => {
  const companion = await startDevCompanion();
  await companion.quit();
  const filePath = path.join(companion.dataDirectory, 'settings.json');
  await writeFile(filePath, '{"version":1,"da');
  await companion.start();
  await companion.waitForOutput(/settings\.json is damaged/);
  await companion.window.runCommand({ type: 'updateSettings', changes: { pushThroughPx: 20 } });
  await companion.quit();
  expect(await readFile(filePath, 'utf8')).toBe('{"version":1,"da');
});

test('Enter in the dev entry crosses, clicks, types and returns, and the text is not printed', async () => {
  const { companion, phone } = await startPairedCompanion();
  phone.platform.textField.focus();
  companion.process.writeInput!('\n');
  await companion.waitForOutput(/The pointer crossed/, 30_000);
  expect(phone.platform.textField.text).toBe(SCRIPT_TEXT);
  await companion.window.waitForState(({ pointerOwner }) => pointerOwner.kind === 'local');
  expect(companion.readOutput()).not.toContain(SCRIPT_TEXT);
});

test('--pair-with joins another companion at the given edge', async () => {
  const host = await startDevCompanion();
  const code = await host.waitForPairingCode();
  const address = `127.0.0.1:${host.address.port}`;
  const guest = await startDevCompanion({ args: ['--pair-with', address, '--pairing-code', code, '--edge', 'top'] });
  await guest.waitForOutput(/^Joined: /m);
  const { devices } = await host.window.waitForState((state) => state.devices[0]?.placement);
  expect(devices).toMatchObject([{ kind: 'pc', state: 'connected', placement: { edge: 'top' } }]);
});

test('--pair-with names a wrong code', async () => {
  const host = await startDevCompanion();
  const wrongCode = (await host.waitForPairingCode()) === '000000' ? '000001' : '000000';
  const guest = await startDevCompanion({
    args: ['--pair-with', `127.0.0.1:${host.address.port}`, '--pairing-code', wrongCode],
  });
  expect((await guest.waitForOutput(/Could not join .*/))[0]).toContain('the pairing code is wrong');
});
