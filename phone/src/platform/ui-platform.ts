import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

/** The capabilities that only components use. */
export interface UiPlatform {
  /** Shows the `VideoDecoder`'s frames stretched to its bounds. It honours transforms and draws below later siblings. */
  VideoView: ComponentType<ViewProps>;
  performHaptic(kind: 'selection' | 'success' | 'error'): void;
  /** Keeps the screen on while this app is in front. */
  setKeepAwake(isAwake: boolean): void;
  /** Hides the system bars. */
  setImmersiveMode(isImmersive: boolean): void;
}
