import { SPACING, type ColorRole } from '@pc-mouse-control/presentation/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';

interface FactCardProps {
  title: string;
  /** The bullet of every fact. */
  icon: string;
  iconColor: ColorRole;
  facts: readonly string[];
}

export function FactCard({ title, icon, iconColor, facts }: FactCardProps): ReactNode {
  return (
    <Card>
      <Text role="heading" variant="rowTitle">
        {title}
      </Text>
      {facts.map((fact) => (
        <View key={fact} style={styles.fact}>
          <Icon path={icon} size={20} color={iconColor} />
          <Text color="onSurfaceVariant" style={styles.text}>
            {fact}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  text: { flex: 1 },
});
