import { mdiCogOutline, mdiMonitorCellphone, mdiPause, mdiPlay, mdiSwapVertical } from '@mdi/js';
import { LOGO } from '@pc-mouse-control/presentation/vectors/brand';
import type { ReactNode } from 'react';
import { DrawingView, Icon } from '../components/graphics';
import { useCompanion } from '../context';

const PAGE_ICONS = { Devices: mdiMonitorCellphone, Transfers: mdiSwapVertical, Settings: mdiCogOutline };

export type PageName = keyof typeof PAGE_ICONS;

export function NavigationRail({
  pageName,
  onSelect,
}: {
  pageName: PageName;
  onSelect(name: PageName): void;
}): ReactNode {
  const { state, runCommand } = useCompanion();
  return (
    <nav className="rail">
      <DrawingView drawing={LOGO} width={40} />
      {(Object.keys(PAGE_ICONS) as PageName[]).map((name) => (
        <button key={name} aria-current={name === pageName ? 'page' : undefined} onClick={() => onSelect(name)}>
          <span className="indicator">
            <Icon path={PAGE_ICONS[name]} size={24} />
          </span>
          {name}
        </button>
      ))}
      <button
        className="pause"
        title="Ctrl+Alt+P"
        onClick={() => runCommand({ type: 'setPaused', isPaused: !state.isPaused })}
      >
        <span className="indicator">
          <Icon path={state.isPaused ? mdiPlay : mdiPause} size={24} />
        </span>
        {state.isPaused ? 'Resume sharing' : 'Pause sharing'}
      </button>
    </nav>
  );
}
