import { type TeamNameRequest, teamNameRequestSchema } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormField } from '../common/FormField';
import { TeamFormDialog } from './TeamFormDialog';

interface TeamNameDialogProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  onSubmit: (request: TeamNameRequest) => Promise<unknown>;
  onClose: () => void;
}

export function TeamNameDialog({
  initialName = '',
  onSubmit,
  ...dialogProps
}: TeamNameDialogProps): ReactNode {
  const form = useSchemaForm({
    schema: teamNameRequestSchema,
    defaultValues: { name: initialName },
    fieldsByErrorCode: { team_name_taken: 'name' },
    onSubmit: async (request) => {
      await onSubmit(request);
      dialogProps.onClose();
    },
  });
  return (
    <TeamFormDialog form={form} {...dialogProps}>
      <FormField
        control={form.control}
        name="name"
        label="Team name"
        hint="Every rider sees this on the leaderboards."
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </TeamFormDialog>
  );
}
