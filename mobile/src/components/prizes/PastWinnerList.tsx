import { DRAW_NAMES, type PastWinner, type PrizeOverview } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../styles/useTheme';
import { formatMonthAndYear, formatMonthName } from '../../utils/formatDate';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Column } from '../common/Layout';
import { ListRow } from '../common/ListRow';

function WinnerRow({ winner }: { winner: PastWinner }): ReactNode {
  const styles = useStyles();
  const { displayName, isCurrentUser, title, draw } = winner;
  return (
    <View style={isCurrentUser && styles.ownRow}>
      <ListRow
        icon={isCurrentUser ? 'trophy' : 'trophy-outline'}
        label={isCurrentUser ? `${displayName} (you)` : displayName}
        description={`${title} · ${DRAW_NAMES[draw]}`}
        testID="prizes-winner-row"
      />
    </View>
  );
}

export function PastWinnerList({
  pastWinners,
  pendingDrawMonth,
}: Pick<PrizeOverview, 'pastWinners' | 'pendingDrawMonth'>): ReactNode {
  const months = [...new Set(pastWinners.map((winner) => winner.month))];
  return (
    <>
      <Heading>Past winners</Heading>
      {pendingDrawMonth !== null && (
        <Banner
          tone="info"
          message={`${formatMonthName(pendingDrawMonth)} still has prizes to be drawn. We’ll e-mail you if you win.`}
        />
      )}
      {months.length === 0 && (
        <AppText color="textMuted">Winners will appear here after the first draw.</AppText>
      )}
      {months.map((month) => (
        <Column key={month} gap="sm">
          <Heading aria-level={3} variant="captionStrong" color="textMuted">
            {formatMonthAndYear(month)}
          </Heading>
          <Card variant="list">
            {pastWinners
              .filter((winner) => winner.month === month)
              .map((winner) => (
                <WinnerRow key={winner.prizeId} winner={winner} />
              ))}
          </Card>
        </Column>
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ownRow: { backgroundColor: colors.surfaceTint },
}));
