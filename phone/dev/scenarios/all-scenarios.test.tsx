import { screen } from '@testing-library/react-native';
import { ALL_SCENARIOS } from './all-scenarios';
import { renderScenario } from './render-scenario';

test.each(ALL_SCENARIOS)('$name shows its texts', async (scenario) => {
  await renderScenario(scenario);
  for (const text of scenario.expectedTexts) {
    expect(await screen.findAllByText(text, { exact: false }, { timeout: 10_000 })).not.toHaveLength(0);
  }
});
