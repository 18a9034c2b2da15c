import {
  mdiChevronRight,
  mdiDeleteOutline,
  mdiFolderAlertOutline,
  mdiFolderDownloadOutline,
  mdiRestore,
} from '@mdi/js';
import { mdiScaleBalance, mdiShieldCheckOutline, mdiStethoscope } from '@mdi/js';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useStores } from '../../ui/app-context';
import { IconButton } from '../../ui/button';
import { CardGroup } from '../../ui/card';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Icon } from '../../ui/icon';
import { Row, SwitchRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { PermissionSection } from '../setup/permission-section';
import { ControlSettings } from './control-settings';
import { LayoutSettings } from './layout-settings';

const chevron = <Icon path={mdiChevronRight} />;

const ReceiveDirectoryRow = observer(function ReceiveDirectoryRow(): ReactNode {
  const { transfers } = useStores();
  const directory = transfers.receiveDirectory;
  const isDefault = directory.kind === 'downloads';
  const isUnavailable = directory.kind === 'unavailable';
  const name = directory.kind === 'custom' ? directory.name : 'Downloads';
  return (
    <Row
      icon={isUnavailable ? mdiFolderAlertOutline : mdiFolderDownloadOutline}
      iconTone={isUnavailable ? 'error' : 'primary'}
      title="Receive folder"
      description={isUnavailable ? 'No longer available. Choose another.' : name}
      trailing={isDefault && chevron}
      action={
        !isDefault && (
          <IconButton icon={mdiRestore} label="Use Downloads" onPress={() => void transfers.resetReceiveDirectory()} />
        )
      }
      onPress={() => void transfers.chooseReceiveDirectory()}
    />
  );
});

const PrivacySettings = observer(function PrivacySettings(): ReactNode {
  const { settings, setup } = useStores();
  const navigation = useAppNavigation();
  return (
    <Section title="Privacy">
      <CardGroup>
        <SwitchRow
          title="Accessibility service"
          description="Some banking apps need it off. Your pairings stay."
          isOn={setup.isServiceRunning}
          onChange={(isOn) => (isOn ? navigation.navigate('AccessibilitySetup') : setup.turnServiceOff())}
        />
        <SwitchRow
          title="Allow one unencrypted pairing"
          description="For older PC apps. Others on the network could read what you type. Turns itself off after use."
          isOn={settings.values.allowUnencryptedPairing}
          onChange={(allowUnencryptedPairing) => void settings.updateSettings({ allowUnencryptedPairing })}
        />
        <Row
          icon={mdiShieldCheckOutline}
          title="Privacy statement"
          description="No data is collected or shared."
          trailing={chevron}
          onPress={() => navigation.navigate('Privacy')}
        />
      </CardGroup>
    </Section>
  );
});

function DeleteAllDataRow(): ReactNode {
  const stores = useStores();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAllData = (): void => {
    setIsConfirming(false);
    void stores.deleteAllData();
  };
  return (
    <CardGroup>
      <Row
        icon={mdiDeleteOutline}
        iconTone="error"
        title="Delete all data"
        titleColor="error"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete all data?"
          message="This deletes your paired PCs, settings, transfer list and unfinished downloads from this phone. Files you have received stay."
          confirmLabel="Delete everything"
          isDestructive
          onConfirm={deleteAllData}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </CardGroup>
  );
}

export function SettingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen title="Settings">
      <ControlSettings />
      <Section title="Files">
        <CardGroup>
          <ReceiveDirectoryRow />
        </CardGroup>
      </Section>
      <LayoutSettings />
      <PermissionSection />
      <PrivacySettings />
      <Section title="Help">
        <CardGroup>
          <Row
            icon={mdiStethoscope}
            title="Diagnostics"
            trailing={chevron}
            onPress={() => navigation.navigate('Diagnostics')}
          />
          <Row
            icon={mdiScaleBalance}
            title="Open-source licences"
            trailing={chevron}
            onPress={() => navigation.navigate('Licenses')}
          />
        </CardGroup>
      </Section>
      <DeleteAllDataRow />
    </Screen>
  );
}
