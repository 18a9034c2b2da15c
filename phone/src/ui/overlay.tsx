import { RADII, SIZES, SPACING } from '@pc-mouse-control/presentation/tokens';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './text';
import { useColors } from './theme';

export interface OverlayProps {
  title: string;
  /** Called for Android's Back and for a tap outside. */
  onDismiss(): void;
  children: ReactNode;
}

function Overlay({ title, onDismiss, children, isSheet }: OverlayProps & { isSheet: boolean }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <View style={[styles.fill, isSheet ? styles.sheetArea : styles.dialogArea, { marginTop: insets.top }]}>
          <Pressable role="button" aria-label="Dismiss" onPress={onDismiss} style={StyleSheet.absoluteFill} />
          <View
            style={[
              styles.panel,
              isSheet ? [styles.sheet, { paddingBottom: insets.bottom }] : styles.dialog,
              { backgroundColor: isSheet ? colors.surface : colors.surfaceContainer },
            ]}
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Text role="heading" variant="title" numberOfLines={3}>
                {title}
              </Text>
              {children}
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet(props: OverlayProps): ReactNode {
  return <Overlay {...props} isSheet />;
}

/** A centred dialog that is open while it is mounted. */
export function Dialog(props: OverlayProps): ReactNode {
  return <Overlay {...props} isSheet={false} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheetArea: { justifyContent: 'flex-end', paddingTop: SPACING.xl },
  dialogArea: { justifyContent: 'center', padding: SPACING.xl },
  panel: { width: '100%', flexShrink: 1, alignSelf: 'center', overflow: 'hidden' },
  sheet: { maxWidth: SIZES.maxContentWidth, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  dialog: { maxWidth: 400, borderRadius: RADII.sheet },
  content: { padding: SPACING.xl, gap: SPACING.lg },
});
