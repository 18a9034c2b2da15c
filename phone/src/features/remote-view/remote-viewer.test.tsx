import { flushMicrotasks } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { remoteViewScenarios } from '../../../dev/scenarios/remote-view-scenarios';
import { componentUser, renderScenario } from '../../../dev/scenarios/render-scenario';

let phone, inputMessages;

beforeEach(async () => {
  phone = await renderScenario(remoteViewScenarios.find(({ name }) => name === 'remote-touch-guide'));
  inputMessages = [];
  phone.pc.server
    .getSession(phone.stores.settings.values.deviceId)
    .events.on('message', (message) => inputMessages.push(message));
});

afterEach(() => act(() => phone.stores.dispose()));

test('a touch on the picture clicks the PC at that point', async () => {
  const surface = screen.getByLabelText('The PC’s screen');
  await act(async () => {
    surface.props.onLayout({ nativeEvent: { layout: { width: 400, height: 800 } } });
    surface.props.onResponderStart({ nativeEvent: { touches: [{ pageX: 100, pageY: 400 }] } });
    surface.props.onResponderEnd({ nativeEvent: { touches: [] } });
    await flushMicrotasks();
  });
  expect(inputMessages).toEqual([
    { t: 'moveTo', x: 0.25, y: 0.5 },
    { t: 'button', b: 'left', down: true },
    { t: 'button', b: 'left', down: false },
  ]);
});

test('Ctrl and a typed letter send a shortcut', async () => {
  await componentUser.press('Keyboard');
  await componentUser.press('Ctrl');
  const field = screen.getByLabelText('Type on the PC');
  fireEvent.changeText(field, `${field.props.value}s`);
  await act(flushMicrotasks);
  expect(inputMessages).toEqual([{ t: 'key', code: '', text: 's', mods: ['ctrl'] }]);
});

test('the toolbar collapses to a handle when idle', async () => {
  await componentUser.press('Got it');
  expect(await screen.findByLabelText('Show toolbar', {}, { timeout: 20_000 })).toBeOnTheScreen();
});

test('the screen stays awake while the setting is on', async () => {
  await act(() => phone.stores.settings.updateSettings({ keepAwake: true }));
  expect(phone.uiPlatform.isAwake).toBe(true);
});

test('Close restores the system bars', async () => {
  expect(phone.uiPlatform.isImmersive).toBe(true);
  await componentUser.press('Close');
  expect(phone.uiPlatform.isImmersive).toBe(false);
});
