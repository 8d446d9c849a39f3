import type { ModeratedUser } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { formatDate } from '../../utils/formatDate';
import { formatDistance } from '../../utils/formatNumber';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { FigureGrid } from './FigureGrid';

export function RiderProfile({ user }: { user: ModeratedUser }): ReactNode {
  const unit = useDistanceUnit();
  return (
    <>
      <Card variant="tinted" testID="admin-rider-totals-card">
        <FigureGrid
          figures={[
            { label: 'This month', value: formatDistance(user.monthKm, unit) },
            { label: 'All time', value: formatDistance(user.allTimeKm, unit) },
          ]}
        />
      </Card>
      <Card variant="list">
        <ListRow icon="email-outline" label={user.email} description="Contact e-mail" />
        {user.authSubject !== user.email && (
          <ListRow icon="login" label={user.authSubject} description="Sign-in e-mail" />
        )}
        {user.teamName !== null && (
          <ListRow icon="account-group-outline" label={user.teamName} description="Team" />
        )}
        <ListRow
          icon="calendar-outline"
          label={formatDate(Date.parse(user.createdAt))}
          description="Joined Goodspoke"
        />
      </Card>
    </>
  );
}
