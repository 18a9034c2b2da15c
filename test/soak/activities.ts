import assert from 'node:assert/strict';
import { waitUntil } from '../support/wait-until';
import { openRecordingWindow } from '../system/x11/support/recording-window';
import { SCREEN_SIZE, STEP_TIMEOUT_MS, type Station } from './station';

const TYPED_TEXT = 'soak Test 123';
const EDGE_POINT = { x: SCREEN_SIZE.width - 20, y: 240 };
const MIN_FRAME_COUNT = 5;

/** Input that is held down when the fault strikes. */
export interface HeldInput {
  /** Resolves once the receiving side has let go by itself. The user is still holding on. */
  waitForRelease(): Promise<void>;
  /** The user lets go and ends the activity. */
  finish(): Promise<void>;
}

function waitForStep<Result>(assertion: () => Result | Promise<Result>): Promise<Result> {
  return waitUntil(assertion, STEP_TIMEOUT_MS);
}

/** Fails unless the PC's pointer follows the mouse, and its window gets an unmodified key and a click. */
export async function checkLocalInput({ display }: Station): Promise<void> {
  const window = await openRecordingWindow(display);
  await waitForStep(async () => {
    await display.warpPointer(100, 300);
    await display.movePointerBy(10, 10);
    assert.deepEqual(await display.getPointerPosition(), { x: 110, y: 310 }, 'the PC does not have its pointer');
  });
  await display.runXdotool('key', 'a', 'click', 1);
  await waitUntil(() => {
    assert.deepEqual([...window.getKeys(), ...window.getButtons()], ['+a', '-a', '+1@110,310', '-1@110,310']);
  });
  assert.equal(window.getText(), 'a');
  await window.close();
}

/** Crosses to the phone, types, scrolls, and then holds Shift, an arrow key and the left button in a drag. */
async function beginControl({ display, phone }: Station): Promise<HeldInput> {
  const { accessibility, textField } = phone.platform;
  textField.focus();
  await waitForStep(async () => {
    if (accessibility.cursor === null) await display.warpPointer(EDGE_POINT.x, EDGE_POINT.y);
    await display.movePointerBy(30, 0);
    assert.ok((accessibility.cursor?.x ?? 0) > 100, 'the pointer has not crossed');
  });
  await display.runXdotool('type', TYPED_TEXT);
  await waitUntil(() => assert.equal(textField.text, TYPED_TEXT));
  await display.runXdotool('click', 5);
  await waitUntil(() => assert.equal(accessibility.touches.length, 1));
  await display.runXdotool('keydown', 'Shift_L', 'keydown', 'Left', 'mousedown', 1, 'mousemove_relative', 80, 40);
  await waitUntil(() => assert.ok(accessibility.isFingerDown, 'the drag has not started'));

  return {
    waitForRelease: () =>
      waitUntil(() => {
        const { cursor, isFingerDown, isSoftKeyboardHidden, contractViolations } = accessibility;
        assert.deepEqual(
          { cursor, isFingerDown, isSoftKeyboardHidden, contractViolations },
          { cursor: null, isFingerDown: false, isSoftKeyboardHidden: false, contractViolations: [] },
        );
      }),
    async finish() {
      await display.runXdotool('mouseup', 1, 'keyup', 'Left', 'keyup', 'Shift_L');
    },
  };
}

/** Views the PC, decodes its video, types into its window, and then holds the left button in a drag. */
async function beginView({ display, companion, phone, decoder }: Station): Promise<HeldInput> {
  const { remoteView } = phone.stores;
  const { frames } = phone.platform.videoDecoder;
  const window = await openRecordingWindow(display);
  remoteView.setQuality('low');
  remoteView.requestControl();
  const { pendingApproval } = await companion.window.waitForState((state) => state.pendingApproval, STEP_TIMEOUT_MS);
  const { approvalId } = pendingApproval!;
  await companion.window.runCommand({ type: 'answerApproval', approvalId, isApproved: true });
  await waitForStep(() => assert.deepEqual([remoteView.approval, remoteView.problem], ['approved', null]));

  remoteView.keyboard.setFieldText(remoteView.keyboard.fieldText + TYPED_TEXT);
  await waitUntil(() => assert.equal(window.getText(), TYPED_TEXT));
  remoteView.viewport.setViewSize(SCREEN_SIZE);
  remoteView.gestures.updateTouches([{ x: 100, y: 200 }]);
  await new Promise<void>((resolve) => {
    const unsubscribe = remoteView.pointer.events.on('hold', () => resolve(unsubscribe()));
  });
  const expectedFrameCount = frames.length + MIN_FRAME_COUNT;
  let stepCount = 0;
  await waitForStep(() => {
    remoteView.gestures.updateTouches([{ x: 150 + (stepCount++ % 300), y: 200 }]);
    assert.ok(frames.length >= expectedFrameCount, `${frames.length} of ${expectedFrameCount} frames have arrived`);
    assert.deepEqual(window.getButtons(), ['+1@100,200']);
  });

  return {
    waitForRelease: () => waitUntil(() => assert.match(window.getButtons().at(-1)!, /^-1@/)),
    async finish() {
      remoteView.gestures.updateTouches([]);
      remoteView.stopView();
      for (const { accessUnit } of frames) decoder.decodePacket(accessUnit);
      await companion.window.waitForState((state) => state.activeShare === null, STEP_TIMEOUT_MS);
      await window.close();
    },
  };
}

export const ACTIVITIES = { control: beginControl, view: beginView };
export type ActivityName = keyof typeof ACTIVITIES;
