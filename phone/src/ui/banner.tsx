import { SPACING, TONE_ROLES, type Tone } from '@pc-mouse-control/presentation/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, type Action } from './button';
import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';

interface BannerProps {
  icon: string;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
}

/** A condition that needs attention, with its next step. Screen readers announce it when it changes. */
export function Banner({ icon, title, message, tone = 'primary', action, secondaryAction }: BannerProps): ReactNode {
  const { container, content, accent } = TONE_ROLES[tone];
  return (
    <Card color={tone === 'neutral' ? 'surfaceContainer' : container}>
      <View style={styles.summary}>
        <Icon path={icon} color={accent} />
        <View aria-live="polite" style={styles.texts}>
          <Text variant="rowTitle" color={tone === 'neutral' ? 'onSurface' : content}>
            {title}
          </Text>
          {message !== undefined && <Text color={content}>{message}</Text>}
        </View>
      </View>
      {action && (
        <ButtonRow>
          {secondaryAction && <Button variant={tone === 'error' ? 'errorText' : 'text'} {...secondaryAction} />}
          <Button variant={tone === 'error' ? 'destructive' : 'filled'} {...action} />
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
