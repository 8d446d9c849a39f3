import type { ComponentProps, ReactNode } from 'react';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { ErrorBanner } from './Banner';
import { Button } from './Button';

interface SubmitButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'isDisabled'
> {
  form: Pick<SchemaForm<never, never>, 'submitForm' | 'isSubmitting' | 'submitError'>;
}

/** A form's main button, below any error that belongs to no field. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps): ReactNode {
  return (
    <>
      <ErrorBanner error={form.submitError} />
      <Button {...buttonProps} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
