import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { AppText } from '../common/AppText';
import { EditorFrame } from '../common/EditorFrame';
import { FormField } from '../common/FormField';

interface RenameFormProps<Values extends FieldValues> {
  form: SchemaForm<Values, Values>;
  title: string;
  description: string;
  fieldName: Path<Values>;
  fieldLabel: string;
  testID: string;
}

/** An editor with a single name field. */
export function RenameForm<Values extends FieldValues>({
  form,
  description,
  fieldName,
  fieldLabel,
  ...screenProps
}: RenameFormProps<Values>): ReactNode {
  return (
    <EditorFrame form={form} submitLabel="Save name" {...screenProps}>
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
    </EditorFrame>
  );
}
