import { requireNativeView } from 'expo';
import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { ViewProps } from 'react-native';
import type { UiPlatform } from '../ui-platform';
import { getNativeModule } from './get-native-module';

const KEEP_AWAKE_TAG = 'remoteView';

/** These follow the user's touch feedback setting, and need no VIBRATE permission. */
const HAPTICS = {
  selection: AndroidHaptics.Clock_Tick,
  success: AndroidHaptics.Confirm,
  error: AndroidHaptics.Reject,
};

export const androidUiPlatform: UiPlatform = {
  VideoView: requireNativeView<ViewProps>('AndroidVideo'),
  performHaptic: (kind) => void performAndroidHapticsAsync(HAPTICS[kind]),
  setKeepAwake(isAwake) {
    // Both reject once the Activity is gone. That leaves the tag set, which would make the next activation do nothing.
    deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
    if (isAwake) activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
  },
  setImmersiveMode: (isImmersive) => getNativeModule('AndroidDisplay').setImmersiveMode(isImmersive),
};
