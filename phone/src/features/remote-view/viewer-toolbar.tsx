import {
  mdiChevronDown,
  mdiClose,
  mdiCursorDefaultOutline,
  mdiDotsHorizontal,
  mdiGestureTap,
  mdiKeyboardOutline,
} from '@mdi/js';
import { RADII, SIZES, SPACING } from '@pc-mouse-control/presentation/tokens';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStores, useUiPlatform } from '../../ui/app-context';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { ViewMode } from './remote-view-store';

const COLLAPSE_DELAY_MS = 3_000;
const MODES: { mode: ViewMode; label: string; icon: string }[] = [
  { mode: 'touch', label: 'Touch', icon: mdiGestureTap },
  { mode: 'cursor', label: 'Cursor', icon: mdiCursorDefaultOutline },
  { mode: 'keyboard', label: 'Keyboard', icon: mdiKeyboardOutline },
];

interface ViewerToolbarProps {
  /** Keeps the toolbar open. */
  isPinned: boolean;
  onOpenOptions(): void;
}

export const ViewerToolbar = observer(function ViewerToolbar({
  isPinned,
  onOpenOptions,
}: ViewerToolbarProps): ReactNode {
  const { remoteView } = useStores();
  const uiPlatform = useUiPlatform();
  const colors = useColors();
  const [isCollapsed, setIsCollapsed] = useState(false);

  useEffect(() => {
    if (isPinned || isCollapsed) return;
    const timeout = setTimeout(() => {
      void AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) => setIsCollapsed(!isEnabled));
    }, COLLAPSE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isPinned, isCollapsed, remoteView.mode]);

  if (isCollapsed && !isPinned) {
    return (
      <Touchable aria-label="Show toolbar" onPress={() => setIsCollapsed(false)} style={styles.handleTarget}>
        <View style={[styles.handle, { backgroundColor: colors.surfaceContainerHigh }]}>
          <Icon path={mdiChevronDown} size={20} color="onSurface" />
        </View>
      </Touchable>
    );
  }

  const selectMode = (mode: ViewMode): void => {
    uiPlatform.performHaptic('selection');
    remoteView.setMode(mode);
  };
  return (
    <View style={[styles.toolbar, { backgroundColor: colors.surfaceContainer }]}>
      <View role="radiogroup" aria-label="Control mode" style={styles.modes}>
        {MODES.map(({ mode, label, icon }) => {
          const isSelected = mode === remoteView.mode;
          const color = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
          return (
            <Touchable
              key={mode}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectMode(mode)}
              style={[styles.mode, isSelected && { backgroundColor: colors.primaryContainer }]}
            >
              <Icon path={icon} size={20} color={color} />
              <Text variant="label" color={color} maxFontSizeMultiplier={1.1} numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <IconButton icon={mdiDotsHorizontal} label="More" onPress={onOpenOptions} />
      <IconButton icon={mdiClose} label="Close" onPress={() => remoteView.stopView()} />
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', padding: SPACING.xs, borderRadius: RADII.sheet, boxShadow: '0 2px 12px #00000080' },
  modes: { flexDirection: 'row' },
  mode: {
    width: 68,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.touchTarget / 2,
  },
  handleTarget: { width: 72, height: SIZES.touchTarget, alignItems: 'center', borderRadius: RADII.field },
  handle: { width: 56, alignItems: 'center', borderRadius: RADII.full, opacity: 0.85 },
});
