import type { ReactNode } from 'react';
import type { ServerData } from '../../hooks/useServerData';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { LoadingState } from '../common/LoadingState';
import { describeQueryFailure } from '../common/QueryView';
import { PendingDistance } from '../stats/PendingDistance';

/** A compact QueryPlaceholder, which leaves room for Start ride. */
export function ChallengePlaceholder({ query }: { query: ServerData<unknown> }): ReactNode {
  const failure = query.error && describeQueryFailure(query.error);
  return (
    <Card variant="tinted" testID="dashboard-placeholder-card">
      {failure ? (
        <>
          <Row align="flex-start">
            <Icon name={failure.icon} />
            <Column isFlexible gap="xs">
              <Heading>{failure.title}</Heading>
              <AppText variant="caption" color="textMuted">
                We can’t show this month’s challenge yet. You can still record a ride, and we’ll
                upload it later.
              </AppText>
              <PendingDistance testID="dashboard-pending-distance-text" />
            </Column>
          </Row>
          <Button
            variant="secondary"
            label="Try again"
            isLoading={query.isFetching}
            onPress={() => void query.refreshData()}
          />
        </>
      ) : (
        <LoadingState />
      )}
    </Card>
  );
}
