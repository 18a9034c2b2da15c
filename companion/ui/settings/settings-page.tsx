import { PHONE_SHORTCUTS } from '@pc-mouse-control/presentation/shortcuts';
import { MAX_CURSOR_SPEED, MAX_DEVICE_NAME_LENGTH, MIN_CURSOR_SPEED } from '@pc-mouse-control/protocol/limits';
import type { ReactNode } from 'react';
import { MAX_PUSH_THROUGH_PX, type Settings } from '../../src/features/settings/settings';
import { Button } from '../components/button';
import { useCompanion } from '../context';
import { SliderRow, SwitchRow, TextRow } from './setting-rows';

function Group({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section className="stack">
      <h2 className="section-title">{title}</h2>
      <div className="card-group">{children}</div>
    </section>
  );
}

function ShortcutGroup(): ReactNode {
  return (
    <Group title="Shortcuts while the pointer is on a phone">
      {PHONE_SHORTCUTS.map(({ action, combinations }) => (
        <div key={action} className="setting shortcut">
          <span className="grow">{action}</span>
          {combinations.map((keys) => (
            <kbd key={keys.join()}>{keys.join(' + ')}</kbd>
          ))}
        </div>
      ))}
    </Group>
  );
}

export function SettingsPage(): ReactNode {
  const { state, runCommand } = useCompanion();
  const { settings, receiveDirectory, autostart } = state;
  const updateSettings = (changes: Partial<Settings>): void => void runCommand({ type: 'updateSettings', changes });
  return (
    <>
      <header>
        <h1>Settings</h1>
      </header>
      <div className="settings">
        <Group title="This PC">
          <TextRow
            name="pcName"
            label="Name"
            hint="Shown on your devices"
            currentText={state.pc.name}
            maxLength={MAX_DEVICE_NAME_LENGTH}
          />
          <TextRow
            name="receiveDirectory"
            label="Receive folder"
            hint={
              receiveDirectory.isSetByFlag
                ? 'Set by --receive-directory'
                : 'Paste a folder’s path, or leave it empty for Downloads'
            }
            currentText={receiveDirectory.path}
            isDisabled={receiveDirectory.isSetByFlag}
          />
          {autostart && (
            <SwitchRow
              title="Start when I sign in"
              description="Runs in the tray, with no window"
              isOn={autostart.isEnabled}
              onChange={(isEnabled) => runCommand({ type: 'setAutostart', isEnabled })}
            />
          )}
        </Group>
        <Group title="Crossing">
          <SwitchRow
            title="Ignore corners"
            description="Close buttons and hot corners stay easy to hit"
            isOn={settings.isCornerGuardEnabled}
            onChange={(isCornerGuardEnabled) => updateSettings({ isCornerGuardEnabled })}
          />
          <SwitchRow
            title="Stay in full-screen apps"
            description="No crossing during games and videos"
            isOn={settings.isFullScreenGuardEnabled}
            onChange={(isFullScreenGuardEnabled) => updateSettings({ isFullScreenGuardEnabled })}
          />
          <SliderRow
            name="pushThroughPx"
            title="Push-through distance"
            description="How far to push past the edge before crossing"
            range={{ min: 0, max: MAX_PUSH_THROUGH_PX, step: 10 }}
            formatValue={(value) => (value === 0 ? 'Off' : `${value} px`)}
          />
          <SliderRow
            name="cursorSpeed"
            title="Speed of another PC’s mouse"
            description="While it controls this PC"
            range={{ min: MIN_CURSOR_SPEED, max: MAX_CURSOR_SPEED, step: 0.1 }}
            formatValue={(value) => `${value.toFixed(1)}×`}
          />
        </Group>
        <ShortcutGroup />
        <Group title="About">
          <p className="setting">
            Your devices connect directly and encrypted. There is no account, and nothing is collected or sent beyond
            your local network.
          </p>
          <div className="setting">
            <span className="grow">Closing this window leaves Pc Mouse Control running.</span>
            <Button variant="outlined" onClick={() => runCommand({ type: 'quit' })}>
              Quit
            </Button>
          </div>
        </Group>
      </div>
    </>
  );
}
