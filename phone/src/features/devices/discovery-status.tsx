import { mdiMonitor, mdiMonitorOff, mdiWifiOff } from '@mdi/js';
import { SPACING } from '@pc-mouse-control/presentation/tokens';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useAppNavigation } from '../../navigation/routes';
import { useStores } from '../../ui/app-context';
import { Button } from '../../ui/button';
import { CardGroup } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { IconBadge } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { ProblemBanner } from '../diagnostics/problem-banner';
import { CompanionSheet } from '../onboarding/companion-sheet';

const NONE_FOUND_MESSAGE = 'No PCs found. Open the PC app and check both devices are on the same network.';
const BLOCKED_SEARCH_HINT = 'If a firewall or router blocks the search, use Add by IP.';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.35 } },
  animationDuration: '0.9s',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

function SearchingRow(): ReactNode {
  const leading = (
    <Animated.View style={useReducedMotion() ? null : PULSE_ANIMATION}>
      <IconBadge path={mdiMonitor} />
    </Animated.View>
  );
  return (
    <CardGroup>
      <Row leading={leading} title="Looking for PCs…" description="Keep the PC app open." />
    </CardGroup>
  );
}

function NoneFoundState(): ReactNode {
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <EmptyState illustration="searching" title="Still looking" message={NONE_FOUND_MESSAGE}>
        <Button label="Get the PC app" onPress={() => setIsSheetOpen(true)} />
        <Button variant="text" label="Diagnose" onPress={() => navigation.navigate('Diagnostics')} />
      </EmptyState>
      <Text color="onSurfaceVariant" isCentered style={styles.hint}>
        {BLOCKED_SEARCH_HINT}
      </Text>
      {isSheetOpen && <CompanionSheet onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** What stands in for the discovered PCs while there are none. It is compact below paired PCs. */
export const DiscoveryStatusView = observer(function DiscoveryStatusView(): ReactNode {
  const { discovery, devices, network, session } = useStores();
  const isCompact = devices.pairedPcs.length > 0;
  const openWifiSettings = (): void => network.openWifiSettings();
  switch (discovery.status) {
    case 'found':
      return null;
    case 'searching':
      return <SearchingRow />;
    case 'permissionDenied':
      return session.state === 'failed' ? null : <ProblemBanner problem="permissionDenied" />;
    case 'noLocalNetwork':
      return isCompact ? (
        <CardGroup>
          <Row
            icon={mdiWifiOff}
            iconTone="neutral"
            title="Not on Wi-Fi"
            description="Open Wi-Fi settings"
            onPress={openWifiSettings}
          />
        </CardGroup>
      ) : (
        <EmptyState
          illustration="noNetwork"
          title="Not on Wi-Fi"
          message="Join the same network as your PC to find it. This phone’s hotspot works too."
        >
          <Button label="Open Wi-Fi settings" onPress={openWifiSettings} />
        </EmptyState>
      );
    case 'noneFound':
      if (!isCompact) return <NoneFoundState />;
      break;
  }
  const isAnyPcOnline = discovery.status === 'onlyPairedFound' || session.isConnected;
  return (
    <CardGroup>
      <Row
        icon={mdiMonitorOff}
        iconTone="neutral"
        title={isAnyPcOnline ? 'No other PCs' : 'Still looking'}
        description={
          isAnyPcOnline ? 'Open the PC app on another PC to add it.' : `${NONE_FOUND_MESSAGE} ${BLOCKED_SEARCH_HINT}`
        }
      />
    </CardGroup>
  );
});

const styles = StyleSheet.create({ hint: { flexShrink: 0, paddingTop: SPACING.sm } });
