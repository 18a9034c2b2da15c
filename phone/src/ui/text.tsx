import { TYPOGRAPHY, type ColorRole, type TextVariant } from '@pc-mouse-control/presentation/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from './theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'onSurface', isCentered, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[styles.text, TYPOGRAPHY[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  centered: { textAlign: 'center' },
});
