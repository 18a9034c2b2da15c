import axe, { type AxeResults } from 'axe-core';
import path from 'node:path';
import { chromium, type Browser, type Page } from 'playwright-core';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'microsoft-edge'];
const MACOS_EXECUTABLES = ['Google Chrome', 'Chromium'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);
const WINDOWS_EXECUTABLES = [process.env.PROGRAMFILES, process.env['PROGRAMFILES(X86)'], process.env.LOCALAPPDATA]
  .filter((directory) => directory !== undefined)
  .flatMap((directory) => [
    path.join(directory, 'Google/Chrome/Application/chrome.exe'),
    path.join(directory, 'Microsoft/Edge/Application/msedge.exe'),
  ]);

function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : [...COMMAND_NAMES, ...MACOS_EXECUTABLES, ...WINDOWS_EXECUTABLES];
  for (const candidate of candidates) {
    const executablePath = which.sync(candidate, { nothrow: true });
    if (executablePath !== null) return executablePath;
  }
  throw new Error(`Chromium not found (tried ${candidates.join(', ')}). Set CHROMIUM_PATH to its executable.`);
}

/** Launches the installed Chromium, Chrome or Edge, headless. `CHROMIUM_PATH` overrides the search. */
export function launchBrowser(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium() });
}

/** Runs axe-core, and describes each element with a serious or critical violation. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  if (await page.evaluate("!('axe' in window)")) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<AxeResults>('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
