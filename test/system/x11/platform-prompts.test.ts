import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { clickPromptButton } from './support/prompt-buttons';
import { waitUntil } from '../../support/wait-until';
import { startPlatform, stopPlatform } from './support/platform-fixture';

const NAME = '<b>Pixel</b> & 8';
/** Longer than the time for which a new dialog ignores keys. */
const KEYBOARD_DELAY_MS = 1_000;
import { startWindowManager } from './support/window-manager';

let display, platform, abortController;

beforeEach(async () => {
  ({ display, platform } = await startPlatform());
  abortController = new AbortController();
  await startWindowManager(display);
});

afterEach(() => stopPlatform({ display, platform }));

const requestApproval = (timeoutMs = 50_000) =>
  platform.prompts.requestViewApproval(NAME, timeoutMs, abortController.signal);
const findPrompt = async () =>
  (await display.runXdotool('search', '--onlyvisible', '--class', 'PcMouseControl')).trim();
const expectNoPrompt = () => waitUntil(() => expect(findPrompt()).rejects.toThrow());

describe('the approval dialog', () => {
  test.each([
    ['allow', true],
    ['deny', false],
  ])('answers a click on %s with %s', async (button, expected) => {
    const approval = requestApproval();
    await clickPromptButton(display, button);
    expect(await approval).toBe(expected);
    await expectNoPrompt();
  });

  test.each([
    [['Return'], false],
    [['Escape'], false],
    [['alt+F4'], false],
    [['Tab', 'space'], true],
  ])('answers the keys %j with %s', async (keys, expected) => {
    const approval = requestApproval();
    await waitUntil(async () => expect(await display.runXdotool('getactivewindow', 'getwindowname')).toContain(NAME));
    await waitForTimeout(KEYBOARD_DELAY_MS);
    await display.runXdotool('key', ...keys);
    expect(await approval).toBe(expected);
  });

  test('denies after its timeout', async () => {
    expect(await requestApproval(100)).toBe(false);
    await expectNoPrompt();
  });

  test('denies when the request is aborted', async () => {
    const approval = requestApproval();
    abortController.abort();
    expect(await approval).toBe(false);
    await expectNoPrompt();
  });
});

test('the sharing indicator reports Stop and stays until it is hidden', async () => {
  const handleStop = jest.fn();
  const hideIndicator = platform.prompts.showSharingIndicator(NAME, handleStop);
  await clickPromptButton(display, 'stop');
  await waitUntil(() => expect(handleStop).toHaveBeenCalledTimes(1));
  await findPrompt();
  hideIndicator();
  await expectNoPrompt();
});

test('a notice replaces the previous one', async () => {
  platform.prompts.showNotice('First');
  platform.prompts.showNotice('Second');
  const window = await waitUntil(() => findPrompt());
  expect(await display.runXdotool('getwindowname', window)).toBe('Second\n');
});
