import type { LeaderboardScope } from '@goodspoke/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import type { Leaderboard } from '../../hooks/useLeaderboard';
import { RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { formatDistance } from '../../utils/formatNumber';
import { LEADERBOARD_DECIMAL_COUNT } from '../../utils/leaderboardRows';
import { Button } from '../common/Button';
import { OWNER_LABELS, RankRow } from './RankRow';

interface PinnedRowProps {
  scope: LeaderboardScope;
  leaderboard: Leaderboard;
}

/** The row of the user or their team, which stays below the list wherever it ranks. */
export function PinnedRow({ scope, leaderboard }: PinnedRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const unit = useDistanceUnit();
  const { displayName } = useCurrentUser();
  const { rows, currentRefId, currentUserRow } = leaderboard;
  if (currentRefId === null) {
    return (
      <Button
        variant="secondary"
        icon="account-group-outline"
        label="Join or create a team"
        onPress={() => navigation.navigate('Teams')}
      />
    );
  }
  const listedRow = rows.find(({ refId }) => refId === currentRefId);
  const row = listedRow ?? currentUserRow;
  const name = row?.name ?? (scope === 'user' ? displayName : null);
  return (
    <RankRow
      rank={row?.rank ?? null}
      name={name ?? 'Your team'}
      ownerLabel={name === null ? undefined : OWNER_LABELS[scope]}
      distanceText={
        listedRow?.distanceText ?? formatDistance(row?.km ?? 0, unit, LEADERBOARD_DECIMAL_COUNT)
      }
      maxNameLineCount={2}
      style={styles.row}
      testID="leaderboards-pinned-row"
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surfaceTint,
  },
}));
