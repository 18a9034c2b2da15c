import { mdiArrowDown, mdiArrowLeft, mdiArrowRight, mdiArrowUp } from '@mdi/js';
import { RADII, SIZES, SPACING } from '@pc-mouse-control/presentation/tokens';
import type { Modifier } from '@pc-mouse-control/protocol/messages/input';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStores } from '../../ui/app-context';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { FIELD_LENGTH_LIMIT } from './remote-keyboard';

type KeyDefinition = { label: string; icon?: string } & ({ code: string } | { modifier: Modifier });

/** The groups share a line in landscape, and take one each in portrait. */
const KEY_GROUPS: KeyDefinition[][] = [
  [
    { label: 'Esc', code: 'Escape' },
    { label: 'Tab', code: 'Tab' },
    { label: 'Ctrl', modifier: 'ctrl' },
    { label: 'Alt', modifier: 'alt' },
    { label: 'Win', modifier: 'meta' },
  ],
  [
    { label: 'Shift', modifier: 'shift' },
    { label: 'Left', icon: mdiArrowLeft, code: 'ArrowLeft' },
    { label: 'Up', icon: mdiArrowUp, code: 'ArrowUp' },
    { label: 'Down', icon: mdiArrowDown, code: 'ArrowDown' },
    { label: 'Right', icon: mdiArrowRight, code: 'ArrowRight' },
  ],
];

const Key = observer(function Key({ definition }: { definition: KeyDefinition }): ReactNode {
  const { keyboard } = useStores().remoteView;
  const colors = useColors();
  const isModifier = 'modifier' in definition;
  const isLatched = isModifier && keyboard.latchedModifiers.includes(definition.modifier);
  return (
    <Touchable
      role={isModifier ? 'switch' : 'button'}
      aria-checked={isModifier ? isLatched : undefined}
      aria-label={definition.label}
      onPress={() => (isModifier ? keyboard.toggleModifier(definition.modifier) : keyboard.pressKey(definition.code))}
      style={[styles.key, { backgroundColor: isLatched ? colors.primary : colors.surfaceContainerHigh }]}
    >
      {definition.icon ? (
        <Icon path={definition.icon} size={20} color="onSurface" />
      ) : (
        <Text variant="action" color={isLatched ? 'onPrimary' : 'onSurface'} maxFontSizeMultiplier={1.3}>
          {definition.label}
        </Text>
      )}
    </Touchable>
  );
});

/** The keys that a soft keyboard lacks, and the hidden field that receives what it types. */
export const KeyRow = observer(function KeyRow(): ReactNode {
  const { remoteView } = useStores();
  const { keyboard } = remoteView;
  const { left, right } = useSafeAreaInsets();
  const backgroundColor = useColors().surfaceContainer;

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => remoteView.setMode('touch'));
    return () => subscription.remove();
  }, [remoteView]);

  return (
    <View style={[styles.row, { backgroundColor, marginLeft: left, marginRight: right }]}>
      <TextInput
        aria-label="Type on the PC"
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        caretHidden
        contextMenuHidden
        disableFullscreenUI
        importantForAutofill="no"
        maxLength={FIELD_LENGTH_LIMIT}
        submitBehavior="submit"
        value={keyboard.fieldText}
        selection={{ start: keyboard.fieldText.length }}
        onChangeText={(text) => keyboard.setFieldText(text)}
        onSubmitEditing={() => keyboard.pressKey('Enter')}
        style={styles.hiddenField}
      />
      {KEY_GROUPS.map((group, groupIndex) => (
        <View key={groupIndex} style={styles.group}>
          {group.map((definition) => (
            <Key key={definition.label} definition={definition} />
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, padding: SPACING.xs },
  group: { flexGrow: 1, flexBasis: 280, flexDirection: 'row', gap: SPACING.xs },
  key: { flex: 1, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.chip },
  hiddenField: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
