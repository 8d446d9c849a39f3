import type { ReactNode } from 'react';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { ErrorBanner } from './Banner';
import { Button } from './Button';

interface SubmitButtonProps {
  form: Pick<SchemaForm<never, never>, 'submitForm' | 'isSubmitting' | 'submitError'>;
  label: string;
}

/** A form's main button, below any error that belongs to no field. */
export function SubmitButton({ form, label }: SubmitButtonProps): ReactNode {
  return (
    <>
      <ErrorBanner error={form.submitError} />
      <Button label={label} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
