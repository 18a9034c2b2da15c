import { registerRootComponent } from 'expo';
import { createPreview } from './preview/create-preview';
import { ScenarioHost } from './scenarios/scenario-host';

const parameters = new URLSearchParams(location.search);
const relayUrl = parameters.get('relay');

registerRootComponent(relayUrl ? createPreview(relayUrl, Number(parameters.get('discoveryPort'))) : ScenarioHost);
