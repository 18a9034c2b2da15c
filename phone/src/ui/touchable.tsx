import type { ColorRole } from '@pc-mouse-control/presentation/tokens';
import type { ReactNode } from 'react';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';
import { useColors } from './theme';

/** Material's 12% state layer, as the alpha digits of a hex colour. */
const RIPPLE_ALPHA_HEX = '1F';

interface TouchableProps extends Omit<TouchableRippleProps, 'children'> {
  children: ReactNode;
  /** The colour of the content, which tints the ripple. */
  contentColor?: ColorRole;
}

/** A button, unless `role` says otherwise. */
export function Touchable({ children, contentColor = 'onSurface', ...props }: TouchableProps): ReactNode {
  const rippleColor = useColors()[contentColor] + RIPPLE_ALPHA_HEX;
  return (
    <TouchableRipple role="button" borderless rippleColor={rippleColor} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
