import type { ComponentProps, ReactNode } from 'react';
import { Screen } from './Screen';
import { SubmitButton } from './SubmitButton';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface EditorFrameProps {
  title: string;
  overline?: string;
  form: ComponentProps<typeof SubmitButton>['form'] & { formState: { isDirty: boolean } };
  submitLabel: string;
  isDestructive?: boolean;
  /** Lets the screen close without confirmation. */
  canDiscardChanges?: boolean;
  testID: string;
  children: ReactNode;
}

/** The screen around a form. It asks before discarding changes. */
export function EditorFrame({
  form,
  submitLabel,
  isDestructive,
  canDiscardChanges,
  children,
  ...screenProps
}: EditorFrameProps): ReactNode {
  return (
    <Screen
      dismissButton="close"
      footer={
        <SubmitButton
          form={form}
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
        />
      }
      {...screenProps}
    >
      {children}
      <UnsavedChangesGuard
        hasUnsavedChanges={form.formState.isDirty && !form.isSubmitting && !canDiscardChanges}
      />
    </Screen>
  );
}
