import { COLORS } from '@pc-mouse-control/presentation/tokens';
import { LOGO_GLYPH_PATH } from '@pc-mouse-control/presentation/vectors/brand';
import path from 'node:path';
import { launchBrowser } from '../../test/support/browser';

const ICON_SIZE_PX = 1024;
const GLYPH_SIZE = 24;
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');

interface IconSpecification {
  fileName: string;
  /** The glyph's share of the image width. An adaptive icon's safe zone is the central circle of 61%. */
  glyphFraction: number;
  glyphColor: string;
  backgroundColor?: string;
}

const ICONS: IconSpecification[] = [
  {
    fileName: 'icon.png',
    glyphFraction: 0.64,
    glyphColor: COLORS.light.onPrimary,
    backgroundColor: COLORS.light.primary,
  },
  // Also the themed icon, of which Android uses only the alpha channel.
  { fileName: 'adaptive-icon.png', glyphFraction: 0.42, glyphColor: COLORS.light.onPrimary },
  { fileName: 'splash-icon.png', glyphFraction: 0.64, glyphColor: COLORS.light.primary },
  { fileName: 'splash-icon-dark.png', glyphFraction: 0.64, glyphColor: COLORS.dark.primary },
];

function createIconHtml({ glyphFraction, glyphColor, backgroundColor = 'transparent' }: IconSpecification): string {
  const viewBoxSize = GLYPH_SIZE / glyphFraction;
  const origin = (GLYPH_SIZE - viewBoxSize) / 2;
  return `<body style="margin: 0; background: ${backgroundColor}">
    <svg style="display: block" viewBox="${origin} ${origin} ${viewBoxSize} ${viewBoxSize}">
      <path d="${LOGO_GLYPH_PATH}" fill="${glyphColor}" />
    </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await launchBrowser();
  const page = await browser.newPage({ viewport: { width: ICON_SIZE_PX, height: ICON_SIZE_PX } });
  for (const icon of ICONS) {
    await page.setContent(createIconHtml(icon));
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, icon.fileName), omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
