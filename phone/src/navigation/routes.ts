import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Devices: undefined;
  Transfer: undefined;
  RemotePc: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddByIp: undefined;
  Pair: undefined;
  AccessibilitySetup: undefined;
  Session: { pcId: string };
  Diagnostics: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

/** For components below a screen and for tab screens, whose actions reach the stack. */
export function useAppNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
