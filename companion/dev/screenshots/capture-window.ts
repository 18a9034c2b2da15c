import type { ColorScheme } from '@pc-mouse-control/presentation/tokens';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { launchBrowser } from '../../../test/support/browser';
import { buildCompanion, COMPANION_DIRECTORY } from '../../scripts/build-companion';
import { COMMAND_PATH, type WindowEvent } from '../../src/window/window-api';
import { NOW_EPOCH_MS } from './window-fixtures';
import { WINDOW_SCENARIOS, type WindowScenario } from './window-scenarios';

const BUNDLE_DIRECTORY = path.join(COMPANION_DIRECTORY, 'dist/scenarios');
/** The browser answers every request itself, so nothing listens here. */
const PAGE_URL = 'http://127.0.0.1/';

export function buildScenarioWindow(): Promise<void> {
  return buildCompanion(BUNDLE_DIRECTORY);
}

/** Opens the real page on the scenario's scripted state. */
export async function openScenario(
  browser: Browser,
  scenario: WindowScenario,
  colorScheme: ColorScheme,
): Promise<Page> {
  const { state, rows = [], buttonNames = [], commandResult = { isSuccess: true } } = scenario;
  const page = await browser.newPage({ viewport: { width: 960, height: 640 }, colorScheme, reducedMotion: 'reduce' });
  await page.clock.setFixedTime(NOW_EPOCH_MS);
  await page.route('**', (route) => {
    const fileName = route.request().url().slice(PAGE_URL.length) || 'index.html';
    return route.fulfill(
      fileName === COMMAND_PATH ? { json: commandResult } : { path: path.join(BUNDLE_DIRECTORY, 'ui', fileName) },
    );
  });
  await page.routeWebSocket(/./, (socket) => {
    if (state === null) return socket.close();
    const events: WindowEvent[] = [
      { type: 'transferRows', updatedRows: rows, removedIds: [] },
      { type: 'state', state },
    ];
    for (const event of events) socket.send(JSON.stringify(event));
  });
  await page.goto(PAGE_URL);
  for (const name of buttonNames) await page.getByRole('button', { name, exact: true }).click();
  await page.getByText(scenario.expectedText).first().waitFor();
  return page;
}

export async function captureWindowScreenshots(outputDirectory: string): Promise<void> {
  await buildScenarioWindow();
  const browser = await launchBrowser();
  try {
    for (const scenario of WINDOW_SCENARIOS) {
      for (const colorScheme of ['light', 'dark'] as const) {
        const page = await openScenario(browser, scenario, colorScheme);
        await page.screenshot({ path: path.join(outputDirectory, colorScheme, `${scenario.name}.png`) });
        await page.close();
      }
    }
  } finally {
    await browser.close();
  }
}
