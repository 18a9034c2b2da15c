import { TONE_ROLES, type ColorRole, type Tone } from '@pc-mouse-control/presentation/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from './theme';

interface IconProps {
  /** A path in a 24×24 viewport, such as a named import from `@mdi/js`. */
  path: string;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({ path, size = 24, color = 'onSurfaceVariant' }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={path} fill={colors[color]} />
      </Svg>
    </View>
  );
}

interface IconBadgeProps {
  path: string;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted rounded square. */
export function IconBadge({ path, tone = 'primary', size = 40 }: IconBadgeProps): ReactNode {
  const { container, accent } = TONE_ROLES[tone];
  const backgroundColor = useColors()[container];
  return (
    <View style={[styles.badge, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}>
      <Icon path={path} size={size * 0.55} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
