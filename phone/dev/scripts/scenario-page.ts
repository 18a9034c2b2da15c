import type { ColorScheme } from '@pc-mouse-control/presentation/tokens';
import { FakeScheduler } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import type { Browser, Locator, Page, ViewportSize } from 'playwright-core';
import { formatAppearance, type NamePattern, type ScenarioSummary } from '../scenarios/scenario-bridge';

const LOAD_TIMEOUT_MS = 180_000;
const SYSTEM_BAR_INSETS = { top: 24, bottom: 16 };

export interface ScenarioPage {
  page: Page;
  scenarios: ScenarioSummary[];
  /** Console errors and uncaught exceptions so far. */
  errors: string[];
  /** Resolves when the scenario's `expectedTexts` are visible. */
  showScenario(scenario: ScenarioSummary): Promise<void>;
}

function findControl(page: Page, pattern: NamePattern): Locator {
  const name = typeof pattern === 'string' ? pattern : new RegExp(pattern.source, pattern.flags);
  return (['button', 'tab', 'radio', 'switch'] as const)
    .map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((locator, alternative) => locator.or(alternative));
}

/** Opens the dev entry at `origin` as a phone with system bars and reduced motion. */
export async function openScenarioPage(browser: Browser, origin: string, deviceScaleFactor = 1): Promise<ScenarioPage> {
  const page = await browser.newPage({
    viewport: { width: 393, height: 852 },
    deviceScaleFactor,
    reducedMotion: 'reduce',
    timezoneId: 'UTC',
  });
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await page.exposeFunction('pressControl', (name: NamePattern) => findControl(page, name).click());
  await page.exposeFunction('fillField', (fieldLabel: string, text: string) =>
    page.getByRole('textbox', { name: fieldLabel, exact: true }).fill(text),
  );
  await page.clock.setSystemTime(new FakeScheduler().getEpochMs());
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SYSTEM_BAR_INSETS });
  await page.goto(origin, { timeout: LOAD_TIMEOUT_MS });
  // Paper fades a button's colour on the web, even under reduced motion.
  await page.addStyleTag({ content: '* { transition: none !important }' });
  const scenarios = await page.waitForFunction(() => window.scenarioHost?.scenarios);

  return {
    page,
    errors,
    scenarios: (await scenarios.jsonValue())!,
    async showScenario({ name, expectedTexts }) {
      await page.evaluate((scenarioName) => window.scenarioHost!.runScenario(scenarioName), name);
      for (const text of expectedTexts) await page.getByText(text).filter({ visible: true }).first().waitFor();
      // The last click would leave a hover state, which a phone does not have.
      await page.mouse.move(0, 0);
    },
  };
}

/** Resolves when the app has rendered with `colorScheme` and `viewport`. */
export async function setAppearance(page: Page, colorScheme: ColorScheme, viewport: ViewportSize): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  const appearance = formatAppearance(colorScheme, viewport);
  await page.waitForFunction((expected) => window.renderedAppearance === expected, appearance);
}
