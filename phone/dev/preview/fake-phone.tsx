import { COLORS, SPACING } from '@pc-mouse-control/presentation/tokens';
import { CURSOR_OUTLINE_WIDTH, CURSOR_PATH } from '@pc-mouse-control/presentation/vectors/brand';
import type { Point } from '@pc-mouse-control/protocol/geometry';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { RecordedTouch } from '../fakes/fake-accessibility';
import type { FakePlatform } from '../fakes/fake-platform';

const TOUCH_LABELS: Record<RecordedTouch['kind'], string> = { tap: 'Tap', longPress: 'Long press', swipe: 'Swipe' };
const TOUCH_MARK_SIZE = 44;
const colors = COLORS.light;

/** Shows, over `children`, what Android would: the overlay cursor, injected touches and the focused field. */
export function FakePhone({ platform, children }: { platform: FakePlatform; children: ReactNode }): ReactNode {
  const { accessibility, device, textField } = platform;
  const [cursor, setCursor] = useState<Point | null>(null);
  const [touchPoint, setTouchPoint] = useState<Point | null>(null);
  const [lastAction, setLastAction] = useState('none');
  const [typedText, setTypedText] = useState('');

  useEffect(() => {
    const unsubscribers = [
      accessibility.activity.on('cursorChange', (position) => {
        setCursor(position);
        if (position === null) setTouchPoint(null);
      }),
      accessibility.activity.on('touch', ({ kind, end }) => {
        setTouchPoint(end);
        setLastAction(`${TOUCH_LABELS[kind]} at ${end.x}, ${end.y}`);
      }),
      accessibility.activity.on('globalAction', (action) => setLastAction(action === 'back' ? 'Back' : 'Home')),
      textField.activity.on('change', () => setTypedText(textField.text)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [accessibility, textField]);

  const getPlacement = ({ x, y }: Point): ViewStyle => {
    const { widthPx, heightPx } = device.getDisplayMetrics();
    return { position: 'absolute', left: `${(100 * x) / widthPx}%`, top: `${(100 * y) / heightPx}%` };
  };
  return (
    <View style={styles.phone}>
      {children}
      <View style={styles.status}>
        <Text style={styles.statusText}>
          Pointer: {cursor ? 'on this phone' : 'on the PC'} · Last action: {lastAction}
        </Text>
        <Text style={styles.statusText} numberOfLines={2}>
          Typed: {typedText}
        </Text>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        {touchPoint && <View style={[getPlacement(touchPoint), styles.touchMark]} />}
        {cursor && (
          <View role="img" aria-label="Cursor" style={getPlacement(cursor)}>
            <Svg width={accessibility.cursorSizeDp} height={accessibility.cursorSizeDp} viewBox="0 0 24 24">
              <Path
                d={CURSOR_PATH}
                fill={colors.primary}
                stroke={colors.onPrimary}
                strokeWidth={CURSOR_OUTLINE_WIDTH}
                strokeLinejoin="round"
              />
            </Svg>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1 },
  status: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm, backgroundColor: colors.deviceFrame },
  statusText: { color: colors.onPrimary, fontSize: 12, lineHeight: 18 },
  overlay: { pointerEvents: 'none', overflow: 'hidden' },
  touchMark: {
    width: TOUCH_MARK_SIZE,
    height: TOUCH_MARK_SIZE,
    margin: -TOUCH_MARK_SIZE / 2,
    borderRadius: TOUCH_MARK_SIZE / 2,
    backgroundColor: colors.activeEdge,
    opacity: 0.5,
  },
});
