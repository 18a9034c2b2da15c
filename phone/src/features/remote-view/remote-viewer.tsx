import { SPACING } from '@pc-mouse-control/presentation/tokens';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStores, useUiPlatform } from '../../ui/app-context';
import { PAPER_THEMES } from '../../ui/theme';
import { GestureGuide } from './gesture-guide';
import { KeyRow } from './key-row';
import { VideoSurface } from './video-surface';
import { ViewerOptionsSheet } from './viewer-options-sheet';
import { StatisticsLine, StreamProblem, ZoomBadge } from './viewer-status';
import { ViewerToolbar } from './viewer-toolbar';

function useFullScreen(shouldKeepAwake: boolean, onBack: () => void): void {
  const uiPlatform = useUiPlatform();
  useEffect(() => {
    uiPlatform.setImmersiveMode(true);
    return () => uiPlatform.setImmersiveMode(false);
  }, [uiPlatform]);
  useEffect(() => {
    uiPlatform.setKeepAwake(shouldKeepAwake);
    return () => uiPlatform.setKeepAwake(false);
  }, [uiPlatform, shouldKeepAwake]);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

const ApprovedView = observer(function ApprovedView(): ReactNode {
  const { remoteView, settings } = useStores();
  const insets = useSafeAreaInsets();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const { mode, problem } = remoteView;
  const isGuideVisible = problem === null && !remoteView.introducedModes.has(mode);
  const dismissGuide = (): void => remoteView.markModeIntroduced();
  useFullScreen(settings.values.keepAwake, () => remoteView.stopView());

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={styles.fill}>
        <VideoSurface onTouchStart={dismissGuide} />
        <View style={[styles.controls, insets]}>
          <View style={styles.column}>
            <ViewerToolbar
              isPinned={areOptionsOpen || isGuideVisible || problem !== null}
              onOpenOptions={() => setAreOptionsOpen(true)}
            />
            <StatisticsLine />
          </View>
          <View style={[styles.column, styles.centre]}>
            <StreamProblem />
          </View>
          {isGuideVisible ? <GestureGuide mode={mode} onDismiss={dismissGuide} /> : <ZoomBadge />}
        </View>
      </View>
      {mode === 'keyboard' && !areOptionsOpen && <KeyRow />}
      {areOptionsOpen && <ViewerOptionsSheet onDismiss={() => setAreOptionsOpen(false)} />}
    </KeyboardAvoidingView>
  );
});

/** Covers the app with the PC's screen while a view is approved. It is dark in either colour scheme. */
export const RemoteViewer = observer(function RemoteViewer(): ReactNode {
  if (!useStores().remoteView.isViewing) return null;
  return (
    <ThemeProvider theme={PAPER_THEMES.dark}>
      <ApprovedView />
    </ThemeProvider>
  );
});

const styles = StyleSheet.create({
  backdrop: { backgroundColor: '#000000' },
  fill: { flex: 1 },
  controls: {
    position: 'absolute',
    alignItems: 'center',
    padding: SPACING.sm,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  column: { alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
  centre: { flexGrow: 1, justifyContent: 'center' },
});
