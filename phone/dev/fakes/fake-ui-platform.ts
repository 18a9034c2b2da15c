import { View } from 'react-native';
import type { UiPlatform } from '../../src/platform/ui-platform';

type HapticKind = Parameters<UiPlatform['performHaptic']>[0];

export class FakeUiPlatform implements UiPlatform {
  readonly haptics: HapticKind[] = [];
  isAwake = false;
  isImmersive = false;

  constructor(readonly VideoView: UiPlatform['VideoView'] = View) {}

  performHaptic(kind: HapticKind): void {
    this.haptics.push(kind);
  }

  setKeepAwake(isAwake: boolean): void {
    this.isAwake = isAwake;
  }

  setImmersiveMode(isImmersive: boolean): void {
    this.isImmersive = isImmersive;
  }
}
