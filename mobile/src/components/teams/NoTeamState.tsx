import { MAX_TEAM_MEMBER_COUNT } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { EmptyState } from '../common/EmptyState';

export function NoTeamState(): ReactNode {
  return (
    <EmptyState
      icon="account-group-outline"
      title="You’re not in a team"
      message={`Team up with friends, family or colleagues, up to ${MAX_TEAM_MEMBER_COUNT} of you. Every ride you make after joining counts for the team too.`}
    />
  );
}
