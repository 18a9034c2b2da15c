import { RADII, SPACING, TONE_ROLES, type Tone } from '@pc-mouse-control/presentation/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { useColors } from './theme';

interface ChipProps {
  label: string;
  tone?: Tone;
  /** Replaces the dot. */
  icon?: string;
}

/** A status in words. */
export function Chip({ label, tone = 'neutral', icon }: ChipProps): ReactNode {
  const colors = useColors();
  const { container, content, accent } = TONE_ROLES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[container] }]}>
      {icon ? (
        <Icon path={icon} size={14} color={accent} />
      ) : (
        <View style={[styles.dot, { backgroundColor: colors[accent] }]} />
      )}
      <Text variant="label" color={content}>
        {label}
      </Text>
    </View>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
  },
  dot: { width: 8, height: 8, borderRadius: RADII.full },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs },
});
