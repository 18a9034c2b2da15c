import { mdiCheck, mdiShieldCheckOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { FactCard } from '../../ui/fact-card';
import { Hero } from '../../ui/hero';
import { IconBadge } from '../../ui/icon';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { ServiceNotice } from '../setup/service-notice';

const CONNECTION_FACTS = [
  'This app talks only to PCs on your local network, and makes no calls to the internet.',
  'Connections are encrypted, unless you allow an unencrypted pairing in Settings.',
  'Files and text are sent only when you choose them.',
];

const STORAGE_FACTS = [
  'Your paired PCs, settings and transfer list, including text you sent or received there. None of it is backed up.',
  'Pairing keys, protected by Android’s keystore.',
  'Keystrokes and clipboard text are never saved.',
];

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactNode {
  return (
    <Screen title="Privacy" onBack={navigation.goBack}>
      <Hero
        picture={<IconBadge path={mdiShieldCheckOutline} size={72} />}
        title="Nothing leaves your network"
        message="This app collects no data and shares none with third parties. It has no account, analytics or ads."
      />
      <Section title="Your data">
        <FactCard title="Between your devices" icon={mdiCheck} iconColor="success" facts={CONNECTION_FACTS} />
        <FactCard title="Kept on this phone" icon={mdiCheck} iconColor="success" facts={STORAGE_FACTS} />
      </Section>
      <Section title="Accessibility service">
        <ServiceNotice />
      </Section>
    </Screen>
  );
}
