import { FakeScheduler } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import { stubNativeModule } from '../../../../test/support/stub-native-module';
import { AndroidSocketConnector } from './android-socket-connector';
import { createDatagramNetwork } from './datagram-network';

const NON_LOCAL_HOSTS = ['203.0.113.5', 'example.com', '10.0.0.2.example.com'];

test.each(NON_LOCAL_HOSTS)('a connection to %s never reaches the native module', async (host) => {
  const connect = jest.fn();
  const connector = new AndroidSocketConnector(
    stubNativeModule<'AndroidWebSockets'>({ connect }).native,
    new FakeScheduler(),
  );
  await expect(connector.connect({ host, port: 47801 }, { kind: 'unpinned' })).rejects.toMatchObject({
    reason: 'networkUnreachable',
  });
  expect(connect).not.toHaveBeenCalled();
});

test.each(NON_LOCAL_HOSTS)('a datagram for %s never reaches the native module', async (host) => {
  const send = jest.fn();
  const { native } = stubNativeModule<'AndroidDatagramSockets'>({ open: async () => null, send });
  const socket = await createDatagramNetwork(native, () => []).openSocket(0);
  await expect(socket.send('probe', { host, port: 47800 })).rejects.toMatchObject({ reason: 'networkUnreachable' });
  expect(send).not.toHaveBeenCalled();
});
