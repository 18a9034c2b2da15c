import { mdiChevronRight, mdiDotsVertical, mdiMonitor } from '@mdi/js';
import { RADII } from '@pc-mouse-control/presentation/tokens';
import type { DiscoveredPc } from '@pc-mouse-control/protocol/discovery/discovery-client';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import type { PairedPc } from '../../storage/paired-pc-repository';
import { useStores } from '../../ui/app-context';
import { IconButton } from '../../ui/button';
import { ChipRow } from '../../ui/chip';
import { Icon, IconBadge } from '../../ui/icon';
import { Row } from '../../ui/row';
import { useColors } from '../../ui/theme';
import { getDisplayName } from './devices-store';
import { PcChips, UnencryptedChip } from './pc-chips';
import { useLastConnectedText } from './use-last-connected-text';

interface PairedPcRowProps {
  pc: PairedPc;
  style: StyleProp<ViewStyle>;
  onOpenMenu(): void;
  onConnect(): void;
}

export const PairedPcRow = observer(function PairedPcRow({
  pc,
  style,
  onOpenMenu,
  onConnect,
}: PairedPcRowProps): ReactNode {
  const colors = useColors();
  const isOnline = useStores().session.isPcOnline(pc);
  const name = getDisplayName(pc);
  const dotColors = {
    backgroundColor: isOnline ? colors.success : colors.outline,
    borderColor: colors.surfaceContainer,
  };
  return (
    <Row
      leading={
        <View>
          <IconBadge path={mdiMonitor} tone={isOnline ? 'primary' : 'neutral'} />
          <View style={[styles.onlineDot, dotColors]} />
        </View>
      }
      title={name}
      maxTitleLines={2}
      description={`${isOnline ? 'Online' : 'Offline'} · ${useLastConnectedText(pc)}`}
      accessibilityHint="Connects to this PC"
      onPress={onConnect}
      onLongPress={onOpenMenu}
      action={<IconButton icon={mdiDotsVertical} label={`More options for ${name}`} onPress={onOpenMenu} />}
      style={style}
    >
      <PcChips pc={pc} />
    </Row>
  );
});

export function DiscoveredPcRow({ pc, style }: { pc: DiscoveredPc; style: StyleProp<ViewStyle> }): ReactNode {
  const { pairing } = useStores();
  const navigation = useAppNavigation();
  const beginPairing = (): void => {
    pairing.beginPairing(pc);
    navigation.navigate('Pair');
  };
  return (
    <Row
      icon={mdiMonitor}
      title={pc.name}
      maxTitleLines={2}
      description={pc.ip}
      trailing={<Icon path={mdiChevronRight} />}
      accessibilityHint="Pairs with this PC"
      onPress={beginPairing}
      style={style}
    >
      {pc.protocolVersion === 1 && (
        <ChipRow>
          <UnencryptedChip />
        </ChipRow>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  onlineDot: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 16,
    height: 16,
    borderWidth: 3,
    borderRadius: RADII.full,
  },
});
