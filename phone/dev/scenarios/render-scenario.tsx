import { flushMicrotasks } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/app';
import type { AppDependencies } from '../../src/ui/app-context';
import type { Scenario, ScenarioUser } from './scenario';
import { ScenarioPhone } from './scenario-phone';

const FIND_TIMEOUT_MS = 20_000;
const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 393, height: 852 },
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
};
const PRESSABLE_ROLES = /^(button|tab|radio|switch)$/;

/** Runs the stores' promises and React Navigation's transition timers, which take up to 48 ms under Jest. */
function flushUpdates(): Promise<void> {
  return act(async () => {
    await flushMicrotasks();
    await waitForTimeout(60);
  });
}

/** Testing Library's side of `ScenarioUser`. */
export const componentUser: ScenarioUser = {
  async press(name) {
    fireEvent.press(await screen.findByRole(PRESSABLE_ROLES, { name }, { timeout: FIND_TIMEOUT_MS }));
    await flushUpdates();
  },
  async fill(fieldLabel, text) {
    fireEvent.changeText(await screen.findByLabelText(fieldLabel, {}, { timeout: FIND_TIMEOUT_MS }), text);
  },
};

export async function renderApp({ stores, uiPlatform }: AppDependencies): Promise<void> {
  // No native view reports insets under Jest, and the app's provider starts with those of its parent.
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App stores={stores} uiPlatform={uiPlatform} />
    </SafeAreaProvider>,
  );
  await flushUpdates();
}

/** Mounts the app under Jest and brings it to the scenario's state. */
export async function renderScenario(scenario: Omit<Scenario, 'name' | 'expectedTexts'>): Promise<ScenarioPhone> {
  const phone = await ScenarioPhone.start(scenario);
  await renderApp(phone);
  // Stores and animation timers update the screen while a scenario waits for it, which an `act` scope would block.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await scenario.run?.(phone, componentUser);
  await flushUpdates();
  return phone;
}
