import { mdiLockOpenVariantOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Hero } from '../../ui/hero';
import { IconBadge } from '../../ui/icon';
import type { UnencryptedRefusal } from './pairing-store';

export function UnencryptedRefusalView({
  refusal,
  pcName,
}: {
  refusal: UnencryptedRefusal;
  pcName: string;
}): ReactNode {
  const navigation = useAppNavigation();
  const picture = <IconBadge path={mdiLockOpenVariantOutline} tone="error" size={72} />;
  if (refusal === 'knownAsEncrypted') {
    return (
      <>
        <Hero
          picture={picture}
          title="This may not be your PC"
          message={`${pcName} offers no encryption, but a PC with the same name or address uses it. Another device may be posing as that PC, so pairing is blocked.`}
        />
        <Button
          variant="tonal"
          label="Back to Devices"
          onPress={() => navigation.popTo('Tabs', { screen: 'Devices' })}
        />
      </>
    );
  }
  return (
    <>
      <Hero
        picture={picture}
        title="This PC app is not encrypted"
        message={`Anyone on this network could read what you type or send through ${pcName}. Update its app, or turn on “Allow one unencrypted pairing” under Privacy in Settings and choose it again.`}
      />
      <Button variant="tonal" label="Go to Settings" onPress={() => navigation.popTo('Tabs', { screen: 'Settings' })} />
    </>
  );
}
