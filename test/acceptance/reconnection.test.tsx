import { launchConnectedApp, PROTOCOL_VERSIONS, waitForText } from './harness';

describe.each(PROTOCOL_VERSIONS)('protocol version %i', (protocolVersion) => {
  test('check 12: a stopped PC leads to reconnecting, and to failed after 31 s', async () => {
    const harness = await launchConnectedApp(protocolVersion);

    await harness.pc.stop();
    await waitForText('Reconnecting');
    await harness.advanceTime(30_999);
    expect(harness.phone.stores.session.state).toBe('reconnecting');

    await harness.advanceTime(1);
    await waitForText('Connection failed');
    expect(harness.phone.stores.session.state).toBe('failed');
  });
});
