import type { ScenarioPhone, ScenarioPhoneOptions } from './scenario-phone';

/** Finds controls by accessible name, and waits until they exist. A string must equal the whole name. */
export interface ScenarioUser {
  /** Presses a button, tab, radio button or switch. */
  press(name: string | RegExp): Promise<void>;
  fill(fieldLabel: string, text: string): Promise<void>;
}

/** One state of the app. Component tests, screenshots and the accessibility check all run the same scenarios. */
export interface Scenario extends ScenarioPhoneOptions {
  /** Unique and kebab-case, starting with the feature. It is the screenshot's file name. */
  name: string;
  /** Brings the mounted app to the state. */
  run?(phone: ScenarioPhone, user: ScenarioUser): Promise<void>;
  /** Each must be part of a visible text afterwards. */
  expectedTexts: string[];
}
