import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useStores, useUiPlatform } from '../../ui/app-context';

/** Zoom and pan are a transform, so that the native surface keeps its size. */
const Video = observer(function Video(): ReactNode {
  const { viewport } = useStores().remoteView;
  const { VideoView } = useUiPlatform();
  const { fittedSize, videoBounds, zoom } = viewport;
  const transform = [
    { translateX: videoBounds.x + (videoBounds.width - fittedSize.width) / 2 },
    { translateY: videoBounds.y + (videoBounds.height - fittedSize.height) / 2 },
    { scale: zoom },
  ];
  return <VideoView testID="remote-video" style={[styles.video, fittedSize, { transform }]} />;
});

/** The PC's picture and the touch area over it. Its top left corner must be the window's, as touches use page coordinates. */
export function VideoSurface({ onTouchStart }: { onTouchStart(): void }): ReactNode {
  const { viewport, gestures, pointer } = useStores().remoteView;
  const uiPlatform = useUiPlatform();
  useEffect(() => pointer.events.on('hold', () => uiPlatform.performHaptic('selection')), [pointer, uiPlatform]);

  const updateTouches = ({ nativeEvent }: GestureResponderEvent): void =>
    gestures.updateTouches(nativeEvent.touches.map(({ pageX, pageY }) => ({ x: pageX, y: pageY })));

  return (
    <View
      role="img"
      aria-label="The PC’s screen"
      style={styles.surface}
      onLayout={({ nativeEvent: { layout } }) => viewport.setViewSize({ width: layout.width, height: layout.height })}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={() => onTouchStart()}
      onResponderStart={updateTouches}
      onResponderMove={updateTouches}
      onResponderEnd={updateTouches}
      onResponderRelease={() => gestures.updateTouches([])}
      onResponderTerminate={() => gestures.cancelGesture()}
    >
      <Video />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  video: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
