import type { ReactNode } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { AppText } from './AppText';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Column } from './Layout';

/** The confirm button can appear under the finger, where a double tap would press it. */
const DOUBLE_TAP_INTERVAL_MS = 500;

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
  const canConfirm = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);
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
          ignoresPresses={!canConfirm}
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
