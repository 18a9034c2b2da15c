import { mdiMonitor } from '@mdi/js';
import { ADDRESS_PROBLEM_TEXT } from '@pc-mouse-control/presentation/connection-text';
import type { AddressProblem } from '@pc-mouse-control/protocol/address';
import { DEFAULT_SESSION_PORT } from '@pc-mouse-control/protocol/limits';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useStores, useUiPlatform } from '../../ui/app-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { CardGroup } from '../../ui/card';
import { SwitchRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';

export function AddByIpScreen({ navigation }: ScreenProps<'AddByIp'>): ReactNode {
  const { pairing } = useStores();
  const uiPlatform = useUiPlatform();
  const [hostText, setHostText] = useState('');
  const [portText, setPortText] = useState(String(DEFAULT_SESSION_PORT));
  const [isUnencrypted, setIsUnencrypted] = useState(false);
  const [problem, setProblem] = useState<AddressProblem | null>(null);
  const errorText = problem && ADDRESS_PROBLEM_TEXT[problem];
  const isPortFieldInvalid = problem === 'invalidPort' && !hostText.includes(':');

  const submitAddress = (): void => {
    const newProblem = pairing.beginPairingByAddress(hostText, portText, isUnencrypted ? 1 : 2);
    setProblem(newProblem);
    if (newProblem === null) navigation.navigate('Pair');
    else uiPlatform.performHaptic('error');
  };

  return (
    <Screen title="Add by IP" onBack={navigation.goBack} footer={<Button label="Continue" onPress={submitAddress} />}>
      <Banner icon={mdiMonitor} title="Look at the PC app" message="It shows its address below the pairing code." />
      <TextField
        label="IP address"
        helperText="For example 192.168.1.20"
        autoFocus
        inputMode="decimal"
        returnKeyType="go"
        value={hostText}
        error={isPortFieldInvalid ? null : errorText}
        onChangeText={(text) => {
          setHostText(text);
          setProblem(null);
        }}
        onSubmitEditing={submitAddress}
      />
      <TextField
        label="Port"

        helperText="Change it only if the PC app shows a different one."
        inputMode="numeric"
        returnKeyType="go"
        value={portText}
        error={isPortFieldInvalid ? errorText : null}
        onChangeText={(text) => {
          setPortText(text);
          setProblem(null);
        }}
        onSubmitEditing={submitAddress}
      />
      <CardGroup>
        <SwitchRow
          title="Unencrypted PC app"
          description="Only for older PC apps that have no encryption."
          isOn={isUnencrypted}
          onChange={setIsUnencrypted}
        />
      </CardGroup>
    </Screen>
  );
}
