import { screen } from '@testing-library/react-native';
import { sendHello } from '../fake-pc/send-hello';
import { findFreeUdpPort } from '../support/free-port';
import { waitUntil } from '../support/wait-until';
import { launchApp, launchConnectedApp, PROTOCOL_VERSIONS, waitForText } from './harness';

describe.each(PROTOCOL_VERSIONS)('protocol version %i', (protocolVersion) => {
  test('check 1: a PC appears under Discovered within 5 s, and no PC is paired', async () => {
    const { user, phone, scheduler } = await launchApp(protocolVersion);

    await user.press('Continue');

    await waitForText('Office-PC');
    expect(screen.getByText('Discovered on network')).toBeOnTheScreen();
    expect(screen.getByText('127.0.0.1')).toBeOnTheScreen();
    expect(screen.queryByText('Not encrypted') !== null).toBe(protocolVersion === 1);
    expect(scheduler.getMonotonicMs()).toBeLessThanOrEqual(5_000);
    expect(screen.queryByText('Paired PCs')).toBeNull();
    expect(phone.stores.devices.pairedPcs).toEqual([]);
  });

  test('check 1: a PC that receives no probe appears by its own hello', async () => {
    const discoveryPorts = { listenPort: await findFreeUdpPort(), probePort: await findFreeUdpPort() };
    const { user, pc } = await launchApp(protocolVersion, { overrides: { discoveryPorts } });
    await user.press('Continue');
    expect(screen.queryByText('Office-PC')).toBeNull();

    await waitUntil(async () => {
      await sendHello(pc, discoveryPorts.listenPort);
      expect(screen.getByText('Office-PC')).toBeOnTheScreen();
    });
  });

  test('check 2: a wrong code shows 4 attempts left, and five lock the input for 60 s', async () => {
    const harness = await launchApp(protocolVersion);
    await harness.openPairScreen();
    const wrongCode = harness.pc.issueCode() === '000000' ? '111111' : '000000';

    for (const expectedText of [/4 attempts left/, /3 attempts left/, /2 attempts left/, /1 attempt left/, /60 s/]) {
      await harness.submitCode(wrongCode);
      await waitForText(expectedText);
    }
    await harness.advanceTime(59_000);
    await waitForText(/in 1 s/);
    expect(screen.getByLabelText('Pairing code')).toBeDisabled();

    await harness.advanceTime(1_000);
    await waitUntil(() => expect(screen.getByLabelText('Pairing code')).toBeEnabled());
  });

  test('check 3: a correct code saves the PC, which connects after a restart with no new pairing', async () => {
    const harness = await launchConnectedApp(protocolVersion);

    await harness.restartApp();

    await waitForText('Connected');
    expect(screen.getByText('Office-PC')).toBeOnTheScreen();
    expect(harness.phone.stores.devices.pairedPcs).toMatchObject([{ hostId: harness.pc.hostId, protocolVersion }]);
    expect(harness.phone.stores.settings.values.allowUnencryptedPairing).toBe(false);
  });
});
