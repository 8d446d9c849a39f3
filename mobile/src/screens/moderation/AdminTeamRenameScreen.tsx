import { teamNameRequestSchema } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { RenameForm } from '../../components/moderation/RenameForm';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRenameModeratedTeamMutation } from '../../store/endpoints/moderationApi';
import type { ScreenProps } from '../routes';

export function AdminTeamRenameScreen({ route }: ScreenProps<'AdminTeamRename'>): ReactNode {
  const closeScreen = useCloseScreen();
  const { teamId, name: currentName } = route.params;
  const [renameTeam] = useRenameModeratedTeamMutation();
  const form = useSchemaForm({
    schema: teamNameRequestSchema,
    defaultValues: { name: currentName },
    fieldsByErrorCode: { team_name_taken: 'name' },
    onSubmit: async ({ name }) => {
      await renameTeam({ teamId, name }).unwrap();
      closeScreen();
    },
  });
  return (
    <RenameForm
      form={form}
      title="Rename team"
      description={`The new name replaces “${currentName}” for everyone. The team keeps its members and its distance.`}
      fieldName="name"
      fieldLabel="Team name"
      testID="admin-team-rename-screen"
    />
  );
}
