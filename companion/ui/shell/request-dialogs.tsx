import { mdiCheck } from '@mdi/js';
import {
  formatApprovalCountdown,
  formatApprovalTitle,
  PROMPT_TEXT,
} from '@pc-mouse-control/presentation/companion-prompt-text';
import type { ReactNode } from 'react';
import type { WindowState } from '../../src/window/window-api';
import { Button } from '../components/button';
import { ConfirmDialog, Dialog } from '../components/dialog';
import { Icon } from '../components/graphics';
import { useRemainingMs } from '../components/use-remaining-ms';
import { useCompanion } from '../context';

function ApprovalDialog({
  approvalId,
  deviceName,
  expiresAtEpochMs,
}: NonNullable<WindowState['pendingApproval']>): ReactNode {
  const { runCommand } = useCompanion();
  const remainingMs = useRemainingMs(expiresAtEpochMs);
  const answerApproval = (isApproved: boolean): void =>
    void runCommand({ type: 'answerApproval', approvalId, isApproved });
  return (
    <Dialog title={formatApprovalTitle(deviceName)} onDismiss={() => answerApproval(false)}>
      <p className="secondary">{PROMPT_TEXT.approvalIntroduction}</p>
      <ul className="stack">
        {PROMPT_TEXT.approvalPermissions.map((permission) => (
          <li key={permission} className="line">
            <Icon path={mdiCheck} />
            {permission}
          </li>
        ))}
      </ul>
      <div className="actions">
        <span className="grow secondary">{formatApprovalCountdown(remainingMs)}</span>
        <Button variant="outlined" onClick={() => answerApproval(false)}>
          {PROMPT_TEXT.deny}
        </Button>
        <Button onClick={() => answerApproval(true)}>{PROMPT_TEXT.allow}</Button>
      </div>
    </Dialog>
  );
}

/** The questions that another device is waiting on. */
export function RequestDialogs(): ReactNode {
  const { state, runCommand } = useCompanion();
  const { pendingApproval, pendingReplacement } = state;
  return (
    <>
      {pendingApproval && <ApprovalDialog key={pendingApproval.approvalId} {...pendingApproval} />}
      {pendingReplacement && (
        <ConfirmDialog
          title={`Replace ${pendingReplacement.oldName}?`}
          message={`${pendingReplacement.newName} entered the code and says that it is this paired device. Replace it only if you are pairing it again right now.`}
          confirmLabel="Replace"
          onAnswer={(isAllowed) =>
            runCommand({ type: 'answerReplacement', deviceId: pendingReplacement.deviceId, isAllowed })
          }
        />
      )}
    </>
  );
}
