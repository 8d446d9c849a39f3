import type { DrawPrize } from '@goodspoke/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatDate, formatTime } from '../../utils/formatDate';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';

/** A prize with its winner and redraws, once it has them. */
export function PrizeResultCard({ prize }: { prize: DrawPrize }): ReactNode {
  const navigation = useNavigation();
  const { title, winner, redraws } = prize;
  return (
    <Card variant={winner ? 'tinted' : 'plain'} testID="admin-draw-prize-card">
      <Row>
        <Icon name="gift-outline" />
        <Column isFlexible>
          <Heading>{title}</Heading>
        </Column>
      </Row>
      {winner && (
        <Column>
          <AppText variant="figure" testID="admin-draw-winner-text">
            {winner.displayName}
          </AppText>
          <AppText color="textMuted" selectable>
            {winner.email ?? 'This winner has deleted their account.'}
          </AppText>
        </Column>
      )}
      {redraws.map(({ previousWinnerName, organiserName, reason, redrawnAt }, index) => (
        <Row key={index} align="flex-start">
          <Icon name="history" size={20} color="textMuted" />
          <Column isFlexible>
            <AppText variant="captionStrong">Previously won by {previousWinnerName}</AppText>
            <AppText variant="caption" color="textMuted">
              Redrawn by {organiserName} on {formatDate(Date.parse(redrawnAt))} at{' '}
              {formatTime(Date.parse(redrawnAt))}: “{reason}”
            </AppText>
          </Column>
        </Row>
      ))}
      {winner && (
        <Button
          variant="secondary"
          icon="refresh"
          label="Redraw"
          onPress={() => navigation.navigate('AdminRedraw', { prize })}
        />
      )}
    </Card>
  );
}
