import { SPACING } from '@pc-mouse-control/presentation/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';

interface HeroProps {
  picture: ReactNode;
  title: string;
  message: string;
}

/** The picture and subject at the top of a screen. */
export function Hero({ picture, title, message }: HeroProps): ReactNode {
  return (
    <View style={styles.hero}>
      {picture}
      <View aria-live="polite" style={styles.texts}>
        <Text role="heading" variant="title" isCentered numberOfLines={4}>
          {title}
        </Text>
        <Text color="onSurfaceVariant" isCentered>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.lg },
  texts: { width: '100%', maxWidth: 340, gap: SPACING.sm },
});
