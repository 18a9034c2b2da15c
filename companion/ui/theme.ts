import { COLORS, DURATIONS_MS, RADII, SPACING, TYPOGRAPHY } from '@pc-mouse-control/presentation/tokens';
import type { ColorRole, Colors } from '@pc-mouse-control/presentation/tokens';
import { LOGO } from '@pc-mouse-control/presentation/vectors/brand';
import { getPathAttributes } from '@pc-mouse-control/presentation/vectors/drawing';

const FONT_FAMILY = "'Segoe UI Variable Text', 'Segoe UI', Roboto, system-ui, sans-serif";
const COLOR_ROLES = Object.keys(COLORS.light) as ColorRole[];

/** Each role as a CSS value that follows the colour scheme. */
export const CSS_COLORS = Object.fromEntries(COLOR_ROLES.map((role) => [role, `var(--${role})`])) as Colors;

function createLogoUrl(): string {
  const paths = LOGO.shapes.map((shape) => {
    const { d, fill, transform = '' } = getPathAttributes(shape, COLORS.light);
    return `<path d="${d}" fill="${fill}" transform="${transform}"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO.width} ${LOGO.height}">${paths.join('')}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** Publishes the design tokens as CSS custom properties, and sets the window's icon. */
export function applyTheme(document: Document): void {
  const { style } = document.documentElement;
  for (const role of COLOR_ROLES)
    style.setProperty(`--${role}`, `light-dark(${COLORS.light[role]}, ${COLORS.dark[role]})`);
  for (const [name, size] of Object.entries(SPACING)) style.setProperty(`--space-${name}`, `${size}px`);
  for (const [name, radius] of Object.entries(RADII)) style.setProperty(`--radius-${name}`, `${radius}px`);
  for (const [name, durationMs] of Object.entries(DURATIONS_MS))
    style.setProperty(`--duration-${name}`, `${durationMs}ms`);
  for (const [name, { fontWeight, fontSize, lineHeight }] of Object.entries(TYPOGRAPHY)) {
    style.setProperty(`--font-${name}`, `${fontWeight} ${fontSize}px/${lineHeight}px ${FONT_FAMILY}`);
  }
  document.querySelector('link[rel=icon]')?.setAttribute('href', createLogoUrl());
}
