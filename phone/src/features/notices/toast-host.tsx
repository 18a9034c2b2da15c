import { DURATIONS_MS, RADII, SIZES, SPACING } from '@pc-mouse-control/presentation/tokens';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useStores } from '../../ui/app-context';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 88;

const TOAST_CONFIG: ToastConfig = {
  notice: ({ text1, isVisible }) => (
    <Card aria-hidden={!isVisible} color="inverseSurface" style={styles.toast}>
      <Text color="inverseOnSurface">{text1}</Text>
    </Card>
  ),
};

export function ToastHost(): ReactNode {
  const { notices } = useStores();
  const bottomOffset = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const duration = useReducedMotion() ? 0 : DURATIONS_MS.transition;
  useEffect(
    () =>
      notices.events.on('toast', ({ text }) => {
        Toast.show({ type: 'notice', text1: text });
        AccessibilityInfo.announceForAccessibility(text);
      }),
    [notices],
  );
  return (
    <Toast
      type="notice"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottomOffset}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: SIZES.maxContentWidth,
    marginHorizontal: SPACING.lg,
    borderRadius: RADII.field,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.24)',
  },
});
