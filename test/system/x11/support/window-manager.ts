import { waitUntil } from '../../../support/wait-until';
import type { XvfbDisplay } from '../../../support/xvfb';

/** Waits until Openbox has handled a request. A map request that arrives during its startup can stay queued. */
export async function startWindowManager(display: XvfbDisplay): Promise<void> {
  display.startProgram('openbox');
  await waitUntil(async () => {
    await display.runXdotool('set_num_desktops', 1);
    expect(await display.runXdotool('get_num_desktops')).toBe('1\n');
  });
}
