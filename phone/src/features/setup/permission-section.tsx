import { mdiBatteryHeartVariant, mdiBellOutline, mdiCheckCircle } from '@mdi/js';
import { SPACING } from '@pc-mouse-control/presentation/tokens';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStores } from '../../ui/app-context';
import { Button } from '../../ui/button';
import { CardGroup } from '../../ui/card';
import { Chip, ChipRow } from '../../ui/chip';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';

const PERMISSIONS = [
  {
    name: 'notifications',
    icon: mdiBellOutline,
    title: 'Notifications',
    reason: 'Show the connection and transfer progress while you use other apps.',
  },
  {
    name: 'batteryExemption',
    icon: mdiBatteryHeartVariant,
    title: 'Background use',
    reason: 'Stops Android’s battery saving from cutting the connection.',
  },
] as const;

export const PermissionSection = observer(function PermissionSection(): ReactNode {
  const { setup } = useStores();
  return (
    <Section title="Stay connected">
      <CardGroup>
        {PERMISSIONS.map(({ name, icon, title, reason }) => (
          <Row key={name} icon={icon} title={title} description={reason}>
            {setup.isGranted[name] ? (
              <ChipRow>
                <Chip tone="success" icon={mdiCheckCircle} label="Allowed" />
              </ChipRow>
            ) : (
              <Button
                variant="tonal"
                label="Allow"
                accessibilityLabel={`Allow ${title.toLowerCase()}`}
                onPress={() => void setup.requestPermission(name)}
                style={styles.button}
              />
            )}
          </Row>
        ))}
      </CardGroup>
    </Section>
  );
});

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginTop: SPACING.sm } });
