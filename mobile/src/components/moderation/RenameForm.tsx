import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { AppText } from '../common/AppText';
import { FormField } from '../common/FormField';
import { Screen } from '../common/Screen';
import { SubmitButton } from '../common/SubmitButton';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';

interface RenameFormProps<Values extends FieldValues> {
  form: SchemaForm<Values, Values>;
  title: string;
  description: string;
  fieldName: Path<Values>;
  fieldLabel: string;
  testID: string;
}

/** A modal screen with a single name field. */
export function RenameForm<Values extends FieldValues>({
  form,
  description,
  fieldName,
  fieldLabel,
  ...screenProps
}: RenameFormProps<Values>): ReactNode {
  return (
    <Screen
      dismissButton="close"
      footer={<SubmitButton form={form} label="Save name" />}
      {...screenProps}
    >
      <AppText color="textMuted">{description}</AppText>
      <FormField
        control={form.control}
        name={fieldName}
        label={fieldLabel}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
