import { devicesScenarios } from './devices-scenarios';
import { diagnosticsScenarios } from './diagnostics-scenarios';
import { onboardingScenarios } from './onboarding-scenarios';
import { pairingScenarios } from './pairing-scenarios';
import { remoteViewScenarios } from './remote-view-scenarios';
import type { Scenario } from './scenario';
import { sessionScenarios } from './session-scenarios';
import { settingsScenarios } from './settings-scenarios';
import { setupScenarios } from './setup-scenarios';
import { transferScenarios } from './transfer-scenarios';

export const ALL_SCENARIOS: Scenario[] = [
  ...onboardingScenarios,
  ...devicesScenarios,
  ...pairingScenarios,
  ...setupScenarios,
  ...sessionScenarios,
  ...diagnosticsScenarios,
  ...remoteViewScenarios,
  ...transferScenarios,
  ...settingsScenarios,
];
