import { DURATIONS_MS } from '@pc-mouse-control/presentation/tokens';
import { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';

/** A style for `Animated.View` that animates changes of `transitionProperty`, except under reduced motion. */
export function useTransition(
  transitionProperty: CSSTransitionProperties['transitionProperty'],
  duration: keyof typeof DURATIONS_MS,
): CSSTransitionProperties {
  return { transitionProperty, transitionDuration: useReducedMotion() ? 0 : DURATIONS_MS[duration] };
}
