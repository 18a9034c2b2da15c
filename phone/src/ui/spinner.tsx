import { mdiTimerSand } from '@mdi/js';
import type { ColorRole } from '@pc-mouse-control/presentation/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Icon } from './icon';
import { useColors } from './theme';

/** Decorative: put words beside it. */
export function Spinner({ size = 20, color = 'primary' }: { size?: number; color?: ColorRole }): ReactNode {
  const colors = useColors();
  if (useReducedMotion()) return <Icon path={mdiTimerSand} size={size} color={color} />;
  return <ActivityIndicator aria-hidden size={size} color={colors[color]} />;
}
