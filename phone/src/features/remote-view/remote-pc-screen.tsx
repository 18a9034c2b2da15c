import { mdiAlertCircleOutline, mdiInformationOutline, mdiMonitorShare } from '@mdi/js';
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
  decoderFailed: {
    title: 'This phone couldn’t play the picture',
    message: 'Quality is now Low. Close other video apps and try again.',
  },
  connectionLost: { title: 'The connection was lost', message: 'Request control again once the PC is connected.' },
};

const MainAction = observer(function MainAction(): ReactNode {
  const { remoteView, session } = useStores();
  const navigation = useAppNavigation();
  if (remoteView.approval === 'pending')
    return <Button variant="outlined" label="Cancel" onPress={() => remoteView.stopView()} />;
  if (session.isConnected)
    return <Button icon={mdiMonitorShare} label="Request control" onPress={() => remoteView.requestControl()} />;
  return (
    <Button variant="tonal" label="Go to Devices" onPress={() => navigation.navigate('Tabs', { screen: 'Devices' })} />
  );
});

export const RemotePcScreen = observer(function RemotePcScreen(): ReactNode {
  const { remoteView, session } = useStores();
  const { approval, endReason, remainingSeconds } = remoteView;
  const pcName = session.pc === null ? null : getDisplayName(session.pc);

  return (
    <Screen title="Remote PC" footer={<MainAction />}>
      {endReason !== null && (
        <Banner
          icon={endReason === 'stoppedOnPc' ? mdiInformationOutline : mdiAlertCircleOutline}
          tone={endReason === 'stoppedOnPc' ? 'neutral' : 'error'}
          {...END_TEXT[endReason]}
        />
      )}
      {approval === 'pending' ? (
        <View style={styles.pending}>
          <Hero
            picture={
              <CountdownRing remainingSeconds={remainingSeconds} totalSeconds={VIEW_APPROVAL_TIMEOUT_MS / 1000} />
            }
            title="Waiting for PC approval"
            message={`Choose Allow on ${pcName}.`}
          />
        </View>
      ) : session.isConnected ? (
        <EmptyState
          illustration="remoteView"
          title={`Use ${pcName} from here`}
          message="See its screen, hear its sound and use its mouse and keyboard. The PC asks for approval every time."
        />
      ) : (
        <EmptyState
          illustration="remoteView"
          title={pcName === null ? 'No PC connected' : `${pcName} isn’t connected`}
          message="Connect a PC to see and control its screen."
        />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({ pending: { flexGrow: 1, justifyContent: 'center' } });
