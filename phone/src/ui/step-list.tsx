import { RADII, SPACING } from '@pc-mouse-control/presentation/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useColors } from './theme';

/** Numbered instructions. */
export function StepList({ steps }: { steps: readonly string[] }): ReactNode {
  const backgroundColor = useColors().primary;
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={[styles.number, { backgroundColor }]}>
            <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.25}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  number: {
    minWidth: 24,
    paddingVertical: SPACING.xs,
    alignItems: 'center',
    borderRadius: RADII.full,
  },
  text: { flex: 1, paddingTop: 2 },
});
