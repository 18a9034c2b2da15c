import { RADII, SPACING, TYPOGRAPHY } from '@pc-mouse-control/presentation/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './text';
import { useColors } from './theme';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** Shown below the field unless there is an `error`. */
  helperText?: string;
  error?: string | null;
}

export function TextField({ label, helperText, error, style, ...inputProps }: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const stateColor = error ? 'error' : isFocused ? 'primary' : null;
  const supportingText = error ?? helperText;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="action" color={stateColor ?? 'onSurfaceVariant'}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.onSurface, borderColor: colors[stateColor ?? 'outline'], backgroundColor: colors.surface },
          style,
        ]}
      />
      {supportingText !== undefined && (
        <Text accessibilityLiveRegion={error ? 'polite' : 'none'} color={error ? 'error' : 'onSurfaceVariant'}>
          {supportingText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADII.field,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontSize: TYPOGRAPHY.rowTitle.fontSize,
  },
  multiline: { minHeight: 128, maxHeight: 240, textAlignVertical: 'top' },
});
