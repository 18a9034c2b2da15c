import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { AddByIpScreen } from '../features/pairing/add-by-ip-screen';
import { DiagnosticsScreen } from '../features/diagnostics/diagnostics-screen';
import { OnboardingScreen } from '../features/onboarding/onboarding-screen';
import { PairScreen } from '../features/pairing/pair-screen';
import { SessionScreen } from '../features/session/session-screen';
import { LicensesScreen } from '../features/settings/licenses-screen';
import { PrivacyScreen } from '../features/settings/privacy-screen';
import { AccessibilitySetupScreen } from '../features/setup/accessibility-setup-screen';
import { useStores } from '../ui/app-context';
import { useColors } from '../ui/theme';
import type { StackParamList } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParamList>();

export const RootNavigator = observer(function RootNavigator(): ReactNode {
  const { settings } = useStores();
  const theme: Theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: useColors().surface } };
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {settings.values.onboardingDone ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="AddByIp" component={AddByIpScreen} />
            <Stack.Screen name="Pair" component={PairScreen} />
            <Stack.Screen name="AccessibilitySetup" component={AccessibilitySetupScreen} />
            <Stack.Screen name="Session" component={SessionScreen} />
            <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
