import type { Month } from '@goodspoke/core';
import type { ComponentProps, ReactNode } from 'react';
import { formatMonthAndYear } from '../../utils/formatDate';
import { Screen } from '../common/Screen';
import { SubmitButton } from '../common/SubmitButton';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';

interface EditorFrameProps {
  title: string;
  month: Month;
  form: ComponentProps<typeof SubmitButton>['form'] & { formState: { isDirty: boolean } };
  submitLabel: string;
  /** Lets the screen close without confirmation. */
  canDiscardChanges?: boolean;
  testID: string;
  children: ReactNode;
}

/** The modal screen around a form that edits part of a month. */
export function EditorFrame({
  title,
  month,
  form,
  submitLabel,
  canDiscardChanges,
  testID,
  children,
}: EditorFrameProps): ReactNode {
  return (
    <Screen
      title={title}
      overline={formatMonthAndYear(month)}
      dismissButton="close"
      footer={<SubmitButton form={form} label={submitLabel} />}
      testID={testID}
    >
      {children}
      <UnsavedChangesGuard
        hasUnsavedChanges={form.formState.isDirty && !form.isSubmitting && !canDiscardChanges}
      />
    </Screen>
  );
}
