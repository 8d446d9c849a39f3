import { type ReactNode, useState } from 'react';
import { useCreateTeamMutation } from '../../store/endpoints/teamsApi';
import { Button } from '../common/Button';
import { JoinTeamDialog } from './JoinTeamDialog';
import { TeamNameDialog } from './TeamNameDialog';

export function NoTeamActions(): ReactNode {
  const [openDialog, setOpenDialog] = useState<'create' | 'join' | null>(null);
  const [createTeam] = useCreateTeamMutation();
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <>
      <Button icon="plus" label="Create a team" onPress={() => setOpenDialog('create')} />
      <Button variant="secondary" label="Join with a code" onPress={() => setOpenDialog('join')} />
      {openDialog === 'create' && (
        <TeamNameDialog
          title="Create a team"
          submitLabel="Create team"
          onSubmit={(request) => createTeam(request).unwrap()}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'join' && <JoinTeamDialog onClose={closeDialog} />}
    </>
  );
}
