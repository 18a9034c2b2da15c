import type { Size } from '@pc-mouse-control/protocol/geometry';

export type ScenarioSummary = { name: string; expectedTexts: string[] };

/** A `RegExp` crosses to the browser driver as its `source` and `flags`. */
export type NamePattern = string | { source: string; flags: string };

declare global {
  interface Window {
    /** Set by the page. */
    scenarioHost?: { scenarios: ScenarioSummary[]; runScenario(name: string): Promise<void> };
    renderedAppearance?: string;
    /** Set by the browser driver, so that a scenario's input is real. */
    pressControl(name: NamePattern): Promise<void>;
    fillField(fieldLabel: string, text: string): Promise<void>;
  }
}

export function formatAppearance(colorScheme: string, { width, height }: Size): string {
  return `${colorScheme} ${width}x${height}`;
}
