import { CURSOR } from '@pc-mouse-control/presentation/vectors/brand';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { DrawingView, Illustration } from '../../ui/illustration';

const ON_MONITOR = { left: '36%', top: '46%' } as const;
const ON_PHONE = { left: '76%', top: '48%' } as const;

const CROSSING_ANIMATION: CSSAnimationProperties = {
  animationName: { '0%': ON_MONITOR, '15%': ON_MONITOR, '70%': ON_PHONE, '100%': ON_PHONE },
  animationDuration: '2.2s',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

/** The pointer travels between the monitor and the phone. */
export function CrossingAnimation({ width }: { width: number }): ReactNode {
  if (useReducedMotion()) return <Illustration name="desk" width={width} />;
  return (
    <View style={[styles.scene, { width }]}>
      <Illustration name="deskWithoutCursor" width={width} />
      <Animated.View style={[styles.cursor, CROSSING_ANIMATION]}>
        <DrawingView drawing={CURSOR} width={width / 10} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { maxWidth: '100%' },
  cursor: { position: 'absolute', ...ON_PHONE },
});
