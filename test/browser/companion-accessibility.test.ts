import { buildScenarioWindow, openScenario } from '../../companion/dev/screenshots/capture-window';
import { WINDOW_SCENARIOS } from '../../companion/dev/screenshots/window-scenarios';
import { findSeriousViolations, launchBrowser } from '../support/browser';

let browser;

beforeAll(async () => {
  await buildScenarioWindow();
  browser = await launchBrowser();
});

afterAll(() => browser.close());

describe.each(['light', 'dark'])('%s', (colorScheme) => {
  test.each(WINDOW_SCENARIOS)('$name has no serious accessibility violation', async (scenario) => {
    const page = await openScenario(browser, scenario, colorScheme);
    const violations = await findSeriousViolations(page);
    await page.close();
    expect(violations).toEqual([]);
  });
});
