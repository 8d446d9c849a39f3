import { type ReactNode, useState } from 'react';
import { useRemoveTeamMemberMutation } from '../../store/endpoints/teamsApi';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { IconButton } from '../common/IconButton';

interface RemoveMemberButtonProps {
  userId: string;
  memberName: string;
}

export function RemoveMemberButton({ userId, memberName }: RemoveMemberButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const [removeMember] = useRemoveTeamMemberMutation();
  return (
    <>
      <IconButton
        icon="account-remove-outline"
        label={`Remove ${memberName}`}
        color="textMuted"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={`Remove ${memberName}?`}
          message="Their distance so far stays with the team. The team gets a new code, so the old one will stop working."
          confirmLabel="Remove rider"
          onConfirm={() => removeMember(userId).unwrap()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
