import { PermissionsAndroid, Platform } from 'react-native';
import { stubNativeModule } from '../../../../test/support/stub-native-module';
import { createPermissions } from './permissions';

afterEach(() => jest.restoreAllMocks());

test.each([
  { apiLevel: 33, wasRefusedOnce: false, result: 'granted', opensSettings: false },
  { apiLevel: 33, wasRefusedOnce: false, result: 'denied', opensSettings: false },
  { apiLevel: 33, wasRefusedOnce: true, result: 'never_ask_again', opensSettings: false },
  { apiLevel: 33, wasRefusedOnce: false, result: 'never_ask_again', opensSettings: true },
  { apiLevel: 32, wasRefusedOnce: false, result: 'granted', opensSettings: true },
] as const)('the notification settings open only when Android shows no prompt: %j', async (row) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(row.apiLevel);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(row.result);
  const openNotificationSettings = jest.fn();
  const { native } = stubNativeModule<'AndroidPermissions'>({
    shouldShowRationale: () => row.wasRefusedOnce,
    openNotificationSettings,
  });
  await createPermissions(native).requestPermission('notifications');
  expect(openNotificationSettings).toHaveBeenCalledTimes(Number(row.opensSettings));
});
