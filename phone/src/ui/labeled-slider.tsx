import { SIZES, SPACING } from '@pc-mouse-control/presentation/tokens';
import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUiPlatform } from './app-context';
import { Text } from './text';
import { useColors } from './theme';

interface LabeledSliderProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  formatValue(value: number): string;
  /** Called on release, and at once for a screen reader's adjustment. */
  onChange(value: number): void;
}

export function LabeledSlider({
  label,
  value,
  minimum,
  maximum,
  step,
  formatValue,
  onChange,
}: LabeledSliderProps): ReactNode {
  const colors = useColors();
  const uiPlatform = useUiPlatform();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const changeValue = (newValue: number): void => {
    uiPlatform.performHaptic('selection');
    if (draggedValue === null) onChange(newValue);
    else setDraggedValue(newValue);
  };
  const finishDrag = (newValue: number): void => {
    setDraggedValue(null);
    onChange(newValue);
  };
  return (
    <View>
      <View style={styles.header}>
        <Text variant="rowTitle">{label}</Text>
        <Text variant="rowTitle" color="primary">
          {formatValue(draggedValue ?? value)}
        </Text>
      </View>
      <Slider
        accessibilityLabel={label}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={value}
        value={value}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        onSlidingStart={() => setDraggedValue(value)}
        onValueChange={changeValue}
        onSlidingComplete={finishDrag}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outlineVariant}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
  slider: { height: SIZES.touchTarget, marginBottom: -SPACING.sm },
});
