import { type ReactNode, useState } from 'react';
import { useRenameCurrentTeamMutation } from '../../store/endpoints/teamsApi';
import { IconButton } from '../common/IconButton';
import { TeamNameDialog } from './TeamNameDialog';

export function RenameTeamButton({ teamName }: { teamName: string }): ReactNode {
  const [isRenaming, setIsRenaming] = useState(false);
  const [renameTeam] = useRenameCurrentTeamMutation();
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label="Rename team"
        color="accent"
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && (
        <TeamNameDialog
          title="Rename team"
          submitLabel="Save name"
          initialName={teamName}
          onSubmit={(request) => renameTeam(request).unwrap()}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
