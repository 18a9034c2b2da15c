import type { ReactNode } from 'react';
import { Button, ButtonRow } from './button';
import { Dialog } from './overlay';
import { Text } from './text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  return (
    <Dialog title={props.title} onDismiss={props.onCancel}>
      <Text color="onSurfaceVariant">{props.message}</Text>
      <ButtonRow>
        <Button variant="text" label={props.cancelLabel ?? 'Cancel'} onPress={props.onCancel} />
        <Button
          variant={props.isDestructive ? 'destructive' : 'filled'}
          label={props.confirmLabel}
          onPress={props.onConfirm}
        />
      </ButtonRow>
    </Dialog>
  );
}
