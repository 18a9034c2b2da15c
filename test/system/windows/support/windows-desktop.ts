import type { Point } from '@pc-mouse-control/protocol/geometry';
import path from 'node:path';
import { bundleNodePrograms, COMPANION_DIRECTORY } from '../../../../companion/scripts/build-companion';
import { waitUntil } from '../../../support/wait-until';
import { startWine, type Wine, type WineProcess } from '../../../support/wine';
import { startXvfb, type XvfbDisplay } from '../../../support/xvfb';
import type { DriverMethods, WindowInfo } from './desktop-driver';
import { createKeyRecords, MOUSE_FLAGS } from './device-input';
import type { Methods } from './method-server';
import type { HostMethods } from './platform-host';
import type { ScreenHostMethods } from './screen-host';

export const SCREEN = { x: 0, y: 0, width: 1281, height: 801 };
export const START_TIMEOUT_MS = 300_000;
export const POPUP_CLASS = 'PcMouseControlPopup';
export const CAPTURE_WINDOW_CLASS = 'PcMouseControlCapture';
export const MENU_CLASS = '#32768';
const WM_CONTEXTMENU = 0x7b;
const BUNDLE_DIRECTORY = path.join(COMPANION_DIRECTORY, 'dist/test-windows');
const ENTRY_POINTS = [
  path.join(__dirname, 'desktop-driver.ts'),
  path.join(__dirname, 'platform-host.ts'),
  path.join(__dirname, 'screen-host.ts'),
  path.join(COMPANION_DIRECTORY, 'src/platform/windows/input/windows-capture.worker.ts'),
  path.join(COMPANION_DIRECTORY, 'src/platform/windows/ui/windows-ui.worker.ts'),
];

/** A program under Wine, with its methods. */
export type Program<Local extends Methods> = { process: WineProcess } & {
  [Name in keyof Local]: (...args: Parameters<Local[Name]>) => Promise<Awaited<ReturnType<Local[Name]>>>;
};
export type PlatformHost = Program<HostMethods>;
export type ScreenHost = Program<ScreenHostMethods>;

async function startProgram<Local extends Methods>(wine: Wine, name: string): Promise<Program<Local>> {
  const process = wine.startNode(path.join(BUNDLE_DIRECTORY, `${name}.mjs`));
  const port = await waitUntil(() => {
    const match = /Port: (\d+)\./.exec(process.readOutput());
    if (match === null) throw new Error(`${name} printed no port:\n${process.readOutput()}`);
    return match[1];
  }, 60_000);

  async function callMethod(method: string, args: unknown[]): Promise<unknown> {
    const body = JSON.stringify({ method, args });
    const response = await fetch(`http://127.0.0.1:${port}`, { method: 'POST', body });
    const { result, error } = (await response.json()) as { result: unknown; error?: string };
    if (error !== undefined) throw new Error(error);
    return result;
  }
  // `then` stays undefined, or awaiting the proxy would call it.
  const members: Record<string, unknown> = { process, then: undefined };
  return new Proxy(members, {
    get: (_target, name: string) => (name in members ? members[name] : (...args: unknown[]) => callMethod(name, args)),
  }) as Program<Local>;
}

/** A Windows desktop under Wine, and its user's mouse and keyboard. */
export class WindowsDesktop {
  constructor(
    readonly display: XvfbDisplay,
    readonly wine: Wine,
    readonly driver: Program<DriverMethods>,
  ) {}

  startPlatformHost(): Promise<PlatformHost> {
    return startProgram(this.wine, 'platform-host');
  }

  startScreenHost(): Promise<ScreenHost> {
    return startProgram(this.wine, 'screen-host');
  }

  resetEditWindow(): Promise<void> {
    return waitUntil(async () => {
      await this.driver.resetEditWindow();
      expect(await this.driver.isEditWindowInFront()).toBe(true);
    });
  }

  moveMouseBy(dx: number, dy: number): Promise<void> {
    return this.driver.sendInput([{ mi: { dx, dy, dwFlags: MOUSE_FLAGS.move } }]);
  }

  sendMouseEvents(...names: (keyof typeof MOUSE_FLAGS)[]): Promise<void> {
    return this.driver.sendInput(names.map((name) => ({ mi: { dwFlags: MOUSE_FLAGS[name] } })));
  }

  async clickAt(position: Point): Promise<void> {
    await this.driver.warpPointer(position);
    await this.sendMouseEvents('leftDown', 'leftUp');
  }

  /** Each stroke is a W3C code, with `+` in front for only its press or `-` for only its release. */
  sendKeys(...strokes: string[]): Promise<void> {
    return this.driver.sendInput(strokes.flatMap(createKeyRecords));
  }

  waitForPointer(position: Point): Promise<void> {
    return waitUntil(async () => expect(await this.driver.getPointerPosition()).toEqual(position));
  }

  /** Waits for exactly `count` visible top-level windows of `className`. */
  waitForWindows(className: string, count: number): Promise<WindowInfo[]> {
    return waitUntil(async () => {
      const windows = await this.driver.findWindows(className);
      expect(windows).toHaveLength(count);
      return windows;
    });
  }

  async clickButton(window: WindowInfo, text: string): Promise<void> {
    const { x, y, width, height } = window.children.find((child) => child.text === text)!.bounds;
    await this.clickAt({ x: x + (width >> 1), y: y + (height >> 1) });
  }

  async openTrayMenu(): Promise<void> {
    await this.driver.postTrayEvent(WM_CONTEXTMENU, { x: 600, y: 300 });
    await this.waitForWindows(MENU_CLASS, 1);
  }

  async stop(): Promise<void> {
    await this.wine.stop();
    await this.display.stop();
  }
}

/** Wine takes its keyboard layout from the X server, where `keyboardLayout` selects it. */
export async function startWindowsDesktop(keyboardLayout = 'us'): Promise<WindowsDesktop> {
  await bundleNodePrograms(ENTRY_POINTS, BUNDLE_DIRECTORY);
  const display = await startXvfb(SCREEN);
  let wine: Wine | undefined;
  try {
    await display.runTool('setxkbmap', keyboardLayout);
    wine = await startWine(display.name);
    return new WindowsDesktop(display, wine, await startProgram(wine, 'desktop-driver'));
  } catch (error) {
    await wine?.stop();
    await display.stop();
    throw error;
  }
}
