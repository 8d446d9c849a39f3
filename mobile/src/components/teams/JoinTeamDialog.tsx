import { JOIN_CODE_LENGTH, teamJoinRequestSchema } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useJoinTeamMutation } from '../../store/endpoints/teamsApi';
import { FormField } from '../common/FormField';
import { TeamFormDialog } from './TeamFormDialog';

export function JoinTeamDialog({ onClose }: { onClose: () => void }): ReactNode {
  const [joinTeam] = useJoinTeamMutation();
  const form = useSchemaForm({
    schema: teamJoinRequestSchema,
    defaultValues: { joinCode: '' },
    fieldsByErrorCode: { join_code_not_found: 'joinCode', team_full: 'joinCode' },
    onSubmit: async (request) => {
      await joinTeam(request).unwrap();
      onClose();
    },
  });
  return (
    <TeamFormDialog title="Join a team" submitLabel="Join team" form={form} onClose={onClose}>
      <FormField
        control={form.control}
        name="joinCode"
        label="Team code"
        hint={`${JOIN_CODE_LENGTH} letters and numbers, from the team’s captain.`}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </TeamFormDialog>
  );
}
