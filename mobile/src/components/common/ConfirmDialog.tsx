import type { ReactNode } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppText } from './AppText';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Column } from './Layout';

interface ConfirmDialogProps {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** If it rejects, the dialog stays open and shows the error. */
  onConfirm: () => Promise<unknown> | void;
  /** Called on cancellation, and after `onConfirm` succeeds. */
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Dialog title={title} onClose={onClose}>
      <AppText color="textMuted">{message}</AppText>
      <ErrorBanner error={confirmation.error} />
      <Column gap="sm">
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={confirmation.isRunning}
          onPress={confirmation.runAction}
          testID="dialog-confirm-button"
        />
        <Button
          variant="text"
          label={cancelLabel}
          isDisabled={confirmation.isRunning}
          onPress={onClose}
        />
      </Column>
    </Dialog>
  );
}
