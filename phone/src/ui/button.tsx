import { RADII, SIZES, SPACING, type ColorRole } from '@pc-mouse-control/presentation/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { useColors } from './theme';
import { Touchable } from './touchable';

export type ButtonVariant = 'filled' | 'tonal' | 'outlined' | 'text' | 'destructive' | 'errorText';

const VARIANT_ROLES: Record<ButtonVariant, { container?: ColorRole; content: ColorRole; border?: ColorRole }> = {
  filled: { container: 'primary', content: 'onPrimary' },
  tonal: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  outlined: { content: 'primary', border: 'outline' },
  text: { content: 'primary' },
  destructive: { container: 'error', content: 'onError' },
  errorText: { content: 'error' },
};

export interface Action {
  label: string;
  onPress(): void;
  icon?: string;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** For screen readers, when `label` alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label wraps, so large text is never cut off. */
export function Button(props: ButtonProps): ReactNode {
  const { label, icon, variant = 'filled', isDisabled = false, isLoading = false } = props;
  const colors = useColors();
  const roles = VARIANT_ROLES[variant];
  const container = isDisabled && roles.container ? 'surfaceContainerHigh' : roles.container;
  const content = isDisabled ? 'outline' : roles.content;
  return (
    <Touchable
      onPress={() => props.onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={props.accessibilityLabel}
      contentColor={content}
      style={[
        styles.button,
        !roles.container && !roles.border && styles.textButton,
        container && { backgroundColor: colors[container] },
        roles.border && { borderWidth: 1, borderColor: colors[isDisabled ? 'outlineVariant' : roles.border] },
        props.style,
      ]}
    >
      {isLoading ? <Spinner color={content} /> : icon && <Icon path={icon} size={20} color={content} />}
      <Text variant="action" color={content} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Required<Action> {
  color?: ColorRole;
}

export function IconButton({ icon, label, onPress, color = 'onSurfaceVariant' }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} contentColor={color} style={styles.iconButton}>
      <Icon path={icon} color={color} />
    </Touchable>
  );
}

/** Wraps its buttons onto further lines when they do not fit. */
export function ButtonRow({ children, align = 'flex-end' }: ButtonRowProps): ReactNode {
  return <View style={[styles.row, { justifyContent: align }]}>{children}</View>;
}

interface ButtonRowProps {
  children: ReactNode;
  align?: 'flex-start' | 'center' | 'flex-end';
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: SIZES.touchTarget / 2,
  },
  textButton: { paddingHorizontal: SPACING.md },
  iconButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
