import { SPACING } from '@pc-mouse-control/presentation/tokens';
import type { IllustrationName } from '@pc-mouse-control/presentation/vectors/illustrations';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ButtonRow } from './button';
import { Hero } from './hero';
import { Illustration } from './illustration';

const MAX_ILLUSTRATION_WIDTH = 264;
const ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT = 0.34;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** Centres itself in the free space of a `Screen`. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  const width = Math.min(MAX_ILLUSTRATION_WIDTH, useWindowDimensions().height * ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT);
  return (
    <View style={styles.container}>
      <Hero picture={<Illustration name={illustration} width={width} />} title={title} message={message} />
      {children && <ButtonRow align="center">{children}</ButtonRow>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, padding: SPACING.sm },
});
