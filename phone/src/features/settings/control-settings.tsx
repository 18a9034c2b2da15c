import { EDGE_LABELS } from '@pc-mouse-control/presentation/connection-text';
import { createArrangementIcon } from '@pc-mouse-control/presentation/vectors/arrangement';
import { CURSOR } from '@pc-mouse-control/presentation/vectors/brand';
import { EDGES, type Edge } from '@pc-mouse-control/protocol/geometry';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_SCROLL_SPEED, MIN_SCROLL_SPEED, type CursorSize } from '../../storage/settings-repository';
import { useStores } from '../../ui/app-context';
import { CardGroup, GroupItem } from '../../ui/card';
import { ChoiceGroup, type Choice } from '../../ui/choice-group';
import { DrawingView } from '../../ui/illustration';
import { LabeledSlider } from '../../ui/labeled-slider';
import { SwitchRow } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { CURSOR_SIZES_DP } from '../control/phone-input-sink';

const styles = StyleSheet.create({ preview: { height: 40, justifyContent: 'center' } });

const EDGE_CHOICES: Choice<Edge>[] = EDGES.map((edge) => ({
  value: edge,
  label: EDGE_LABELS[edge],
  preview: (
    <View style={styles.preview}>
      <DrawingView drawing={createArrangementIcon(edge)} width={44} />
    </View>
  ),
}));

const CURSOR_SIZE_LABELS = [
  ['s', 'Small'],
  ['m', 'Medium'],
  ['l', 'Large'],
] as const;

const CURSOR_SIZE_CHOICES: Choice<CursorSize>[] = CURSOR_SIZE_LABELS.map(([size, label]) => ({
  value: size,
  label,
  preview: (
    <View style={styles.preview}>
      <DrawingView drawing={CURSOR} width={CURSOR_SIZES_DP[size]} />
    </View>
  ),
}));

export const ControlSettings = observer(function ControlSettings(): ReactNode {
  const { settings } = useStores();
  const { values } = settings;
  return (
    <Section title="Control">
      <CardGroup>
        <GroupItem>
          <View>
            <Text variant="rowTitle">Default edge</Text>
            <Text color="onSurfaceVariant">Where this phone sits beside a newly paired PC.</Text>
          </View>
          <ChoiceGroup
            label="Default edge"
            choices={EDGE_CHOICES}
            value={values.defaultEdge}
            onChange={(defaultEdge) => void settings.updateSettings({ defaultEdge })}
          />
        </GroupItem>
        <GroupItem>
          <Text variant="rowTitle">Cursor size</Text>
          <ChoiceGroup
            label="Cursor size"
            choices={CURSOR_SIZE_CHOICES}
            value={values.cursorSize}
            onChange={(cursorSize) => void settings.updateSettings({ cursorSize })}
          />
        </GroupItem>
        <GroupItem>
          <LabeledSlider
            label="Scroll speed"
            value={values.scrollSpeed}
            minimum={MIN_SCROLL_SPEED}
            maximum={MAX_SCROLL_SPEED}
            step={1}
            formatValue={String}
            onChange={(scrollSpeed) => void settings.updateSettings({ scrollSpeed })}
          />
        </GroupItem>
        <SwitchRow
          title="Keep screen awake"
          description="While connected, in any app."
          isOn={values.keepAwake}
          onChange={(keepAwake) => void settings.updateSettings({ keepAwake })}
        />
      </CardGroup>
    </Section>
  );
});
