import { SIZES, SPACING, type ColorRole, type Tone } from '@pc-mouse-control/presentation/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useUiPlatform } from './app-context';
import { IconBadge } from './icon';
import { SwitchIndicator } from './switch-indicator';
import { Text } from './text';
import { useColors } from './theme';
import { Touchable } from './touchable';

interface RowContentProps {
  title: string;
  titleColor?: ColorRole;
  /** For user-chosen names, which can be long. */
  maxTitleLines?: number;
  description?: string;
  icon?: string;
  iconTone?: Tone;
  /** Replaces the icon badge. */
  leading?: ReactNode;
  /** Not interactive. */
  trailing?: ReactNode;
  /** Below the description. */
  children?: ReactNode;
}

function RowContent(props: RowContentProps): ReactNode {
  return (
    <>
      {props.leading ?? (props.icon && <IconBadge path={props.icon} tone={props.iconTone} />)}
      <View style={styles.texts}>
        <Text variant="rowTitle" color={props.titleColor} numberOfLines={props.maxTitleLines}>
          {props.title}
        </Text>
        {props.description !== undefined && <Text color="onSurfaceVariant">{props.description}</Text>}
        {props.children}
      </View>
      {props.trailing}
    </>
  );
}

interface RowProps extends RowContentProps {
  onPress?(): void;
  onLongPress?(): void;
  accessibilityHint?: string;
  /** A button beside the pressable area. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A list row for a `CardGroup`. */
export function Row({ onPress, onLongPress, accessibilityHint, action, style, ...content }: RowProps): ReactNode {
  const backgroundColor = useColors().surfaceContainer;
  const contentStyle = [styles.content, action ? styles.contentBeforeAction : null];
  return (
    <View style={[styles.row, { backgroundColor }, style]}>
      {onPress ? (
        <Touchable
          onPress={() => onPress()}
          onLongPress={onLongPress}
          accessibilityHint={accessibilityHint}
          style={contentStyle}
        >
          <RowContent {...content} />
        </Touchable>
      ) : (
        <View style={contentStyle}>
          <RowContent {...content} />
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  const uiPlatform = useUiPlatform();
  const backgroundColor = useColors().surfaceContainer;
  const toggleSwitch = (): void => {
    uiPlatform.performHaptic('selection');
    onChange(!isOn);
  };
  return (
    <View style={[styles.row, { backgroundColor }]}>
      <Touchable role="switch" aria-checked={isOn} onPress={toggleSwitch} style={styles.content}>
        <RowContent {...content} trailing={<SwitchIndicator isOn={isOn} />} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: SPACING.xs, overflow: 'hidden' },
  content: {
    flex: 1,
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  contentBeforeAction: { paddingRight: SPACING.xs },
  texts: { flex: 1 },
  action: { paddingRight: SPACING.xs, maxWidth: '45%' },
});
