import type { ComponentProps, ReactNode } from 'react';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Column } from '../common/Layout';
import { SubmitButton } from '../common/SubmitButton';

interface TeamFormDialogProps extends ComponentProps<typeof Dialog> {
  form: ComponentProps<typeof SubmitButton>['form'];
  submitLabel: string;
}

export function TeamFormDialog({
  title,
  form,
  submitLabel,
  onClose,
  children,
}: TeamFormDialogProps): ReactNode {
  return (
    <Dialog title={title} onClose={onClose}>
      {children}
      <Column gap="sm">
        <SubmitButton form={form} label={submitLabel} />
        <Button variant="text" label="Cancel" isDisabled={form.isSubmitting} onPress={onClose} />
      </Column>
    </Dialog>
  );
}
