import { DISTANCE_DRAW_MIN_KM, DRAW_NAMES, type DrawKind, type EntryStatus } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { formatRemainingDistance } from '../../utils/formatNumber';
import { Badge } from '../common/Badge';
import type { IconName } from '../common/Icon';
import { Row } from '../common/Layout';

interface EntryBadgeProps {
  draw: DrawKind;
  entryStatus: EntryStatus;
}

interface DrawProgress {
  name: string;
  icon: IconName;
  isEntered: boolean;
  remainingKm: number;
}

function getDrawProgress({ draw, entryStatus }: EntryBadgeProps): DrawProgress {
  return draw === 'top20'
    ? {
        name: 'Top 20',
        icon: 'trophy-outline',
        isEntered: entryStatus.isInTop20,
        remainingKm: entryStatus.kmToTop20,
      }
    : {
        name: '10 km entry',
        icon: 'ticket-outline',
        isEntered: entryStatus.hasMin10kmEntry,
        remainingKm: DISTANCE_DRAW_MIN_KM - entryStatus.monthKm,
      };
}

/** Shows that the user is in `draw`, or the distance that they still need. */
export function EntryBadge(props: EntryBadgeProps): ReactNode {
  const unit = useDistanceUnit();
  const { name, icon, isEntered, remainingKm } = getDrawProgress(props);
  return (
    <Badge
      label={isEntered ? name : `${name} · ${formatRemainingDistance(remainingKm, unit)} to go`}
      accessibilityLabel={isEntered ? `You’re in the ${DRAW_NAMES[props.draw]}` : undefined}
      icon={isEntered ? 'check-circle' : icon}
      color={isEntered ? 'accent' : 'textMuted'}
      testID={`entry-${props.draw}-badge`}
    />
  );
}

export function EntryBadges({ entryStatus }: { entryStatus: EntryStatus }): ReactNode {
  return (
    <Row canWrap>
      <EntryBadge draw="min10km" entryStatus={entryStatus} />
      <EntryBadge draw="top20" entryStatus={entryStatus} />
    </Row>
  );
}
