import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './features/notices/toast-host';
import { StartupScreen } from './features/onboarding/startup-screen';
import { RemoteViewer } from './features/remote-view/remote-viewer';
import { RootNavigator } from './navigation/root-navigator';
import { AppContext, useStores, type AppDependencies } from './ui/app-context';
import { PAPER_THEMES } from './ui/theme';

const AppContent = observer(function AppContent(): ReactNode {
  const { storage, remoteView } = useStores();
  if (storage.loadState !== 'ready') return <StartupScreen />;
  return (
    <>
      {/* A flattened view would be created when `aria-hidden` changes, which detaches the native screens. */}
      <View aria-hidden={remoteView.isViewing} collapsable={false} style={{ flex: 1 }}>
        <RootNavigator />
      </View>
      <RemoteViewer />
    </>
  );
});

export function App({ stores, uiPlatform }: AppDependencies): ReactNode {
  const dependencies = useMemo(() => ({ stores, uiPlatform }), [stores, uiPlatform]);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <AppContext value={dependencies}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <PaperProvider theme={PAPER_THEMES[colorScheme]}>
            <StatusBar style="auto" />
            <AppContent />
            <ToastHost />
          </PaperProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
