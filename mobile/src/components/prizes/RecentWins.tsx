import { DAY_MS, DRAW_NAMES, type PastWinner } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import { formatMonthName } from '../../utils/formatDate';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';

const RECENT_WIN_DURATION_MS = 45 * DAY_MS;

/** Renders nothing unless the user has won recently. */
export function RecentWins({ pastWinners }: { pastWinners: PastWinner[] }): ReactNode {
  const nowMs = useNow();
  const wins = pastWinners.filter(
    ({ isCurrentUser, awardedAt }) =>
      isCurrentUser && nowMs - Date.parse(awardedAt) < RECENT_WIN_DURATION_MS,
  );
  if (wins.length === 0) return null;
  return (
    <Card variant="tinted" testID="prizes-own-win-card">
      <Row>
        <Icon name="party-popper" size={32} color="warning" />
        <Heading variant="figure">You won!</Heading>
      </Row>
      {wins.map(({ prizeId, title, month, draw }) => (
        <Column key={prizeId}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatMonthName(month)} · {DRAW_NAMES[draw]}
          </AppText>
        </Column>
      ))}
      <AppText>Check your e-mail to find out how to claim.</AppText>
    </Card>
  );
}
