import { useState, useSyncExternalStore, type ReactNode } from 'react';
import type { WindowCommand } from '../src/window/window-api';
import { EmptyState } from './components/status';
import type { CompanionConnection } from './connection/companion-connection';
import { WindowContext } from './context';
import { DevicesPage } from './devices/devices-page';
import { describeCommandFailure } from './problem-text';
import { SettingsPage } from './settings/settings-page';
import { FileProblemBanners, SharingStrip } from './shell/banners';
import { NavigationRail, type PageName } from './shell/navigation-rail';
import { RequestDialogs } from './shell/request-dialogs';
import { Snackbar } from './shell/snackbar';
import { TransfersPage } from './transfers/transfers-page';

export function App({ connection }: { connection: CompanionConnection }): ReactNode {
  const { state, isConnected } = useSyncExternalStore(connection.subscribe, () => connection.snapshot);
  const [pageName, setPageName] = useState<PageName>('Devices');
  const [message, setMessage] = useState<{ text: string } | null>(null);

  if (state === null || !isConnected) {
    return (
      <main className="page">
        <h1 className="visually-hidden">Pc Mouse Control</h1>
        {isConnected ? (
          <EmptyState illustration="searching" title="Opening…" />
        ) : (
          <EmptyState
            illustration="noNetwork"
            title="Pc Mouse Control has stopped"
            message="You can close this window. Starting the app again opens a new one."
          />
        )}
      </main>
    );
  }

  const showMessage = (text: string): void => setMessage({ text });
  const runCommand = async (command: WindowCommand): Promise<boolean> => {
    const result = await connection.sendCommand(command);
    if (!result.isSuccess) showMessage(describeCommandFailure(result));
    return result.isSuccess;
  };

  return (
    <WindowContext value={{ state, connection, runCommand, showMessage }}>
      <NavigationRail pageName={pageName} onSelect={setPageName} />
      <main className="page">
        <SharingStrip />
        <FileProblemBanners />
        {pageName === 'Devices' && <DevicesPage />}
        <TransfersPage isVisible={pageName === 'Transfers'} onNavigate={setPageName} />
        {pageName === 'Settings' && <SettingsPage />}
        <Snackbar message={message} onDismiss={() => setMessage(null)} />
      </main>
      <RequestDialogs />
    </WindowContext>
  );
}
