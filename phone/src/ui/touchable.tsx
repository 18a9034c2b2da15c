import type { ColorRole } from '@pc-mouse-control/presentation/tokens';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** The colour of the content, which tints the surface while it is pressed. */
  contentColor?: ColorRole;
}

/** A button, unless `role` says otherwise, with Material's pressed state layer. */
export function Touchable({ children, style, contentColor = 'onSurface', ...props }: TouchableProps): ReactNode {
  const backgroundColor = useColors()[contentColor];
  return (
    <Pressable role="button" {...props} style={[styles.touchable, style]}>
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={[StyleSheet.absoluteFill, styles.stateLayer, { backgroundColor }]} />}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchable: { overflow: 'hidden' },
  stateLayer: { opacity: 0.12, pointerEvents: 'none' },
});
