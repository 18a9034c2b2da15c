import { RADII } from '@pc-mouse-control/presentation/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useColors } from './theme';
import { useTransition } from './use-transition';

/** Draws a Material 3 switch. React Native's and Paper's `Switch` have the Material 2 shape. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const colors = useColors();
  const transition = useTransition('transform', 'feedback');
  const trackColors = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceContainerHigh, borderColor: colors.outline };
  const thumbStyle = isOn
    ? { backgroundColor: colors.onPrimary, transform: [{ translateX: 22 }, { scale: 1 }] }
    : { backgroundColor: colors.outline, transform: [{ translateX: 2 }, { scale: 2 / 3 }] };
  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View style={[styles.thumb, thumbStyle, transition]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, borderWidth: 2, borderRadius: RADII.full, justifyContent: 'center' },
  thumb: { width: 24, height: 24, borderRadius: RADII.full },
});
