import type { ReactNode } from 'react';
import type { LinkFallback } from '../../hooks/useAboutLinks';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface LinkFallbackDialogProps extends LinkFallback {
  onClose: () => void;
}

export function LinkFallbackDialog({
  title,
  message,
  address,
  onClose,
}: LinkFallbackDialogProps): ReactNode {
  return (
    <Dialog title={title} onClose={onClose}>
      <AppText color="textMuted">{message}</AppText>
      <AppText selectable variant="bodyStrong">
        {address}
      </AppText>
      <Button label="Close" onPress={onClose} />
    </Dialog>
  );
}
