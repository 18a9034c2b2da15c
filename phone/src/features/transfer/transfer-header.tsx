import { mdiFileUploadOutline, mdiFolderAlertOutline, mdiMessageTextOutline, mdiMonitorOff } from '@mdi/js';
import { RADII, SPACING } from '@pc-mouse-control/presentation/tokens';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useStores } from '../../ui/app-context';
import { Banner } from '../../ui/banner';
import type { Action } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const TILE_HEIGHT = 96;

function SendTile({ label, icon, onPress, isDisabled }: Required<Action> & { isDisabled: boolean }): ReactNode {
  const backgroundColor = useColors()[isDisabled ? 'surfaceContainer' : 'primaryContainer'];
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={[styles.tile, { backgroundColor }]}>
      <Icon path={icon} size={28} color={isDisabled ? 'outline' : 'primary'} />
      <Text variant="rowTitle" color={isDisabled ? 'outline' : 'onPrimaryContainer'}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The two send actions, and whatever keeps files from being sent or received. */
export const TransferHeader = observer(function TransferHeader({ onSendText }: { onSendText(): void }): ReactNode {
  const { transfers, session } = useStores();
  const navigation = useAppNavigation();
  const isDisabled = transfers.connectedPc === null;
  const isConnecting = session.state !== 'idle' && session.state !== 'failed';
  return (
    <View style={styles.header}>
      <View style={styles.tiles}>
        <SendTile
          label="Send files"
          icon={mdiFileUploadOutline}
          isDisabled={isDisabled}
          onPress={() => void transfers.pickAndSendFiles()}
        />
        <SendTile label="Send text" icon={mdiMessageTextOutline} isDisabled={isDisabled} onPress={onSendText} />
      </View>
      {isDisabled && (
        <Banner
          tone="neutral"
          icon={mdiMonitorOff}
          title={isConnecting ? 'Connecting to your PC' : 'No PC is connected'}
          message={
            transfers.list.activeIds.length > 0
              ? 'Waiting files continue when it is connected again.'
              : 'Connect a PC to send and receive files and text.'
          }
          action={{ label: 'Go to Devices', onPress: () => navigation.navigate('Tabs', { screen: 'Devices' }) }}
        />
      )}
      {transfers.receiveDirectory.kind === 'unavailable' && (
        <Banner
          tone="error"
          icon={mdiFolderAlertOutline}
          title="The receive folder can’t be used"
          message="It was deleted, or this app may no longer save to it."
          action={{ label: 'Choose folder', onPress: () => void transfers.chooseReceiveDirectory() }}
          secondaryAction={{ label: 'Use Downloads', onPress: () => void transfers.resetReceiveDirectory() }}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  tiles: { flexDirection: 'row', gap: SPACING.md },
  tile: {
    flex: 1,
    minHeight: TILE_HEIGHT,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
});
