import { RADII, SPACING, type ColorRole } from '@pc-mouse-control/presentation/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from './theme';

interface CardProps extends ViewProps {
  color?: ColorRole;
  isFeatured?: boolean;
}

export function Card({ color = 'surfaceContainer', isFeatured, style, ...props }: CardProps): ReactNode {
  const backgroundColor = useColors()[color];
  return <View {...props} style={[styles.card, isFeatured && styles.featured, { backgroundColor }, style]} />;
}

/** Joins rows and `GroupItem`s into one card with thin gaps. */
export function CardGroup({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.group, style]} />;
}

/** A padded block of a `CardGroup`. */
export function GroupItem({ style, ...props }: ViewProps): ReactNode {
  return <Card {...props} style={[styles.groupItem, style]} />;
}

/** The corners of item `index` in a virtualized list that should look like a `CardGroup`. */
export function getGroupItemStyle(index: number, itemCount: number): ViewProps['style'] {
  return [index === 0 ? styles.firstItem : styles.laterItem, index === itemCount - 1 && styles.lastItem];
}

const GROUP_GAP = 2;

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACING.lg, gap: SPACING.md },
  featured: { borderRadius: RADII.sheet },
  group: { borderRadius: RADII.card, overflow: 'hidden', gap: GROUP_GAP },
  groupItem: { borderRadius: SPACING.xs },
  firstItem: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  laterItem: { marginTop: GROUP_GAP },
  lastItem: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
