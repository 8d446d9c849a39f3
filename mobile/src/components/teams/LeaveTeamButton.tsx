import type { Team } from '@goodspoke/core';
import { type ReactNode, useState } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useLeaveTeamMutation } from '../../store/endpoints/teamsApi';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';

function describeConsequence({ members, captainId }: Team, userId: string): string {
  const successor = members.find((member) => member.userId !== userId);
  if (!successor) {
    return 'You’re its only rider, so the team and its distance will be deleted. You keep your own rides and totals.';
  }
  const consequence = 'Your distance so far stays with the team, and you keep your own totals.';
  return captainId === userId
    ? `${consequence} ${successor.displayName ?? 'The longest-standing rider'} will become captain.`
    : `${consequence} You’ll need the team code to rejoin.`;
}

export function LeaveTeamButton({ team }: { team: Team }): ReactNode {
  const { id: userId } = useCurrentUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const [leaveTeam] = useLeaveTeamMutation();
  return (
    <>
      <Button
        variant="dangerText"
        icon="logout"
        label="Leave team"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title="Leave this team?"
          message={describeConsequence(team, userId)}
          confirmLabel="Leave team"
          cancelLabel="Stay in team"
          onConfirm={() => leaveTeam().unwrap()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
