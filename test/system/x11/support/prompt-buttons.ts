import { waitUntil } from '../../../support/wait-until';
import type { XvfbDisplay } from '../../../support/xvfb';

const TIMEOUT_MS = 30_000;
/** Where each button's centre is, from the bottom right corner of its window. */
const BUTTONS = {
  allow: { title: 'control this PC', insetX: 72, insetY: 44 },
  deny: { title: 'control this PC', insetX: 180, insetY: 44 },
  stop: { title: 'Sharing your screen', insetX: 38, insetY: 20 },
};

/** Waits for the companion's native prompt or indicator, and clicks one of its buttons with the real pointer. */
export async function clickPromptButton(display: XvfbDisplay, buttonName: keyof typeof BUTTONS): Promise<void> {
  const { title, insetX, insetY } = BUTTONS[buttonName];
  const pattern = new RegExp(`(0x\\w+) "[^"]*${title}.* (\\d+)x(\\d+)\\S+ +\\+(\\d+)\\+(\\d+)`);
  const [width, height, x, y] = await waitUntil(async () => {
    const [, windowId, ...geometry] = pattern.exec(await display.runTool('xwininfo', '-root', '-tree')) ?? [];
    const isVisible = windowId !== undefined && /IsViewable/.test(await display.runTool('xwininfo', '-id', windowId));
    if (!isVisible) throw new Error(`no visible window has "${title}" in its title`);
    return geometry.map(Number) as [number, number, number, number];
  }, TIMEOUT_MS);
  await display.runXdotool('mousemove', x + width - insetX, y + height - insetY, 'click', 1);
}
