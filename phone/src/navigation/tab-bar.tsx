import { RADII, SIZES, SPACING } from '@pc-mouse-control/presentation/tokens';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Text } from '../ui/text';
import { useColors } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useTransition } from '../ui/use-transition';

/** Four labels share 320 dp, so they cannot follow the font scale all the way. */
const MAX_LABEL_FONT_SCALE = 1.25;
const ICON_SIZE = 24;
const RAIL_WIDTH = 88;

/** Material 3's navigation bar, or its navigation rail at the left of a wide window. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  isRail,
}: BottomTabBarProps & { isRail: boolean }): ReactNode {
  const colors = useColors();
  const transition = useTransition(['opacity', 'transform'], 'feedback');
  const layout = isRail
    ? [styles.rail, { width: RAIL_WIDTH + insets.left, paddingTop: insets.top }]
    : [styles.bar, { paddingRight: insets.right }];
  return (
    <View
      role="tablist"
      style={[
        layout,
        { paddingLeft: insets.left, paddingBottom: insets.bottom, backgroundColor: colors.surfaceContainer },
      ]}
    >
      {state.routes.map((route, index) => {
        const { title, tabBarIcon, tabBarBadge } = descriptors[route.key]!.options;
        const isSelected = index === state.index;
        const indicatorStyle = { opacity: isSelected ? 1 : 0, transform: [{ scaleX: isSelected ? 1 : 0.5 }] };
        const iconColor = isSelected ? colors.onPrimaryContainer : colors.onSurfaceVariant;
        return (
          <View key={route.key} style={!isRail && styles.barTab}>
            <Touchable
              role="tab"
              accessibilityHint={tabBarBadge === undefined ? undefined : `${tabBarBadge} in progress`}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <View style={styles.iconArea}>
                <Animated.View
                  style={[styles.indicator, { backgroundColor: colors.primaryContainer }, indicatorStyle, transition]}
                />
                {tabBarIcon?.({ focused: isSelected, color: iconColor, size: ICON_SIZE })}
              </View>
              <Text
                variant="label"
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                numberOfLines={1}
              >
                {title}
              </Text>
            </Touchable>
            {tabBarBadge !== undefined && (
              <View aria-hidden style={[styles.badge, { backgroundColor: colors.primary }]}>
                <Text variant="label" color="onPrimary" allowFontScaling={false} numberOfLines={1}>
                  {tabBarBadge}
                </Text>
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  rail: { justifyContent: 'center' },
  tab: {
    minHeight: SIZES.touchTarget,

    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: 10,
    borderRadius: RADII.card,
  },
  barTab: { flex: 1 },
  iconArea: { width: 64, height: 32, alignItems: 'center', justifyContent: 'center' },
  indicator: { position: 'absolute', width: '100%', height: '100%', borderRadius: RADII.card },
  badge: {
    position: 'absolute',
    pointerEvents: 'none',
    top: SPACING.sm,
    left: '50%',
    marginLeft: SPACING.xs,
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.chip,
  },
});
