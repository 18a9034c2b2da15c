import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Hero } from '../../ui/hero';
import { Illustration } from '../../ui/illustration';

/** In a lower window the illustration would push the discovered PCs out of view. */
const MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION = 640;

export function FirstPairingHero(): ReactNode {
  const hasIllustration = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION;
  return (
    <Hero
      picture={hasIllustration && <Illustration name="pairing" width={264} />}
      title="Pair your PC"
      message="Choose it below, then enter its code."
    />
  );
}
