import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { type RequestFailure, toRequestFailure } from '../api/RequestError';
import { useAsyncAction } from './useAsyncAction';

interface SchemaFormOptions<Input extends FieldValues, Output> {
  /** The schema that the server validates the same request with. */
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  onSubmit: (values: Output) => Promise<unknown>;
  /** Shows the API errors with these codes beside a field instead of as `submitError`. */
  fieldsByErrorCode?: Record<string, Path<Input>>;
}

export interface SchemaForm<Input extends FieldValues, Output> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  submitForm: () => void;
  isSubmitting: boolean;
  submitError: RequestFailure | null;
}

export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  fieldsByErrorCode,
}: SchemaFormOptions<Input, Output>): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const submission = useAsyncAction(
    form.handleSubmit(async (values) => {
      try {
        await onSubmit(values);
      } catch (error) {
        const { code, userMessage } = toRequestFailure(error);
        const fieldName = fieldsByErrorCode?.[code];
        if (!fieldName) throw error;
        form.setError(fieldName, { message: userMessage }, { shouldFocus: true });
      }
    }),
  );
  return {
    ...form,
    submitForm: () => submission.runAction(),
    isSubmitting: submission.isRunning,
    submitError: submission.error,
  };
}
