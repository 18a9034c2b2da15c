import { mdiDatabaseAlertOutline } from '@mdi/js';
import type { ProblemText } from '@pc-mouse-control/presentation/connection-text';
import { SPACING } from '@pc-mouse-control/presentation/tokens';
import { LOGO } from '@pc-mouse-control/presentation/vectors/brand';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StorageFailureReason } from '../../storage/storage-store';
import { useStores } from '../../ui/app-context';
import { Button, ButtonRow } from '../../ui/button';
import { Hero } from '../../ui/hero';
import { IconBadge } from '../../ui/icon';
import { DrawingView } from '../../ui/illustration';
import { Screen } from '../../ui/screen';

const FAILURE_TEXT: Record<StorageFailureReason, ProblemText> = {
  newerVersion: {
    title: 'Update this app',
    advice: 'Your data was saved by a newer version and is untouched. Install that version to use it.',
  },
  unreadable: {
    title: 'Your data couldn’t be opened',
    advice:
      'Nothing was deleted. Free some space and try again, or clear this app’s storage in App info to start over.',
  },
};

/** Shown until the stored data is loaded. */
export const StartupScreen = observer(function StartupScreen(): ReactNode {
  const { storage, setup } = useStores();
  const failure = storage.failureReason && FAILURE_TEXT[storage.failureReason];
  return (
    <Screen>
      <View style={styles.content}>
        {failure ? (
          <>
            <Hero
              picture={<IconBadge path={mdiDatabaseAlertOutline} tone="error" size={72} />}
              title={failure.title}
              message={failure.advice}
            />
            <ButtonRow align="center">
              <Button variant="text" label="Open App info" onPress={() => setup.openAppSettings()} />
              <Button label="Try again" onPress={() => void storage.load()} />
            </ButtonRow>
          </>
        ) : (
          <Hero picture={<DrawingView drawing={LOGO} width={72} />} title="Pc Mouse Control" message="Starting…" />
        )}
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl } });
