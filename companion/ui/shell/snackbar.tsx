import { mdiClose } from '@mdi/js';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { IconButton } from '../components/button';
import { useCompanion } from '../context';

const DISPLAY_DURATION_MS = 8_000;

/** Shows `message`, or else the companion's newest notice. */
export function Snackbar({ message, onDismiss }: { message: { text: string } | null; onDismiss(): void }): ReactNode {
  const { state, connection } = useCompanion();
  const [notice] = state.notices;
  const text = (message ?? notice)?.text;
  const dismissText = (): void => {
    if (message !== null) return onDismiss();
    for (const { noticeId } of state.notices) void connection.sendCommand({ type: 'dismissNotice', noticeId });
  };
  const handleTimeout = useEffectEvent(dismissText);

  useEffect(() => {
    if (text === undefined) return;
    const timeout = setTimeout(() => handleTimeout(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [text, message]);

  return (
    <div role="status" className="snackbar-area">
      {text !== undefined && (
        <div className="snackbar">
          <span className="grow">{text}</span>
          <IconButton icon={mdiClose} label="Dismiss" onClick={dismissText} />
        </div>
      )}
    </div>
  );
}
