import { SPACING } from '@pc-mouse-control/presentation/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="action" color="primary">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

export function Section({ children, ...headerProps }: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  content: { gap: SPACING.sm },
});
