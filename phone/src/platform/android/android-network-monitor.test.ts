import { FakeScheduler } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import { stubNativeModule } from '../../../../test/support/stub-native-module';
import { AndroidNetworkMonitor } from './android-network-monitor';
import type { InterfaceAddress } from './native-modules';

function createAddress(interfaceName: string, fields: Partial<InterfaceAddress> = {}): InterfaceAddress {
  return { interfaceName, host: '10.0.0.2', broadcastHost: '10.0.0.255', isWifiOrEthernet: false, ...fields };
}

function createFixture(addresses: InterfaceAddress[]) {
  const scheduler = new FakeScheduler();
  const { native, emit } = stubNativeModule<'AndroidNetwork'>({
    getInterfaceAddresses: () => addresses,
    isVpnActive: () => false,
  });
  const monitor = new AndroidNetworkMonitor(native, scheduler);
  const onChange = jest.fn();
  monitor.events.on('change', onChange);
  return { monitor, scheduler, emit, onChange };
}

test.each(['wlan0', 'wlan1', 'swlan0', 'ap0', 'ap_br_wlan2', 'eth0', 'rndis0'])('%s is a local network', (name) => {
  const { monitor } = createFixture([createAddress(name)]);
  expect([monitor.getState().localHosts, monitor.getBroadcastHosts()]).toEqual([['10.0.0.2'], ['10.0.0.255']]);
});

test.each(['rmnet_data0', 'ccmni1', 'v4-rmnet0', 'tun0', 'lo'])('%s is not, despite its private address', (name) => {
  const { monitor } = createFixture([createAddress(name)]);
  expect([monitor.getState().localHosts, monitor.getBroadcastHosts()]).toEqual([[], []]);
});

test('an interface that Android reports as Wi-Fi counts under any name', () => {
  const { monitor } = createFixture([createAddress('wifi7', { isWifiOrEthernet: true })]);
  expect(monitor.getState().localHosts).toEqual(['10.0.0.2']);
});

test('a public address is not a local network', () => {
  expect(createFixture([createAddress('wlan0', { host: '203.0.113.5' })]).monitor.getState().localHosts).toEqual([]);
});

test('an address that disappears shortly after the event is reported once', () => {
  const addresses = [createAddress('wlan0')];
  const { scheduler, emit, onChange } = createFixture(addresses);
  emit('onChange');
  addresses.pop();
  scheduler.advanceTime(1_000);
  expect(onChange.mock.calls).toEqual([[{ localHosts: [], isVpnActive: false }]]);
});
