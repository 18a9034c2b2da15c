import { mdiMonitorLock } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';

const SIZE = 152;
const STROKE_WIDTH = 10;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function CountdownRing({
  remainingSeconds,
  totalSeconds,
}: {
  remainingSeconds: number;
  totalSeconds: number;
}): ReactNode {
  const colors = useColors();
  const circle = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <View role="timer" aria-label={`${remainingSeconds} seconds left`} style={styles.ring}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} stroke={colors.primaryContainer} />
          <Circle
            {...circle}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={`${(CIRCUMFERENCE * remainingSeconds) / totalSeconds} ${CIRCUMFERENCE}`}
            transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}
          />
        </Svg>
      </View>
      <Icon path={mdiMonitorLock} size={32} color="primary" />
      <Text variant="code" maxFontSizeMultiplier={1.3}>
        {remainingSeconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
