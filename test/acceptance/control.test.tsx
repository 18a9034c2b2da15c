import { screen } from '@testing-library/react-native';
import { waitUntil } from '../support/wait-until';
import { launchConnectedApp, PROTOCOL_VERSIONS, waitForText } from './harness';

describe.each(PROTOCOL_VERSIONS)('protocol version %i', (protocolVersion) => {
  test('check 4: with the service off, edgeEnter is answered with controlUnavailable and a banner', async () => {
    const harness = await launchConnectedApp(protocolVersion, { isServiceRunning: false });

    await harness.sendFromPc({ t: 'edgeEnter', x: 0, y: 0.5 });

    expect(harness.pc.receivedMessages).toContainEqual({ t: 'controlUnavailable', reason: 'serviceOff' });
    expect(screen.getByText('Accessibility service is off')).toBeOnTheScreen();
    expect(harness.phone.platform.accessibility.cursor).toBeNull();
  });

  test('check 5: a press and a release 100 ms apart tap at the visible cursor', async () => {
    const harness = await launchConnectedApp(protocolVersion);
    const { accessibility } = harness.phone.platform;

    await harness.sendFromPc(
      { t: 'edgeEnter', x: 0, y: 0.5 },
      { t: 'move', dx: 120, dy: -40 },
      { t: 'button', b: 'left', down: true },
    );
    await harness.advanceTime(100);
    await harness.sendFromPc({ t: 'button', b: 'left', down: false });
    await harness.advanceTime(100);

    const expectedPosition = { x: 120, y: 1160 };
    expect(accessibility.cursor).toEqual(expectedPosition);
    expect(accessibility.touches).toEqual([{ kind: 'tap', start: expectedPosition, end: expectedPosition }]);
    await waitForText('Control active');
  });

  test('check 6: action back navigates back', async () => {
    const harness = await launchConnectedApp(protocolVersion);

    await harness.sendFromPc({ t: 'action', a: 'back' });

    expect(harness.phone.platform.accessibility.globalActions).toEqual(['back']);
  });

  test.each([
    ['Android 13', true],
    ['Android 11', false],
  ])('check 7: clipboard text is inserted into the focused field on %s', async (_version, hasInputConnection) => {
    const harness = await launchConnectedApp(protocolVersion, { hasInputConnection });
    const { textField, device } = harness.phone.platform;
    textField.focus({ hint: 'Message' });

    await harness.sendFromPc({ t: 'clipboard', text: 'hello' });

    await waitUntil(() => expect(textField.text).toBe('hello'));
    expect(device.clipboardText).toBe('hello');
  });
});
