import { mdiChevronRight, mdiContentPaste, mdiDotsVertical, mdiInformationOutline, mdiStethoscope } from '@mdi/js';
import { formatRoundTrip } from '@pc-mouse-control/presentation/formatters';
import { SPACING } from '@pc-mouse-control/presentation/tokens';
import { formatAddress } from '@pc-mouse-control/protocol/address';
import { MAX_CURSOR_SPEED, MIN_CURSOR_SPEED } from '@pc-mouse-control/protocol/limits';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import type { PairedPc } from '../../storage/paired-pc-repository';
import { useStores } from '../../ui/app-context';
import { Button, IconButton } from '../../ui/button';
import { Card, CardGroup, GroupItem } from '../../ui/card';
import { FactCard } from '../../ui/fact-card';
import { Icon } from '../../ui/icon';
import { LabeledSlider } from '../../ui/labeled-slider';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { getDisplayName } from '../devices/devices-store';
import { PcActions } from '../devices/pc-actions';
import { PcChips } from '../devices/pc-chips';
import { ProblemBanner } from '../diagnostics/problem-banner';
import { PermissionSection } from '../setup/permission-section';
import { EdgePicker } from './edge-picker';
import { SessionProblem } from './session-problem';
import { getCrossingHint } from './session-text';
import { ShortcutList } from './shortcut-list';

const CURSOR_SPEED_STEP = 0.1;

const KEYBOARD_LIMITS = [
  'A password can only be typed from its start.',
  'Ctrl+Z undoes only what you typed from the PC.',
  'Up and Down move by paragraph instead of by line.',
  'Some editors, such as terminals and games, receive no text.',
];

const DiagnosticsRow = observer(function DiagnosticsRow(): ReactNode {
  const { roundTripMs } = useStores().session;
  const navigation = useAppNavigation();
  return (
    <Row
      icon={mdiStethoscope}
      title="Diagnostics"
      description={roundTripMs === null ? 'Check each connection step' : `Round trip ${formatRoundTrip(roundTripMs)}`}
      trailing={<Icon path={mdiChevronRight} />}
      onPress={() => navigation.navigate('Diagnostics')}
    />
  );
});

const SessionDetails = observer(function SessionDetails({ pc }: { pc: PairedPc }): ReactNode {
  const { session, layout, devices, setup, control } = useStores();
  const isCurrentPc = session.pcId === pc.id;
  const isConnected = isCurrentPc && session.isConnected;
  return (
    <>
      {isCurrentPc && <SessionProblem />}
      {!setup.isServiceRunning && <ProblemBanner problem="serviceOff" />}
      <View style={styles.controls}>
        <Card isFeatured style={styles.layout}>
          <PcChips pc={pc} />
          <EdgePicker
            edge={pc.edge}
            isControlActive={session.getPcState(pc.id) === 'controlling'}
            onChange={(edge) => layout.setEdge(pc.id, edge)}
          />
          <Text accessibilityLiveRegion="polite" variant="action" isCentered>
            {getCrossingHint(pc.edge)}
          </Text>
        </Card>
        <CardGroup>
          <GroupItem>
            <LabeledSlider
              label="Cursor speed"
              value={pc.cursorSpeed}
              minimum={MIN_CURSOR_SPEED}
              maximum={MAX_CURSOR_SPEED}
              step={CURSOR_SPEED_STEP}
              formatValue={(speed) => `${speed.toFixed(1)}×`}
              onChange={(speed) => void devices.setCursorSpeed(pc.id, speed)}
            />
          </GroupItem>
          {isCurrentPc && <DiagnosticsRow />}
        </CardGroup>
        <Button
          variant="tonal"
          icon={mdiContentPaste}
          label="Paste PC clipboard"
          isDisabled={!isConnected}
          onPress={() => void control.pastePcClipboard()}
        />
        {isCurrentPc ? (
          <Button variant="outlined" label="Disconnect" onPress={() => session.disconnect()} />
        ) : (
          <Button label="Connect" onPress={() => session.connect(pc.id)} />
        )}
      </View>
      <Section title="Shortcuts">
        <ShortcutList />
        {!setup.hasFullKeyboard && (
          <FactCard
            title="Typing before Android 13"
            icon={mdiInformationOutline}
            iconColor="primary"
            facts={KEYBOARD_LIMITS}
          />
        )}
      </Section>
      {!(setup.isGranted.notifications && setup.isGranted.batteryExemption) && <PermissionSection />}
    </>
  );
});

export const SessionScreen = observer(function SessionScreen({ navigation, route }: ScreenProps<'Session'>): ReactNode {
  const pc = useStores().devices.getPc(route.params.pcId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useEffect(() => {
    if (pc === null && navigation.isFocused()) navigation.goBack();
  }, [pc, navigation]);
  if (pc === null) return null;
  return (
    <Screen
      title={getDisplayName(pc)}
      subtitle={formatAddress({ host: pc.lastIp, port: pc.port })}
      onBack={navigation.goBack}
      actions={<IconButton icon={mdiDotsVertical} label="Rename or forget" onPress={() => setIsMenuOpen(true)} />}
    >
      <SessionDetails pc={pc} />
      {isMenuOpen && <PcActions pc={pc} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
});

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  layout: { alignItems: 'center', gap: SPACING.xs },
});
