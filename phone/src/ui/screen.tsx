import { mdiArrowLeft } from '@mdi/js';
import { SIZES, SPACING } from '@pc-mouse-control/presentation/tokens';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Text } from './text';
import { useColors } from './theme';

interface ScreenProps {
  title?: string;
  subtitle?: string;
  /** Shows the back arrow. */
  onBack?(): void;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. In a low window its buttons share one line. */
  footer?: ReactNode;
  /** The child is a virtualized list with `LIST_CONTENT_STYLE` as its `contentContainerStyle`. */
  isList?: boolean;
  children: ReactNode;
}

const MIN_WINDOW_HEIGHT_FOR_STACKED_FOOTER = 480;

const COLUMN_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: SIZES.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: SPACING.lg,
};

export const LIST_CONTENT_STYLE: ViewStyle = {
  ...COLUMN_STYLE,
  flexGrow: 1,
  paddingTop: SPACING.sm,
  paddingBottom: SPACING.xl,
};

/** A scrolling column, clear of the system bars and the keyboard, with a section gap between its children. */
export function Screen({ title, subtitle, onBack, actions, footer, isList, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const backgroundColor = useColors().surface;
  const isFooterStacked = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_STACKED_FOOTER;
  const padding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor }]}>
      <View style={[styles.fill, padding]}>
        {title !== undefined && (
          <View style={[COLUMN_STYLE, styles.header, onBack ? styles.headerWithBack : styles.wrappingHeader]}>
            {onBack && <IconButton icon={mdiArrowLeft} label="Back" color="onSurface" onPress={onBack} />}
            <View style={styles.titles}>
              <Text role="heading" variant={onBack ? 'title' : 'headline'} numberOfLines={2}>
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text color="onSurfaceVariant" numberOfLines={1}>
                  {subtitle}
                </Text>
              )}
            </View>
            {actions}
          </View>
        )}
        {isList ? (
          children
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[LIST_CONTENT_STYLE, styles.content]}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={[COLUMN_STYLE, styles.footer, !isFooterStacked && styles.inlineFooter]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  wrappingHeader: { flexWrap: 'wrap', alignContent: 'center' },
  titles: { flexGrow: 1, flexShrink: 1 },
  headerWithBack: { paddingHorizontal: SPACING.xs },
  content: { gap: SPACING.xl },
  footer: { gap: SPACING.xs, paddingVertical: SPACING.md },
  inlineFooter: { flexDirection: 'row-reverse', flexWrap: 'wrap', paddingVertical: SPACING.xs },
});
