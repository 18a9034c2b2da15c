import { mdiOpenInNew } from '@mdi/js';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useStores } from '../../ui/app-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Hero } from '../../ui/hero';
import { Illustration } from '../../ui/illustration';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { StepList } from '../../ui/step-list';
import { Text } from '../../ui/text';
import { getCrossingHint } from '../session/session-text';
import { PermissionSection } from './permission-section';
import { ServiceNotice } from './service-notice';

const TITLE = 'Accessibility setup';

const ENABLE_STEPS = [
  'Tap “Open Android settings”.',
  'Choose Pc Mouse Control, under Downloaded or Installed apps.',
  'Turn the switch on and come back. You can turn it off at any time.',
];

const UNRESTRICT_STEPS = [
  'Open App info and tap ⋮ in the top corner.',
  'Choose “Allow restricted settings”. It appears after you have tried the switch once.',
  'Open Android settings again and turn the switch on.',
];

function RestrictedSettingsCard(): ReactNode {
  const { setup } = useStores();
  return (
    <Card isFeatured color="primaryContainer">
      <Text role="heading" accessibilityLiveRegion="polite" variant="title" color="onPrimaryContainer">
        The service is still off
      </Text>
      <Text color="onPrimaryContainer">
        Was the switch greyed out? Android restricts it for apps that didn’t come from an app store.
      </Text>
      <StepList steps={UNRESTRICT_STEPS} />
      <Button variant="outlined" label="Open App info" onPress={() => setup.openAppSettings()} />
    </Card>
  );
}

export const AccessibilitySetupScreen = observer(function AccessibilitySetupScreen({
  navigation,
}: ScreenProps<'AccessibilitySetup'>): ReactNode {
  const { setup, session } = useStores();
  if (setup.isServiceRunning) {
    const nextStep = session.isConnected && session.pc ? getCrossingHint(session.pc.edge) : 'Connect a PC';
    return (
      <Screen
        key="on"
        title={TITLE}
        onBack={navigation.goBack}
        footer={<Button label="Done" onPress={navigation.goBack} />}
      >
        <Hero picture={<Illustration name="ready" />} title="The service is on" message={`${nextStep} to try it.`} />
        <PermissionSection />
      </Screen>
    );
  }
  return (
    <Screen
      // A new key scrolls back to the top, where the new state is.
      key={setup.isServiceRestricted ? 'restricted' : 'off'}
      title={TITLE}
      onBack={navigation.goBack}
      footer={
        <>
          <Button icon={mdiOpenInNew} label="Open Android settings" onPress={() => setup.openAccessibilitySettings()} />
          <Button variant="text" label="Not now" onPress={navigation.goBack} />
        </>
      }
    >
      {setup.isServiceRestricted ? (
        <RestrictedSettingsCard />
      ) : (
        <Hero
          picture={<Illustration name="accessibilitySwitch" width={176} />}
          title="Let your mouse reach this phone"
          message="Android allows that only through an accessibility service, which you turn on yourself."
        />
      )}
      <Section title="Before you turn it on">
        <ServiceNotice />
      </Section>
      <Section title="How to turn it on">
        <Card>
          <StepList steps={ENABLE_STEPS} />
        </Card>
      </Section>
    </Screen>
  );
});
