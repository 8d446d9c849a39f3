import type { ReactNode } from 'react';

export function LeaderboardsScreen(): ReactNode {
  return null;
}
