import { mdiCheckCircle, mdiChevronRight, mdiMonitorArrowDown, mdiWifi, mdiWifiOff } from '@mdi/js';
import { SPACING } from '@pc-mouse-control/presentation/tokens';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStores } from '../../ui/app-context';
import { Button } from '../../ui/button';
import { CardGroup } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CompanionSheet } from './companion-sheet';
import { CrossingAnimation } from './crossing-animation';

const ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT = 0.42;

export const OnboardingScreen = observer(function OnboardingScreen(): ReactNode {
  const { network, settings } = useStores();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const illustrationWidth = useWindowDimensions().height * ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT;
  return (
    <Screen footer={<Button label="Continue" onPress={() => void settings.updateSettings({ onboardingDone: true })} />}>
      <View style={styles.introduction}>
        <CrossingAnimation width={illustrationWidth} />
        <View style={styles.texts}>
          <Text role="heading" variant="headline" isCentered>
            {'Your PC’s mouse,\non your phone'}
          </Text>
          <Text color="onSurfaceVariant" isCentered>
            Move the pointer off the edge of your PC’s screen and it appears here, keyboard included.
          </Text>
        </View>
      </View>
      <CardGroup>
        <Row
          icon={mdiMonitorArrowDown}
          title="Get the PC app"
          description="The companion must be running on your PC before you pair."
          trailing={<Icon path={mdiChevronRight} />}
          onPress={() => setIsSheetOpen(true)}
        />
        {network.isOnLocalNetwork ? (
          <Row
            icon={mdiWifi}
            iconTone="success"
            title="Wi-Fi connected"
            description="Your PC must be on the same network."
            trailing={<Icon path={mdiCheckCircle} color="success" />}
          />
        ) : (
          <Row
            icon={mdiWifiOff}
            iconTone="error"
            title="Not on Wi-Fi"
            description="Join the same network as your PC."
            trailing={<Icon path={mdiChevronRight} />}
            accessibilityHint="Opens Wi-Fi settings"
            onPress={() => network.openWifiSettings()}
          />
        )}
      </CardGroup>
      {isSheetOpen && <CompanionSheet onDismiss={() => setIsSheetOpen(false)} />}
    </Screen>
  );
});

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
  texts: { width: '100%', maxWidth: 320, gap: SPACING.md },
});
