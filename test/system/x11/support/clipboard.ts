import type { ChildProcess } from 'node:child_process';
import { waitUntil } from '../../../support/wait-until';
import type { XvfbDisplay } from '../../../support/xvfb';

/** Starts `xclip` as the clipboard's owner, and returns its process. The clipboard must have had no `target` before. */
export async function copyToClipboard(
  display: XvfbDisplay,
  content: string | Buffer,
  target = 'UTF8_STRING',
): Promise<ChildProcess> {
  const owner = display.startProgram('xclip', '-selection', 'clipboard', '-quiet', '-target', target);
  owner.stdin?.end(content);
  await waitUntil(async () => expect(await pasteFromClipboard(display, 'TARGETS')).toContain(target));
  return owner;
}

export function pasteFromClipboard(display: XvfbDisplay, target = 'UTF8_STRING'): Promise<string> {
  return display.runTool('xclip', '-selection', 'clipboard', '-out', '-target', target);
}
