/** A Windows program that runs the platform by itself, and records its events. */
import type { CompanionPlatform } from '../../../../companion/src/platform/companion-platform';
import { createWindowsPlatform } from '../../../../companion/src/platform/windows/windows-platform';
import { serveMethods } from './method-server';

type Capability = Exclude<keyof CompanionPlatform, 'close'>;

const WATCHDOG_INTERVAL_MS = 100;

const platform = await createWindowsPlatform({ bundleDirectory: import.meta.dirname });
let events: { name: string; value?: unknown }[] = [];
let approvalController = new AbortController();
let hideIndicator = () => {};

function createRecorder(name: string): (value?: unknown) => void {
  return (value) => void events.push({ name, value });
}

for (const name of ['localMotion', 'input', 'captureEnd', 'pauseHotkey'] as const) {
  platform.capture.events.on(name, createRecorder(name));
}
for (const name of ['open', 'togglePause', 'quit'] as const) platform.tray!.events.on(name, createRecorder(name));
platform.desktop.events.on('monitorsChange', createRecorder('monitorsChange'));
setInterval(() => platform.capture.extendWatchdog(), WATCHDOG_INTERVAL_MS);

const methods = {
  callPlatform(capability: Capability, method: string, ...args: unknown[]): unknown {
    const target = platform[capability]!;
    return Reflect.apply(Reflect.get(target, method), target, args);
  },
  getEvents: (name: string) => events.filter((event) => event.name === name).map((event) => event.value),
  clearEvents: () => void (events = []),
  requestApproval(deviceName: string, timeoutMs: number) {
    approvalController = new AbortController();
    void platform.prompts
      .requestViewApproval(deviceName, timeoutMs, approvalController.signal)
      .then(createRecorder('approval'));
  },
  abortApproval: () => approvalController.abort(),
  showIndicator(deviceName: string) {
    hideIndicator = platform.prompts.showSharingIndicator(deviceName, () => createRecorder('stop')(deviceName));
  },
  hideIndicator: () => hideIndicator(),
  /** Blocks the main thread, as a hung companion would. */
  blockMainThread: (durationMs: number) => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs),
  exitWithoutClosing: () => void setTimeout(() => process.exit(0), 100),
};

export type HostMethods = typeof methods;

serveMethods(methods);
