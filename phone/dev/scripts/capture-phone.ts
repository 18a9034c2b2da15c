import type { Page, ViewportSize } from 'playwright-core';
import path from 'node:path';
import { launchBrowser } from '../../../test/support/browser';
import { startPreviewServer } from './preview-server';
import { openScenarioPage, setAppearance } from './scenario-page';

const DEVICE_SCALE_FACTOR = 2;
const MAX_FULL_HEIGHT = 4_000;

interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: ViewportSize;
  fontScale?: number;
  /** Grows the window until nothing scrolls. It is skipped when nothing does. */
  isFullHeight?: boolean;
}

const PHONE_VIEWPORT = { width: 393, height: 852 };

const DEFAULT_VARIANTS: Variant[] = [
  { name: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT },
  { name: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT },
  { name: 'full', colorScheme: 'light', viewport: PHONE_VIEWPORT, isFullHeight: true },
];

/** `large-text` is last, because its font scale cannot be undone. */
const LAYOUT_VARIANTS: Variant[] = [
  { name: 'small', colorScheme: 'light', viewport: { width: 320, height: 568 } },
  { name: 'landscape', colorScheme: 'dark', viewport: { width: 852, height: 393 } },
  { name: 'tablet', colorScheme: 'light', viewport: { width: 1024, height: 768 } },
  { name: 'large-text', colorScheme: 'light', viewport: { width: 360, height: 800 }, fontScale: 2 },
];

/** Browsers have no font scale. This scales all text, also where the app sets `maxFontSizeMultiplier`. */
function scaleText(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((scale) => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')];
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { fontSize: `${parseFloat(fontSize) * scale}px`, lineHeight: `${parseFloat(lineHeight) * scale}px` };
    });
    elements.forEach((element, index) => Object.assign(element.style, sizes[index]));
  }, fontScale);
}

function measureOverflowHeight(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'))
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
}

async function captureVariant(page: Page, variant: Variant, filePath: string): Promise<void> {
  const { viewport, colorScheme, fontScale, isFullHeight } = variant;
  await setAppearance(page, colorScheme, viewport);
  if (isFullHeight) {
    const overflowHeight = await measureOverflowHeight(page);
    if (overflowHeight === 0) return;
    await setAppearance(page, colorScheme, {
      ...viewport,
      height: Math.min(viewport.height + overflowHeight, MAX_FULL_HEIGHT),
    });
  }

  if (fontScale) await scaleText(page, fontScale);
  await page.screenshot({ path: filePath });
}

export interface PhoneCaptureOptions {
  outputDirectory: string;
  namePattern: RegExp;
  /** Adds 320 dp, landscape, tablet and 200% text. */
  includesLayouts: boolean;
}

/** Writes `VARIANT/SCENARIO.png` for each scenario whose name matches. */
export async function capturePhoneScreenshots(options: PhoneCaptureOptions): Promise<void> {
  const variants = [...DEFAULT_VARIANTS, ...(options.includesLayouts ? LAYOUT_VARIANTS : [])];
  const [server, browser] = await Promise.all([startPreviewServer(), launchBrowser()]);
  try {
    const { page, scenarios, errors, showScenario } = await openScenarioPage(
      browser,
      server.origin,
      DEVICE_SCALE_FACTOR,
    );
    for (const scenario of scenarios.filter(({ name }) => options.namePattern.test(name))) {
      console.log(scenario.name);
      await setAppearance(page, 'light', PHONE_VIEWPORT);
      await showScenario(scenario);
      for (const variant of variants) {
        await captureVariant(page, variant, path.join(options.outputDirectory, variant.name, `${scenario.name}.png`));
      }
    }
    if (errors.length > 0) throw new Error(`the page reported errors:\n${[...new Set(errors)].join('\n')}`);
  } finally {
    await Promise.all([browser.close(), server.stop()]);
  }
}
