import { mdiPlus } from '@mdi/js';
import { SPACING } from '@pc-mouse-control/presentation/tokens';
import type { DiscoveredPc } from '@pc-mouse-control/protocol/discovery/discovery-client';
import { observer } from 'mobx-react-lite';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ViewProps } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import type { PairedPc } from '../../storage/paired-pc-repository';
import { useStores, useUiPlatform } from '../../ui/app-context';
import { Button } from '../../ui/button';
import { getGroupItemStyle } from '../../ui/card';
import { LIST_CONTENT_STYLE, Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section';
import { ProblemBanner } from '../diagnostics/problem-banner';
import { SessionProblem } from '../session/session-problem';
import { DiscoveryStatusView } from './discovery-status';
import { FirstPairingHero } from './first-pairing-hero';
import { PcActions } from './pc-actions';
import { DiscoveredPcRow, PairedPcRow } from './pc-rows';
import { SessionCard } from './session-card';

type ListItem = { key: string } & (
  | { kind: 'header'; title: string }
  | { kind: 'paired'; pc: PairedPc; style: ViewProps['style'] }
  | { kind: 'discovered'; pc: DiscoveredPc; style: ViewProps['style'] }
);

function createListItems(pairedPcs: readonly PairedPc[], discoveredPcs: readonly DiscoveredPc[]): ListItem[] {
  const pairedItems = pairedPcs.map((pc, index): ListItem => ({
    kind: 'paired',
    key: `paired:${pc.id}`,
    pc,
    style: getGroupItemStyle(index, pairedPcs.length),
  }));
  const discoveredItems = discoveredPcs.map((pc, index): ListItem => ({
    kind: 'discovered',
    key: `discovered:${pc.hostId}`,
    pc,
    style: getGroupItemStyle(index, discoveredPcs.length),
  }));
  const createHeader = (title: string): ListItem => ({ kind: 'header', key: title, title });
  return [
    ...(pairedItems.length > 0 ? [createHeader('Paired PCs'), ...pairedItems] : []),
    createHeader('Discovered on network'),
    ...discoveredItems,
  ];
}

export const DevicesScreen = observer(function DevicesScreen(): ReactNode {
  const { devices, discovery, session, setup } = useStores();
  const uiPlatform = useUiPlatform();
  const navigation = useAppNavigation();
  const listRef = useRef<FlatList<ListItem>>(null);
  const [menuPcId, setMenuPcId] = useState<string | null>(null);
  const menuPc = devices.getPc(menuPcId);
  const sessionPc = session.pc;
  const hasPairedPc = devices.pairedPcs.length > 0;
  const isAwaitingFirstPc = !hasPairedPc && ['searching', 'found'].includes(discovery.status);
  // Before the first pairing the banner follows the list, so that it does not push the discovered PCs out of view.
  const serviceBanner = setup.isServiceRunning ? null : <ProblemBanner problem="serviceOff" />;
  const hasSummary = isAwaitingFirstPc || (hasPairedPc && serviceBanner !== null) || sessionPc !== null;
  const items = createListItems(
    devices.pairedPcs.filter((pc) => pc !== sessionPc),
    discovery.unpairedPcs,
  );

  const openMenu = (pc: PairedPc): void => {
    uiPlatform.performHaptic('selection');
    setMenuPcId(pc.id);
  };
  const connectPc = (pc: PairedPc): void => {
    session.connect(pc.id);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };
  const renderItem = ({ item, index }: { item: ListItem; index: number }): ReactNode => {
    switch (item.kind) {
      case 'header':
        return (
          <View style={(index > 0 || hasSummary) && styles.laterSection}>
            <SectionHeader title={item.title} />
          </View>
        );
      case 'paired':
        return (
          <PairedPcRow
            pc={item.pc}
            style={item.style}
            onConnect={() => connectPc(item.pc)}
            onOpenMenu={() => openMenu(item.pc)}
          />
        );
      case 'discovered':
        return <DiscoveredPcRow pc={item.pc} style={item.style} />;
    }
  };

  return (
    <Screen
      title="Devices"
      actions={
        <Button variant="text" icon={mdiPlus} label="Add by IP" onPress={() => navigation.navigate('AddByIp')} />
      }
      isList
    >
      <FlatList
        ref={listRef}
        data={items}
        renderItem={(info) => <>{renderItem(info)}</>}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <View style={styles.summary}>
            {isAwaitingFirstPc && <FirstPairingHero />}
            {hasPairedPc && serviceBanner}
            {sessionPc && <SessionCard pc={sessionPc} onOpenMenu={() => openMenu(sessionPc)} />}
            <SessionProblem />
          </View>
        }
        ListFooterComponent={
          <>
            <DiscoveryStatusView />
            {!hasPairedPc && serviceBanner && <View style={styles.laterSection}>{serviceBanner}</View>}
          </>
        }
        ListFooterComponentStyle={styles.footer}
      />
      {menuPc && <PcActions pc={menuPc} onClose={() => setMenuPcId(null)} />}
    </Screen>
  );
});

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  laterSection: { marginTop: SPACING.xl },
  footer: { flexGrow: 1 },
});
