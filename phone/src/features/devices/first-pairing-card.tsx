import { SPACING } from '@pc-mouse-control/presentation/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../ui/card';
import { Hero } from '../../ui/hero';
import { Illustration } from '../../ui/illustration';

/** In a lower window the illustration would push the discovered PCs out of view. */
const MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION = 640;

export function FirstPairingCard(): ReactNode {
  const hasIllustration = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION;
  return (
    <Card isFeatured style={styles.card}>
      <Hero
        picture={hasIllustration && <Illustration name="pairing" width={232} />}
        title="Pair your PC"
        message="Choose it below, then enter the code that the PC app shows."
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.xl } });
