import { stopProcess, type XvfbDisplay } from '../../../support/xvfb';
import { waitUntil } from '../../../support/wait-until';

const WINDOW_TITLE = 'Event Tester';

/** A real window (`xev`) that covers the screen, and so has the focus, and records the input that reaches it. */
export interface RecordingWindow {
  /** What an input method makes of the key presses. */
  getText(): string;
  /** Such as `+Shift_L` for a press and `-a` for a release. */
  getKeys(): string[];
  /** Such as `+1@10,20` for a press of button 1. */
  getButtons(): string[];
  close(): Promise<void>;
}

export async function openRecordingWindow(display: XvfbDisplay): Promise<RecordingWindow> {
  const geometry = (await display.runXdotool('getdisplaygeometry')).trim().replace(' ', 'x');
  const eventOptions = ['-event', 'keyboard', '-event', 'button'];
  const program = display.startProgram('xev', '-geometry', `${geometry}+0+0`, '-bw', '0', ...eventOptions);
  let output = '';
  program.stdout?.setEncoding('latin1').on('data', (text: string) => (output += text));
  await waitUntil(() => display.runXdotool('search', '--onlyvisible', '--name', WINDOW_TITLE));

  const findEvents = (pattern: RegExp): RegExpExecArray[] => [...output.matchAll(pattern)];
  const getSign = (action?: string): string => (action === 'Press' ? '+' : '-');
  return {
    getText: () =>
      findEvents(/XmbLookupString gives \d+ bytes: \(([\da-f ]+)\)[^]*?XFilterEvent returns: (\w+)/g)
        .filter(([, , isFiltered]) => isFiltered === 'False')
        .map(([, hex = '']) => Buffer.from(hex.replaceAll(' ', ''), 'hex').toString())
        .join('')
        .replaceAll('\r', '\n'),
    getKeys: () =>
      findEvents(/Key(Press|Release) event[^]*?keysym 0x\w+, (\w+)\)/g).map(
        ([, action, name]) => getSign(action) + name,
      ),
    getButtons: () =>
      findEvents(/Button(Press|Release) event[^]*?root:\((\d+,\d+)\)[^]*?button (\d+)/g).map(
        ([, action, position, button]) => `${getSign(action)}${button}@${position}`,
      ),
    close: () => stopProcess(program),
  };
}
