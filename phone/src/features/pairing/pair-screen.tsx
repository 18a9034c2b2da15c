import { mdiMonitor } from '@mdi/js';
import { PAIRING_CODE_LENGTH } from '@pc-mouse-control/protocol/limits';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { useStores, useUiPlatform } from '../../ui/app-context';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Hero } from '../../ui/hero';
import { IconBadge } from '../../ui/icon';
import { Screen } from '../../ui/screen';
import { getDisplayName } from '../devices/devices-store';
import { CodeInput } from './code-input';
import { PairingStatus } from './pairing-status';
import { UnencryptedRefusalView } from './unencrypted-refusal';

/** In a lower window the icon would push the status line behind the keyboard. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 780;

/** Pairs with `pairing.target`, which the opening screen has set. */
export const PairScreen = observer(function PairScreen({ navigation }: ScreenProps<'Pair'>): ReactNode {
  const { pairing, setup } = useStores();
  const uiPlatform = useUiPlatform();
  const [code, setCode] = useState('');
  // The store forgets the target when the screen starts to close.
  const [pcName] = useState(pairing.target?.name ?? '');
  const { phase, error, replacedPc, unencryptedRefusal } = pairing;
  const hasIcon = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ICON;
  const isLocked = pairing.lockoutSeconds > 0;
  const isBusy = phase !== 'enteringCode';

  useEffect(() => navigation.addListener('beforeRemove', () => pairing.cancelPairing()), [navigation, pairing]);
  useEffect(() => {
    if (phase !== 'paired') return;
    uiPlatform.performHaptic('success');
    navigation.popTo('Tabs', { screen: 'Devices' });
    if (!setup.isServiceRunning) navigation.navigate('AccessibilitySetup');
  }, [phase, navigation, setup, uiPlatform]);

  const submitCode = async (): Promise<void> => {
    await pairing.submitCode(code);
    if (pairing.error) uiPlatform.performHaptic('error');
    if (pairing.error?.kind === 'refused') setCode('');
  };

  if (unencryptedRefusal) {
    return (
      <Screen title="Pair" onBack={navigation.goBack}>
        <UnencryptedRefusalView refusal={unencryptedRefusal} pcName={pcName} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Pair"
      onBack={navigation.goBack}
      footer={
        <Button
          label="Submit"
          isLoading={isBusy}
          isDisabled={isLocked || code.length < PAIRING_CODE_LENGTH}
          onPress={() => void submitCode()}
        />
      }
    >
      <Hero
        picture={hasIcon && <IconBadge path={mdiMonitor} size={64} />}
        title={pcName}
        message="Enter the 6-digit code from the PC app. If it shows none, choose “Add device” there."
      />
      <CodeInput
        code={code}
        hasError={error !== null && code === ''}
        isLocked={isLocked}
        onChange={(newCode) => !isBusy && setCode(newCode)}
        onSubmit={() => void submitCode()}
      />
      <PairingStatus />
      {replacedPc && (
        <ConfirmDialog
          title={`Replace ${getDisplayName(replacedPc)}?`}
          message="This PC says it is one you already paired. Replace the old pairing only if you reset the PC app or removed this phone there."
          confirmLabel="Replace"
          onConfirm={() => void pairing.confirmReplacement()}
          onCancel={() => pairing.declineReplacement()}
        />
      )}
    </Screen>
  );
});
