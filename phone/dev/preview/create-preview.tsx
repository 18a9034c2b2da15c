import { nodeScheduler } from '@pc-mouse-control/node-adapters/scheduler';
import type { ComponentType } from 'react';
import { App } from '../../src/app';
import { createStores } from '../../src/create-stores';
import { createFakePlatform } from '../fakes/fake-platform';
import { FakeUiPlatform } from '../fakes/fake-ui-platform';
import { createRelayedConnector, createRelayedDatagramNetwork } from '../relay/relay-client';
import { createWebCodecsVideo } from '../web-codecs-video';
import { FakePhone } from './fake-phone';

/** The real stores and `App` on the fake platform, with real sockets through the relay. */
export function createPreview(relayUrl: string, discoveryPort: number): ComponentType {
  const connector = createRelayedConnector(relayUrl);
  const platform = createFakePlatform({ scheduler: nodeScheduler, connector, isServiceRunning: false });
  // Stands in for the user who turns the switch on in Android's settings.
  platform.accessibility.openSettings = () => platform.accessibility.setRunning(true);
  platform.textField.focus();
  const { videoDecoder, VideoView } = createWebCodecsVideo();
  const uiPlatform = new FakeUiPlatform(VideoView);
  const stores = createStores({
    ...platform,
    videoDecoder,
    datagramNetwork: createRelayedDatagramNetwork(relayUrl),
    discoveryPorts: { listenPort: 0, probePort: discoveryPort },
  });
  return function Preview() {
    return (
      <FakePhone platform={platform}>
        <App stores={stores} uiPlatform={uiPlatform} />
      </FakePhone>
    );
  };
}
