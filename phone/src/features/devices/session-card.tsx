import { mdiChevronRight, mdiDotsVertical } from '@mdi/js';
import { RADII, SPACING } from '@pc-mouse-control/presentation/tokens';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import type { PairedPc } from '../../storage/paired-pc-repository';
import { useStores } from '../../ui/app-context';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { DrawingView } from '../../ui/illustration';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { getCrossingHint } from '../session/session-text';
import { createArrangement } from '@pc-mouse-control/presentation/vectors/arrangement';
import { getDisplayName } from './devices-store';
import { PcChips } from './pc-chips';
import { useLastConnectedText } from './use-last-connected-text';

/** The PC of the current session, in any state. It opens the Session screen. */
export const SessionCard = observer(function SessionCard({
  pc,
  onOpenMenu,
}: {
  pc: PairedPc;
  onOpenMenu(): void;
}): ReactNode {
  const { session, setup } = useStores();
  const navigation = useAppNavigation();
  const backgroundColor = useColors()[session.isConnected ? 'primaryContainer' : 'surfaceContainer'];
  const textColor = session.isConnected ? 'onPrimaryContainer' : 'onSurface';
  const lastConnectedText = useLastConnectedText(pc);
  const connectedText = setup.isServiceRunning ? getCrossingHint(pc.edge) : 'Ready for transfers and Remote PC';
  const edgeColor = session.state === 'controlling' ? 'activeEdge' : session.isConnected ? 'primary' : 'outlineVariant';
  const name = getDisplayName(pc);
  return (
    <View>
      <Touchable
        accessibilityHint="Opens the session"
        onPress={() => navigation.navigate('Session', { pcId: pc.id })}
        onLongPress={onOpenMenu}
        style={[styles.card, { backgroundColor }]}
      >
        <View style={styles.heading}>
          <Text variant="title" color={textColor} numberOfLines={2}>
            {name}
          </Text>
          <PcChips pc={pc} />
        </View>
        {session.state !== 'failed' && (
          <View style={styles.picture}>
            <DrawingView drawing={createArrangement(pc.edge, edgeColor)} width={200} />
          </View>
        )}
        <View style={styles.caption}>
          <Text color={textColor}>{session.isConnected ? connectedText : lastConnectedText}</Text>
          <Icon path={mdiChevronRight} color={textColor} />
        </View>
      </Touchable>
      <View style={styles.menu}>
        <IconButton icon={mdiDotsVertical} label={`More options for ${name}`} color={textColor} onPress={onOpenMenu} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { padding: 20, paddingRight: SPACING.lg, gap: SPACING.lg, borderRadius: RADII.sheet },
  heading: { paddingRight: SPACING.xxl, gap: SPACING.xs },
  picture: { alignItems: 'center' },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  menu: { position: 'absolute', top: 10, right: SPACING.xs },
});
