import { useEffect, useId, useRef, type ReactNode } from 'react';
import { Button } from './button';

interface DialogProps {
  title: string;
  /** Called for Esc. */
  onDismiss(): void;
  isWide?: boolean;
  children: ReactNode;
}

/** A modal dialog that is open while it is mounted. Its first control has the initial focus. */
export function Dialog({ title, onDismiss, isWide, children }: DialogProps): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useEffect(() => dialogRef.current?.showModal(), []);
  return (
    <dialog ref={dialogRef} aria-labelledby={titleId} className={isWide ? 'wide' : undefined} onClose={onDismiss}>
      <h2 id={titleId}>{title}</h2>
      {children}
    </dialog>
  );
}

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmDialog({ title, message, confirmLabel, onAnswer }: ConfirmDialogProps): ReactNode {
  return (
    <Dialog title={title} onDismiss={() => onAnswer(false)}>
      <p className="secondary">{message}</p>
      <div className="actions">
        <Button variant="text" onClick={() => onAnswer(false)}>
          Cancel
        </Button>
        <Button variant="destructive" onClick={() => onAnswer(true)}>
          {confirmLabel}
        </Button>
      </div>
    </Dialog>
  );
}
