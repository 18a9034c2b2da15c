import { PHONE_SHORTCUTS } from '@pc-mouse-control/presentation/shortcuts';
import { RADII, SPACING } from '@pc-mouse-control/presentation/tokens';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';

export function ShortcutList(): ReactNode {
  const { surface, outlineVariant } = useColors();
  return (
    <Card>
      {PHONE_SHORTCUTS.map(({ action, combinations }) => (
        <View key={action} accessible style={styles.shortcut}>
          <Text>{action}</Text>
          <View style={styles.keys}>
            {combinations.map((keys, index) => (
              <Fragment key={keys.join()}>
                {index > 0 && <Text color="onSurfaceVariant">or</Text>}
                {keys.map((key) => (
                  <View key={key} style={[styles.key, { backgroundColor: surface, borderColor: outlineVariant }]}>
                    <Text variant="label">{key}</Text>
                  </View>
                ))}
              </Fragment>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  keys: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
  key: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderRadius: RADII.chip,
  },
});
