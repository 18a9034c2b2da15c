import { mdiFileAlertOutline, mdiMonitorShare } from '@mdi/js';
import { formatSharingIndicator, PROMPT_TEXT } from '@pc-mouse-control/presentation/companion-prompt-text';
import type { ReactNode } from 'react';
import type { WindowFileProblem } from '../../src/window/window-api';
import { Button } from '../components/button';
import { Banner } from '../components/status';
import { useCompanion } from '../context';

const FILE_PROBLEM_TITLES: Record<WindowFileProblem['problem'], string> = {
  damaged: 'A settings file is damaged',
  newerVersion: 'A settings file is from a newer version of this app',
  unreadable: 'A settings file can’t be read',
};

export function SharingStrip(): ReactNode {
  const { state, runCommand } = useCompanion();
  if (state.activeShare === null) return null;
  return (
    <Banner icon={mdiMonitorShare} tone="active" title={formatSharingIndicator(state.activeShare.deviceName)}>
      <Button variant="outlined" onClick={() => runCommand({ type: 'stopSharing' })}>
        {PROMPT_TEXT.stop}
      </Button>
    </Banner>
  );
}

export function FileProblemBanners(): ReactNode {
  const { state, runCommand } = useCompanion();
  return state.fileProblems.map(({ filePath, problem }) => (
    <Banner
      key={filePath}
      icon={mdiFileAlertOutline}
      tone="error"
      title={FILE_PROBLEM_TITLES[problem]}
      message={`${filePath} is untouched, and changes aren’t saved. Repair it and restart, or start a new file and keep this one as a backup.`}
    >
      <Button variant="outlined" onClick={() => runCommand({ type: 'resetFile', filePath })}>
        Start a new file
      </Button>
    </Banner>
  ));
}
