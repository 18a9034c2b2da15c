import { RADII, SIZES, SPACING } from '@pc-mouse-control/presentation/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUiPlatform } from './app-context';
import { Text } from './text';
import { useColors } from './theme';
import { Touchable } from './touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** Drawn above the label. */
  preview?: ReactNode;
}

interface ChoiceGroupProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Radio buttons as a row of tiles, which wraps under large text. */
export function ChoiceGroup<Value extends string>(props: ChoiceGroupProps<Value>): ReactNode {
  const colors = useColors();
  const uiPlatform = useUiPlatform();
  const selectValue = (value: Value): void => {
    uiPlatform.performHaptic('selection');
    props.onChange(value);
  };
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.choices.map(({ value, label, preview }) => {
        const isSelected = value === props.value;
        const tileColors = isSelected
          ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.surfaceContainerHigh };
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(value)}
            style={[styles.tile, tileColors]}
          >
            {preview}
            <Text variant="label" color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADII.field,
  },
  label: { minWidth: 44, textAlign: 'center' },
});
