import { mdiCog, mdiCogOutline, mdiMonitor, mdiMonitorShare, mdiMouse, mdiMouseOutline } from '@mdi/js';
import { mdiSwapVerticalCircle, mdiSwapVerticalCircleOutline } from '@mdi/js';
import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { DevicesScreen } from '../features/devices/devices-screen';
import { RemotePcScreen } from '../features/remote-view/remote-pc-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { TransferScreen } from '../features/transfer/transfer-screen';
import { useStores } from '../ui/app-context';
import { Icon } from '../ui/icon';
import type { TabParamList } from './routes';
import { TabBar } from './tab-bar';

/** Material's medium window class. */
const RAIL_MIN_WINDOW_WIDTH = 600;
const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: string, selectedIcon: string): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon path={focused ? selectedIcon : icon} size={size} color={focused ? 'onPrimaryContainer' : undefined} />
    ),
  };
}

function formatBadge(count: number): string | undefined {
  if (count === 0) return undefined;
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

export const TabNavigator = observer(function TabNavigator(): ReactNode {
  const { transfers } = useStores();
  const isRail = useWindowDimensions().width >= RAIL_MIN_WINDOW_WIDTH;
  // The tab bar covers the inset on its side.
  const screenInsets = { ...useSafeAreaInsets(), [isRail ? 'left' : 'bottom']: 0 };
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} isRail={isRail} />}
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>}
    >
      <Tab.Screen
        name="Devices"
        component={DevicesScreen}
        options={createTabOptions('Devices', mdiMouseOutline, mdiMouse)}
      />
      <Tab.Screen
        name="Transfer"
        component={TransferScreen}
        options={{
          ...createTabOptions('Transfer', mdiSwapVerticalCircleOutline, mdiSwapVerticalCircle),
          tabBarBadge: formatBadge(transfers.totals.activeCount),
        }}
      />
      <Tab.Screen
        name="RemotePc"
        component={RemotePcScreen}
        options={createTabOptions('Remote PC', mdiMonitor, mdiMonitorShare)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', mdiCogOutline, mdiCog)}
      />
    </Tab.Navigator>
  );
});
