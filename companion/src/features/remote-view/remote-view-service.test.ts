import { VIEW_APPROVAL_TIMEOUT_MS } from '@pc-mouse-control/protocol/limits';
import { RemoteViewFixture } from '../../../dev/testing/remote-view-fixture';
import { MAX_PROMPTS_PER_WINDOW, PROMPT_WINDOW_MS } from './prompt-limiter';

const REQUEST = { t: 'viewRequest', requestId: 'first' } as const;
const PRESS = { t: 'button', b: 'left', down: true } as const;

let fixture: RemoteViewFixture;
beforeEach(() => {
  fixture = new RemoteViewFixture();
});

describe('before approval', () => {
  test('a request raises a prompt with the device name and appears in the state', async () => {
    const onChange = jest.fn();
    fixture.service.events.on('change', onChange);
    await fixture.connectViewer().sendMessages(REQUEST);

    expect(fixture.prompts.approvalPrompt?.deviceName).toBe('Name of phone');
    expect(fixture.service.getState().pendingApproval).toMatchObject({
      deviceId: 'phone',
      expiresAtEpochMs: fixture.scheduler.getEpochMs() + VIEW_APPROVAL_TIMEOUT_MS,
    });
    expect(onChange).toHaveBeenCalledTimes(1);
  });

  test('no message starts capture or injects input', async () => {
    await fixture
      .connectViewer()
      .sendMessages(
        REQUEST,
        { t: 'viewApproved', requestId: 'first' },
        { t: 'viewConfig', quality: 'high', audioOn: true },
        { t: 'keyFrameRequest' },
        { t: 'moveTo', x: 1, y: 1 },
        PRESS,
        { t: 'key', code: 'KeyA', text: 'a', mods: [] },
      );

    expect(fixture.encoders).toEqual([]);
    expect(fixture.injector).toMatchObject({ actions: [], position: { x: 0, y: 0 } });
  });

  test('a denial echoes the requestId', async () => {
    const viewer = fixture.connectViewer();
    await viewer.sendMessages(REQUEST);
    await fixture.answerPrompt(false);

    expect(await viewer.getMessages('viewDenied')).toEqual([{ t: 'viewDenied', requestId: 'first', reason: 'denied' }]);
    expect(fixture.encoders).toEqual([]);
  });

  test('a prompt that cannot be shown denies the request', async () => {
    jest.spyOn(fixture.prompts, 'requestViewApproval').mockRejectedValue(new Error('no display'));
    const viewer = fixture.connectViewer();
    await viewer.sendMessages(REQUEST);

    expect(await viewer.getMessages('viewDenied')).toHaveLength(1);
  });

  test('an unanswered request times out after 60 s and closes the prompt', async () => {
    const viewer = fixture.connectViewer();
    await viewer.sendMessages(REQUEST);
    await fixture.scheduler.advanceTimeAsync(VIEW_APPROVAL_TIMEOUT_MS);

    expect(await viewer.getMessages('viewDenied')).toEqual([
      { t: 'viewDenied', requestId: 'first', reason: 'timeout' },
    ]);
    expect(fixture.prompts.approvalPrompt).toBeNull();
  });

  test('an approval of a cancelled request does not approve the next one', async () => {
    const viewer = fixture.connectViewer();
    await viewer.sendMessages(REQUEST);
    const { approvalId } = fixture.service.getState().pendingApproval!;
    await viewer.sendMessages({ t: 'viewStop', requestId: 'first' }, { t: 'viewRequest', requestId: 'second' });
    fixture.service.answerApproval(approvalId, true);

    expect(fixture.encoders).toEqual([]);
    expect(fixture.service.getState().pendingApproval).not.toBeNull();
  });

  test('a disconnect closes the prompt', async () => {
    const viewer = fixture.connectViewer();
    await viewer.sendMessages(REQUEST);
    viewer.channel.close();
    await fixture.scheduler.advanceTimeAsync(0);

    expect(fixture.prompts.approvalPrompt).toBeNull();
    expect(fixture.service.getState().pendingApproval).toBeNull();
  });

  test('repeated requests share one prompt, whose answer echoes the newest requestId', async () => {
    const viewer = fixture.connectViewer();
    await viewer.sendMessages(REQUEST, { t: 'viewRequest', requestId: 'second' });
    await fixture.answerPrompt(true);

    expect(fixture.prompts.approvalPromptCount).toBe(1);
    expect(await viewer.getMessages('viewApproved')).toEqual([{ t: 'viewApproved', requestId: 'second' }]);
  });

  test('a device that keeps requesting and cancelling raises a limited number of prompts, across connections', async () => {
    for (let index = 0; index < 20; index++) await fixture.connectViewer().sendMessages(REQUEST, { t: 'viewStop' });
    expect(fixture.prompts.approvalPromptCount).toBe(MAX_PROMPTS_PER_WINDOW);

    await fixture.scheduler.advanceTimeAsync(PROMPT_WINDOW_MS);
    await fixture.connectViewer().sendMessages(REQUEST);
    expect(fixture.prompts.approvalPrompt).not.toBeNull();
  });

  test('an answer from the window closes the native prompt', async () => {
    await fixture.connectViewer().sendMessages(REQUEST);
    fixture.service.answerApproval(fixture.service.getState().pendingApproval!.approvalId, true);
    await fixture.scheduler.advanceTimeAsync(0);

    expect(fixture.prompts.approvalPrompt).toBeNull();
    expect(fixture.service.isViewing('phone')).toBe(true);
  });
});

describe('after approval', () => {
  test('the indicator is shown and capture starts at high quality', async () => {
    await fixture.startApprovedView();

    expect(fixture.prompts.sharingIndicator?.deviceName).toBe('Name of phone');
    expect(fixture.lastEncoder.commands[0]).toMatchObject({ kind: 'start', quality: 'high' });
    expect(fixture.service.getState()).toMatchObject({ pendingApproval: null, activeShare: { deviceId: 'phone' } });
  });

  test('another device is told that the PC is busy, and can neither inject input nor stop the view', async () => {
    await fixture.startApprovedView();
    const tablet = fixture.connectViewer('tablet');
    await tablet.sendMessages(REQUEST, PRESS, { t: 'viewStop' });

    expect(await tablet.getMessages('viewDenied')).toMatchObject([{ reason: 'busy' }]);
    expect(fixture.injector.actions).toEqual([]);
    expect(fixture.service.isViewing('phone')).toBe(true);
    expect(fixture.service.isViewing('tablet')).toBe(false);
  });

  test('a new request of the viewer ends its view and needs a new approval', async () => {
    const viewer = await fixture.startApprovedView();
    await viewer.sendMessages({ t: 'viewRequest', requestId: 'second' }, PRESS);

    expect(fixture.lastEncoder.isRunning).toBe(false);
    expect(fixture.injector.actions).toEqual([]);
    expect(fixture.prompts.approvalPromptCount).toBe(2);
  });

  test('a viewStop for an earlier request is ignored', async () => {
    const viewer = await fixture.startApprovedView();
    await viewer.sendMessages({ t: 'viewStop', requestId: 'earlier' });

    expect(fixture.service.isViewing('phone')).toBe(true);
  });

  test('Stop on the indicator tells the viewer why', async () => {
    const viewer = await fixture.startApprovedView();
    fixture.prompts.sharingIndicator!.stop();

    expect(await viewer.getMessages('viewStop')).toEqual([
      { t: 'viewStop', requestId: 'first', reason: 'stoppedOnPc' },
    ]);
  });

  test.each([
    ['viewStop', (viewer) => viewer.channel.send({ t: 'viewStop', requestId: 'first' })],
    ['a disconnect', (viewer) => viewer.channel.close()],
    ['Stop in the window', () => fixture.service.stopSharing()],
    ['closing the service', () => fixture.service.close()],
  ])('%s releases input, ends capture and hides the indicator', async (_name, endView) => {
    const viewer = await fixture.startApprovedView();
    await viewer.sendMessages(PRESS, { t: 'key', code: 'ShiftLeft', text: '', mods: [], down: true });
    endView(viewer);
    await viewer.sendMessages({ t: 'button', b: 'right', down: true });

    expect(fixture.injector.actions).toEqual(['down left', 'down ShiftLeft', 'up ShiftLeft', 'up left']);
    expect(fixture.lastEncoder.isRunning).toBe(false);
    expect(fixture.prompts.sharingIndicator).toBeNull();
    expect(fixture.service.isViewing('phone')).toBe(false);
  });
});
