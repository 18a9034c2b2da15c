import { useEffect, useState, type ReactNode } from 'react';
import { Text, useColorScheme, useWindowDimensions } from 'react-native';
import { App } from '../../src/app';
import { ALL_SCENARIOS } from './all-scenarios';
import type { ScenarioUser } from './scenario';
import { formatAppearance } from './scenario-bridge';
import { ScenarioPhone } from './scenario-phone';

const browserUser: ScenarioUser = {
  press: (name) => window.pressControl(typeof name === 'string' ? name : { source: name.source, flags: name.flags }),
  fill: (fieldLabel, text) => window.fillField(fieldLabel, text),
};

interface MountedScenario {
  runIndex: number;
  phone: ScenarioPhone;
  onMount(): void;
}

/** Mounts a new app for each scenario that the browser driver asks for. */
export function ScenarioHost(): ReactNode {
  const [mounted, setMounted] = useState<MountedScenario | null>(null);
  const appearance = formatAppearance(useColorScheme(), useWindowDimensions());
  useEffect(() => void (window.renderedAppearance = appearance), [appearance]);
  useEffect(() => mounted?.onMount(), [mounted]);
  useEffect(() => {
    let runIndex = 0;
    window.scenarioHost = {
      scenarios: ALL_SCENARIOS.map(({ name, expectedTexts }) => ({ name, expectedTexts })),
      async runScenario(name) {
        const scenario = ALL_SCENARIOS.find((candidate) => candidate.name === name)!;
        const phone = await ScenarioPhone.start(scenario);
        await new Promise<void>((onMount) => setMounted({ runIndex: runIndex++, phone, onMount }));
        await scenario.run?.(phone, browserUser);
      },
    };
  }, []);
  if (mounted === null) return <Text>Open the “Phone” address that npm run dev printed.</Text>;
  return <App key={mounted.runIndex} stores={mounted.phone.stores} uiPlatform={mounted.phone.uiPlatform} />;
}
