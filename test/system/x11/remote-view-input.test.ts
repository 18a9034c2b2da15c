import { waitUntil } from '../../support/wait-until';
import { openRecordingWindow } from './support/recording-window';
import { RemoteViewFixture } from './support/remote-view-fixture';

let fixture;
let viewer;
let window;
beforeEach(async () => {
  fixture = new RemoteViewFixture();
  await fixture.start({ width: 1280, height: 720 });
  viewer = fixture.viewer;
  window = await openRecordingWindow(fixture.display);
  await viewer.openView();
  // One dp is two pixels of the PC.
  viewer.store.viewport.setViewSize({ width: 640, height: 360 });
});
afterEach(() => fixture.stop());

function waitForButtons(...expectedButtons) {
  return waitUntil(() => expect(window.getButtons()).toEqual(expectedButtons));
}

async function holdFinger(point) {
  const hold = new Promise((resolve) => viewer.store.pointer.events.on('hold', resolve));
  viewer.store.gestures.updateTouches([point]);
  await hold;
}

describe('Touch mode', () => {
  test('a tap clicks and a two-finger tap right-clicks at that point', async () => {
    viewer.performGesture([{ x: 100, y: 50 }]);
    viewer.performGesture([
      { x: 180, y: 100 },
      { x: 220, y: 100 },
    ]);

    await waitForButtons('+1@200,100', '-1@200,100', '+3@400,200', '-3@400,200');
  });

  test('holding and moving drags', async () => {
    await holdFinger({ x: 100, y: 50 });
    viewer.performGesture([{ x: 150, y: 100 }]);

    await waitForButtons('+1@200,100', '-1@300,200');
  });

  test('two fingers moving up scroll down', async () => {
    const getFingers = (y) => [
      { x: 80, y },
      { x: 120, y },
    ];
    viewer.performGesture(getFingers(150), getFingers(86));

    await waitForButtons('+5@200,300', '-5@200,300', '+5@200,300', '-5@200,300');
  });

  test('stopping the view on the PC during a drag releases the button', async () => {
    await holdFinger({ x: 100, y: 50 });
    viewer.store.gestures.updateTouches([{ x: 150, y: 100 }]);
    await waitForButtons('+1@200,100');
    await fixture.companion.window.runCommand({ type: 'stopSharing' });

    await waitForButtons('+1@200,100', '-1@300,200');
  });
});

test('Cursor mode moves the pointer with the finger, and a tap anywhere clicks under the pointer', async () => {
  viewer.store.setMode('cursor');
  viewer.performGesture([{ x: 300, y: 200 }], [{ x: 250, y: 240 }]);
  viewer.performGesture([{ x: 10, y: 10 }]);

  await waitUntil(() => expect(window.getButtons()).toHaveLength(2));
  const { x, y } = await fixture.display.getPointerPosition();
  expect(window.getButtons()).toEqual([`+1@${x},${y}`, `-1@${x},${y}`]);
  expect(x).toBeLessThan(640 - 40);
  expect(y).toBeGreaterThan(360 + 30);
});

describe('Keyboard mode', () => {
  beforeEach(() => viewer.store.setMode('keyboard'));

  test('a tap clicks, and any Unicode text is typed', async () => {
    const { keyboard } = viewer.store;
    viewer.performGesture([{ x: 100, y: 50 }]);
    keyboard.setFieldText(`${keyboard.fieldText}Größe 你好 🙂`);

    await waitForButtons('+1@200,100', '-1@200,100');
    await waitUntil(() => expect(window.getText()).toBe('Größe 你好 🙂'));
  });

  test('the key row and a latched modifier press real keys', async () => {
    const { keyboard } = viewer.store;
    keyboard.pressKey('ArrowLeft');
    keyboard.toggleModifier('ctrl');
    keyboard.setFieldText(`${keyboard.fieldText}a`);

    await waitUntil(() => expect(window.getKeys()).toEqual(['+Left', '-Left', '+Control_L', '+a', '-a', '-Control_L']));
  });
});
