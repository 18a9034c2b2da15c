import { mdiPlus } from '@mdi/js';
import { EDGE_LABELS } from '@pc-mouse-control/presentation/connection-text';
import { RADII, SPACING } from '@pc-mouse-control/presentation/tokens';
import { MONITOR, PHONE } from '@pc-mouse-control/presentation/vectors/devices';
import { EDGES, type Edge, type Point } from '@pc-mouse-control/protocol/geometry';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useUiPlatform } from '../../ui/app-context';
import { Icon } from '../../ui/icon';
import { DrawingView } from '../../ui/illustration';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useTransition } from '../../ui/use-transition';

const PICKER_SIZE = { width: 256, height: 240 };
const MONITOR_WIDTH = 124;
const PHONE_SIZE = { width: 38, height: 74 };
const SHARED_EDGE_SIZE = { width: 4, height: 52 };

/** The centres of the phone and of the shared edge, relative to the picker's centre. */
const EDGE_LAYOUTS: Record<Edge, { phone: Point; sharedEdge: Point; isRotated: boolean }> = {
  left: { phone: { x: -100, y: -8 }, sharedEdge: { x: -71, y: -8 }, isRotated: false },
  right: { phone: { x: 100, y: -8 }, sharedEdge: { x: 71, y: -8 }, isRotated: false },
  top: { phone: { x: 0, y: -86 }, sharedEdge: { x: 0, y: -57 }, isRotated: true },
  bottom: { phone: { x: 0, y: 86 }, sharedEdge: { x: 0, y: 57 }, isRotated: true },
};

function getPlacement({ x, y }: Point, isRotated: boolean): Pick<ViewStyle, 'transform'> {
  return { transform: [{ translateX: x }, { translateY: y }, { rotate: isRotated ? '-90deg' : '0deg' }] };
}

interface EdgePickerProps {
  edge: Edge;
  isControlActive: boolean;
  onChange(edge: Edge): void;
}

export function EdgePicker({ edge, isControlActive, onChange }: EdgePickerProps): ReactNode {
  const colors = useColors();
  const uiPlatform = useUiPlatform();
  const transition = useTransition(['transform', 'backgroundColor'], 'transition');
  const selectedLayout = EDGE_LAYOUTS[edge];
  const selectEdge = (newEdge: Edge): void => {
    uiPlatform.performHaptic('selection');
    onChange(newEdge);
  };
  return (
    <View role="radiogroup" aria-label="Side of the PC’s screen" style={styles.picker}>
      <DrawingView drawing={MONITOR} width={MONITOR_WIDTH} />
      {EDGES.map((candidate) => (
        <Touchable
          key={candidate}
          role="radio"
          aria-label={EDGE_LABELS[candidate]}
          aria-checked={candidate === edge}
          onPress={() => selectEdge(candidate)}
          style={[styles.target, getPlacement(EDGE_LAYOUTS[candidate].phone, EDGE_LAYOUTS[candidate].isRotated)]}
        >
          {candidate !== edge && (
            <View style={[styles.outline, { borderColor: colors.outline }]}>
              <Icon path={mdiPlus} size={18} color="outline" />
            </View>
          )}
        </Touchable>
      ))}
      <Animated.View
        style={[
          styles.decoration,
          styles.sharedEdge,
          { backgroundColor: isControlActive ? colors.activeEdge : colors.primary },
          getPlacement(selectedLayout.sharedEdge, selectedLayout.isRotated),
          transition,
        ]}
      />
      <Animated.View
        style={[styles.decoration, getPlacement(selectedLayout.phone, selectedLayout.isRotated), transition]}
      >
        <DrawingView drawing={PHONE} width={PHONE_SIZE.width} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { ...PICKER_SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  target: {
    position: 'absolute',
    width: PHONE_SIZE.width + 2 * SPACING.sm,
    height: PHONE_SIZE.height + 2 * SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.card,
  },
  outline: {
    ...PHONE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADII.chip,
  },
  decoration: { position: 'absolute', pointerEvents: 'none' },
  sharedEdge: { ...SHARED_EDGE_SIZE, borderRadius: RADII.full },
});
