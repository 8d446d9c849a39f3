import { DRAW_NAMES, type DrawKind, type EntryStatus, type Prize } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { describeEntryRule } from '../../utils/drawText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { EntryBadge } from '../dashboard/EntryBadges';

interface DrawCardProps {
  draw: DrawKind;
  entryStatus: EntryStatus;
  prizes: Prize[];
}

export function DrawCard({ draw, entryStatus, prizes }: DrawCardProps): ReactNode {
  const unit = useDistanceUnit();
  return (
    <Card testID={`prizes-${draw}-card`}>
      <Column>
        <Heading aria-level={3} variant="heading">
          {DRAW_NAMES[draw]}
        </Heading>
        <AppText variant="caption" color="textMuted">
          {describeEntryRule(draw, unit)}
        </AppText>
      </Column>
      <Row>
        <EntryBadge draw={draw} entryStatus={entryStatus} />
      </Row>
      {prizes.map(({ id, title, description }) => (
        <Row key={id} align="flex-start">
          <Icon name="gift-outline" />
          <Column isFlexible>
            <AppText variant="bodyStrong">{title}</AppText>
            {description !== '' && (
              <AppText variant="caption" color="textMuted">
                {description}
              </AppText>
            )}
          </Column>
        </Row>
      ))}
      {prizes.length === 0 && (
        <AppText color="textMuted">
          Prizes haven’t been announced yet. Your rides already count.
        </AppText>
      )}
    </Card>
  );
}
