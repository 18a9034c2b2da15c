import {
  mdiArrowDown,
  mdiArrowUp,
  mdiClose,
  mdiDeleteOutline,
  mdiFileOutline,
  mdiLinkVariant,
  mdiTextBoxOutline,
} from '@mdi/js';
import {
  getProgressFraction,
  getTransferErrorText,
  getTransferStatusText,
  splitFileName,
} from '@pc-mouse-control/presentation/transfer-text';
import { isTransferActive, isTransferRetryable, type TransferRow } from '@pc-mouse-control/protocol/transfer/transfer';
import type { ReactNode } from 'react';
import type { TransferCommand } from '../../src/features/transfer/transfer-commands';
import { Button, IconButton } from '../components/button';
import { Icon, IconBadge } from '../components/graphics';
import { useCompanion } from '../context';

function RowActions({ row }: { row: TransferRow }): ReactNode {
  const { runCommand, showMessage } = useCompanion();
  const runRowCommand = (type: Extract<TransferCommand, { id: string }>['type']): Promise<boolean> =>
    runCommand({ type, id: row.id });
  if (isTransferActive(row))
    return <IconButton icon={mdiClose} label={`Cancel ${row.name}`} onClick={() => runRowCommand('cancelTransfer')} />;

  const isReceived = row.state === 'done' && row.direction === 'receive';
  const actions = [
    { label: 'Retry', isShown: isTransferRetryable(row), onClick: () => runRowCommand('retryTransfer') },
    {
      label: 'Show in folder',
      isShown: isReceived && row.kind === 'file',
      onClick: () => runRowCommand('showTransferInFolder'),
    },
    {
      label: 'Open link',
      isShown: isReceived && row.linkUrl !== null,
      onClick: () => runRowCommand('openTransferLink'),
    },
    {
      label: 'Copy',
      isShown: isReceived && row.kind === 'text',
      onClick: async () => (await runRowCommand('copyTransferText')) && showMessage('Copied'),
    },
  ];
  return (
    <>
      {actions
        .filter(({ isShown }) => isShown)
        .map(({ label, onClick }) => (
          <Button key={label} variant="text" onClick={onClick}>
            {label}
          </Button>
        ))}
      <IconButton
        icon={mdiDeleteOutline}
        label={`Remove ${row.name} from the list`}
        onClick={() => runRowCommand('removeTransfer')}
      />
    </>
  );
}

export function TransferItem({ row }: { row: TransferRow }): ReactNode {
  const peer = useCompanion().state.transferPeers.find(({ peerId }) => peerId === row.peerId);
  const context = {
    localKind: 'pc',
    peerName: peer?.name ?? 'a removed device',
    isPeerConnected: peer?.isConnected ?? false,
  } as const;
  const errorText = getTransferErrorText(row, context);
  const { head, tail } = row.kind === 'file' ? splitFileName(row.name) : { head: row.name, tail: '' };
  const icon = row.kind === 'file' ? mdiFileOutline : row.linkUrl === null ? mdiTextBoxOutline : mdiLinkVariant;
  return (
    <div className="transfer">
      <IconBadge path={icon} tone={errorText ? 'error' : row.state === 'cancelled' ? 'neutral' : 'primary'}>
        <span role="img" aria-label={row.direction === 'send' ? 'Outgoing' : 'Incoming'} className="direction">
          <Icon path={row.direction === 'send' ? mdiArrowUp : mdiArrowDown} size={12} />
        </span>
      </IconBadge>
      <div className="grow">
        <strong className="file-name" title={row.name}>
          <span className="truncated">{head}</span>
          {tail}
        </strong>
        {row.state === 'running' && <progress aria-label={row.name} value={getProgressFraction(row)} />}
        <p className="secondary">
          {getTransferStatusText(row, context)}
          {errorText && <span className="error"> · {errorText}</span>}
        </p>
      </div>
      <RowActions row={row} />
    </div>
  );
}
