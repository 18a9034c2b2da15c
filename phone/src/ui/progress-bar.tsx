import { RADII, type ColorRole } from '@pc-mouse-control/presentation/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useColors } from './theme';
import { useTransition } from './use-transition';

interface ProgressBarProps {
  /** 0–1. */
  fraction: number;
  label: string;
  color?: ColorRole;
}

export function ProgressBar({ fraction, label, color = 'primary' }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const transition = useTransition('width', 'progress');
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.primaryContainer }]}
    >
      <Animated.View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }, transition]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADII.full, overflow: 'hidden' } });
