import { mdiAlertCircleOutline, mdiInformationOutline, mdiMonitorShare } from '@mdi/js';
import { SPACING } from '@pc-mouse-control/presentation/tokens';
import { VIEW_APPROVAL_TIMEOUT_MS } from '@pc-mouse-control/protocol/limits';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useStores } from '../../ui/app-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Hero } from '../../ui/hero';
import { Screen } from '../../ui/screen';
import { getDisplayName } from '../devices/devices-store';
import { CountdownRing } from './countdown-ring';
import type { ViewEndReason } from './remote-view-store';

const END_TEXT: Record<ViewEndReason, { title: string; message: string }> = {
  denied: { title: 'The PC denied the request', message: 'Ask again, and choose Allow on the PC.' },
  timeout: {
    title: 'No answer from the PC',
    message: 'The request ends after a minute. Ask again when you can reach the PC.',
  },
  busy: {
    title: 'The PC is busy',
    message: 'It is handling another request or sharing its screen. Try again in a moment.',
  },
  stoppedOnPc: { title: 'Sharing was stopped on the PC', message: 'Request control again to continue.' },
  captureFailed: {
    title: 'The PC couldn’t share its screen',
    message: 'Try again. If it fails again, restart the PC app.',
  },
  connectionLost: { title: 'The connection was lost', message: 'Request control again once the PC is connected.' },
};

const PendingRequest = observer(function PendingRequest({ pcName }: { pcName: string }): ReactNode {
  const { remoteView } = useStores();
  return (
    <View style={styles.pending}>
      <Hero
        picture={
          <CountdownRing
            remainingSeconds={remoteView.remainingSeconds}
            totalSeconds={VIEW_APPROVAL_TIMEOUT_MS / 1000}
          />
        }
        title="Waiting for PC approval"
        message={`Choose Allow on ${pcName}.`}
      />
      <Button variant="outlined" label="Cancel" onPress={() => remoteView.stopView()} style={styles.cancel} />
    </View>
  );
});

export const RemotePcScreen = observer(function RemotePcScreen(): ReactNode {
  const { remoteView, session } = useStores();
  const navigation = useAppNavigation();
  const { approval, endReason } = remoteView;
  const pcName = session.pc === null ? 'your PC' : getDisplayName(session.pc);

  return (
    <Screen title="Remote PC">
      {endReason !== null && (
        <Banner
          icon={endReason === 'stoppedOnPc' ? mdiInformationOutline : mdiAlertCircleOutline}
          tone={endReason === 'stoppedOnPc' ? 'neutral' : 'error'}
          {...END_TEXT[endReason]}
        />
      )}
      {approval === 'pending' ? (
        <PendingRequest pcName={pcName} />
      ) : session.isConnected ? (
        <EmptyState
          illustration="remoteView"
          title={`Use ${pcName} from here`}
          message="See its screen, hear its sound and use its mouse and keyboard. The PC asks for approval every time."
        >
          <Button icon={mdiMonitorShare} label="Request control" onPress={() => remoteView.requestControl()} />
        </EmptyState>
      ) : (
        <EmptyState
          illustration="remoteView"
          title={session.pc === null ? 'No PC connected' : `${pcName} isn’t connected`}
          message="Connect a PC to see its screen and control it from this phone."
        >
          <Button
            variant="tonal"
            label="Go to Devices"
            onPress={() => navigation.navigate('Tabs', { screen: 'Devices' })}
          />
        </EmptyState>
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  pending: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
  cancel: { alignSelf: 'center' },
});
