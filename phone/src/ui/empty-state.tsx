import { SPACING } from '@pc-mouse-control/presentation/tokens';
import type { IllustrationName } from '@pc-mouse-control/presentation/vectors/illustrations';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from './button';
import { Illustration } from './illustration';
import { Text } from './text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** Centres itself in the free space of a `Screen`. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} width={264} />
      <View style={styles.texts}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="onSurfaceVariant" isCentered>
          {message}
        </Text>
      </View>
      {children && <ButtonRow align="center">{children}</ButtonRow>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl, padding: SPACING.sm },
  texts: { width: '100%', maxWidth: 320, gap: SPACING.sm },
});
