import { startPreviewServer } from '../../phone/dev/scripts/preview-server';
import { openScenarioPage, setAppearance } from '../../phone/dev/scripts/scenario-page';
import { findSeriousViolations, launchBrowser } from '../support/browser';

const TIMEOUT_MS = 900_000;
const SMALL_VIEWPORT = { width: 320, height: 640 };

let server;
let browser;
let scenarioPage;

beforeAll(async () => {
  server = await startPreviewServer();
  browser = await launchBrowser();
  scenarioPage = await openScenarioPage(browser, server.origin);
}, TIMEOUT_MS);

afterAll(() => Promise.all([browser?.close(), server?.stop()]));

/** Describes each visible control that is smaller than 48 dp or reaches past the side of the window. */
function findUnreachableControls(page) {
  const controls = page.locator('[role=button], [role=tab], [role=radio], [role=switch], [role=slider]');
  return controls.filter({ visible: true }).evaluateAll((elements) =>
    elements.flatMap((element) => {
      const { width, height, left, right } = element.getBoundingClientRect();
      const isReachable = Math.round(Math.min(width, height)) >= 48 && left > -1 && right < window.innerWidth + 1;
      return isReachable ? [] : `"${element.ariaLabel ?? element.textContent}" is ${width}×${height} at x ${left}`;
    }),
  );
}

test(
  'no scenario has a serious accessibility violation, an unreachable control or a console error at 320 dp',
  async () => {
    const { page, scenarios, errors, showScenario } = scenarioPage;
    await setAppearance(page, 'light', SMALL_VIEWPORT);
    const problems = [];
    for (const scenario of scenarios) {
      await showScenario(scenario);
      const scenarioProblems = await findUnreachableControls(page);
      for (const colorScheme of ['dark', 'light']) {
        await setAppearance(page, colorScheme, SMALL_VIEWPORT);
        scenarioProblems.push(...(await findSeriousViolations(page)));
      }
      problems.push(
        ...[...new Set([...scenarioProblems, ...errors.splice(0)])].map((text) => `${scenario.name}: ${text}`),
      );
    }

    expect(scenarios.length).toBeGreaterThan(0);
    expect(problems).toEqual([]);
  },
  TIMEOUT_MS,
);
