import {
  mdiAppleKeyboardControl,
  mdiGesturePinch,
  mdiGestureSwipe,
  mdiGestureSwipeVertical,
  mdiGestureTap,
  mdiGestureTapHold,
  mdiKeyboardOutline,
  mdiSelectionDrag,
} from '@mdi/js';
import { SPACING } from '@pc-mouse-control/presentation/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconBadge } from '../../ui/icon';
import { Text } from '../../ui/text';
import type { ViewMode } from './remote-view-store';

interface Gesture {
  icon: string;
  action: string;
  gesture: string;
}

const GESTURE_WIDTH_DP = 134;

const COMMON_GESTURES: Gesture[] = [
  { icon: mdiGestureTapHold, action: 'Right click', gesture: 'Hold, then lift' },
  { icon: mdiSelectionDrag, action: 'Drag', gesture: 'Hold, then slide' },
  { icon: mdiGestureSwipeVertical, action: 'Scroll', gesture: 'Two fingers' },
  { icon: mdiGesturePinch, action: 'Zoom', gesture: 'Pinch' },
];

const GUIDES: Record<ViewMode, { title: string; gestures: Gesture[] }> = {
  touch: {
    title: 'Touch what you see',
    gestures: [
      { icon: mdiGestureTap, action: 'Click', gesture: 'Tap the spot' },
      { icon: mdiGestureSwipe, action: 'Move or pan', gesture: 'Slide' },
      ...COMMON_GESTURES,
    ],
  },
  cursor: {
    title: 'Use the screen as a trackpad',
    gestures: [
      { icon: mdiGestureTap, action: 'Click', gesture: 'Tap anywhere' },
      { icon: mdiGestureSwipe, action: 'Move', gesture: 'Slide' },
      ...COMMON_GESTURES,
    ],
  },
  keyboard: {
    title: 'Type on the PC',
    gestures: [
      { icon: mdiKeyboardOutline, action: 'Type', gesture: 'Tap a field first' },
      { icon: mdiAppleKeyboardControl, action: 'Shortcuts', gesture: 'Ctrl, then a key' },
    ],
  },
};

export function GestureGuide({ mode, onDismiss }: { mode: ViewMode; onDismiss(): void }): ReactNode {
  const { title, gestures } = GUIDES[mode];
  const flexBasis = GESTURE_WIDTH_DP * useWindowDimensions().fontScale;
  return (
    <Card isFeatured style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="rowTitle">
          {title}
        </Text>
        <Button variant="text" label="Got it" onPress={onDismiss} />
      </View>
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.grid}>
        {gestures.map(({ icon, action, gesture }) => (
          <View key={action} style={[styles.gesture, { flexBasis }]}>
            <IconBadge path={icon} />
            <View style={styles.texts}>
              <Text variant="action">{action}</Text>
              <Text variant="label" color="onSurfaceVariant">
                {gesture}
              </Text>
            </View>
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 560, flexShrink: 1, paddingTop: SPACING.xs, gap: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  gesture: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
