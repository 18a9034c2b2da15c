import axe from 'axe-core';
import { buildScenarioWindow, openScenario } from '../../companion/dev/screenshots/capture-window';
import { WINDOW_SCENARIOS } from '../../companion/dev/screenshots/window-scenarios';
import { launchBrowser } from '../support/browser';

let browser;

beforeAll(async () => {
  await buildScenarioWindow();
  browser = await launchBrowser();
});

afterAll(() => browser.close());

describe.each(['light', 'dark'])('%s', (colorScheme) => {
  test.each(WINDOW_SCENARIOS)('$name has no serious accessibility violation', async (scenario) => {
    const page = await openScenario(browser, scenario, colorScheme);
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate('axe.run()');
    await page.close();

    const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(seriousViolations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
  });
});
