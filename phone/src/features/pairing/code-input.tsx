import { RADII, SPACING } from '@pc-mouse-control/presentation/tokens';
import { extractCodeDigits } from '@pc-mouse-control/protocol/handshake/pairing-code';
import { PAIRING_CODE_LENGTH } from '@pc-mouse-control/protocol/limits';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';

/** A digit must fit its 44×56 cell. */
const MAX_DIGIT_FONT_SCALE = 1.4;

interface CodeInputProps {
  code: string;
  hasError: boolean;
  isLocked: boolean;
  onChange(code: string): void;
  onSubmit(): void;
}

/** Six cells behind one transparent text input, so that paste and screen readers work as in any field. */
export function CodeInput({ code, hasError, isLocked, onChange, onSubmit }: CodeInputProps): ReactNode {
  const colors = useColors();
  const getBorderColor = (index: number): string => {
    if (isLocked) return colors.surfaceContainerHigh;
    if (hasError) return colors.error;
    return index === code.length ? colors.primary : colors.outlineVariant;
  };
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: PAIRING_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === PAIRING_CODE_LENGTH / 2 && styles.groupStart,
              {
                borderColor: getBorderColor(index),
                backgroundColor: isLocked ? colors.surfaceContainerHigh : colors.surfaceContainer,
              },
            ]}
          >
            <Text variant="headline" maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Pairing code"
        autoFocus
        caretHidden
        autoComplete="off"
        inputMode="numeric"
        returnKeyType="done"
        submitBehavior="submit"
        editable={!isLocked}
        value={code}
        onChangeText={(text) => onChange(extractCodeDigits(text).slice(0, PAIRING_CODE_LENGTH))}
        onSubmitEditing={onSubmit}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', maxWidth: '100%' },
  cells: { flexDirection: 'row', gap: 6 },
  cell: {
    width: 44,
    height: 56,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.field,
  },
  groupStart: { marginLeft: SPACING.md },
  // Screen readers skip a view whose opacity is 0. With tiny text, every tap puts the caret at the end.
  input: { opacity: 0.01, color: 'transparent', fontSize: 1 },
});
