import { getCertificateFingerprint } from '@pc-mouse-control/node-adapters/certificate';
import { createTlsIdentity } from '@pc-mouse-control/node-adapters/create-tls-identity';
import { listenForDevices } from '@pc-mouse-control/node-adapters/device-listener';
import { nodeScheduler as scheduler } from '@pc-mouse-control/node-adapters/scheduler';
import { nodeSocketConnector as connector } from '@pc-mouse-control/node-adapters/socket-connector';
import { ClientSession } from '@pc-mouse-control/protocol/connection/client-session';
import { ProtocolServer } from '@pc-mouse-control/protocol/connection/protocol-server';
import { pairWithPc } from '@pc-mouse-control/protocol/handshake/client-pairing';
import { PairingCodeIssuer } from '@pc-mouse-control/protocol/handshake/pairing-code-issuer';
import { MemoryDeviceRegistry } from '@pc-mouse-control/protocol/testing/memory-pc';
import { randomBytes as getRandomBytes } from 'node:crypto';
import { waitUntil } from '../support/wait-until';

test('a client pairs over TLS, authenticates and measures the round trip', async () => {
  const identity = await createTlsIdentity();
  const codeIssuer = new PairingCodeIssuer(scheduler, getRandomBytes);
  const server = new ProtocolServer({
    scheduler,
    getRandomBytes,
    codeIssuer,
    registry: new MemoryDeviceRegistry(),
    identity: { hostId: 'pc', certificateFingerprint: getCertificateFingerprint(identity), getName: () => 'PC' },
  });
  const listener = await listenForDevices({
    address: { host: '127.0.0.1', port: 0 },
    identity,
    scheduler,
    onSocket: (socket) => server.acceptSocket(socket),
  });
  const address = { host: '127.0.0.1', port: listener.port };
  const dependencies = { connector, scheduler, getRandomBytes };
  const session = new ClientSession(dependencies);
  try {
    codeIssuer.open();
    const device = { deviceId: 'phone', deviceName: 'Phone', kind: 'android' };
    const { credentials } = await pairWithPc(dependencies, {
      address,
      protocolVersion: 2,
      code: codeIssuer.state.code,
      device,
    });
    session.connect({ deviceId: 'phone', address, credentials });

    await waitUntil(() => expect(session.roundTripMs).toBeGreaterThan(0));
  } finally {
    session.disconnect();
    await listener.close();
  }
});
