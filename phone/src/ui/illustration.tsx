import { getPathAttributes, type Drawing } from '@pc-mouse-control/presentation/vectors/drawing';
import { ILLUSTRATIONS, type IllustrationName } from '@pc-mouse-control/presentation/vectors/illustrations';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from './theme';

interface DrawingViewProps {
  drawing: Drawing;
  /** The drawing shrinks to fit a narrower parent. */
  width: number;
}

export const DrawingView = memo(function DrawingView({ drawing, width }: DrawingViewProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width, maxWidth: '100%', aspectRatio: drawing.width / drawing.height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
        {drawing.shapes.map((shape, index) => (
          <Path key={index} {...getPathAttributes(shape, colors)} />
        ))}
      </Svg>
    </View>
  );
});

export function Illustration({ name, width = 240 }: { name: IllustrationName; width?: number }): ReactNode {
  return <DrawingView drawing={ILLUSTRATIONS[name]} width={width} />;
}
