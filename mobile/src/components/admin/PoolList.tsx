import type { DrawDetail, PoolEntry } from '@goodspoke/core';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { SPACING } from '../../styles/theme';
import { describeEntryRule } from '../../utils/drawText';
import { formatCount, formatNumber } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Heading } from '../common/Heading';
import { Column } from '../common/Layout';
import { SCREEN_CONTENT_STYLE } from '../common/Screen';
import { SegmentedControl } from '../common/SegmentedControl';
import { PoolRow } from './PoolRow';

interface PoolListProps {
  detail: DrawDetail;
  onRefresh: () => Promise<void>;
  /** Scrolls with the list, above the entrants. */
  children: ReactNode;
}

function renderEntry({ item }: { item: PoolEntry }): ReactElement {
  return <PoolRow entry={item} />;
}

function describePoolSize({ pool, isClosed }: DrawDetail): string {
  if (pool.length === 0) return isClosed ? 'Nobody qualified' : 'Nobody has qualified yet';
  return `${formatCount(pool.length, 'rider')} in the draw${isClosed ? '' : ' so far'}`;
}

export function PoolList({ detail, onRefresh, children }: PoolListProps): ReactNode {
  const { pool } = detail;
  const unit = useDistanceUnit();
  const refresh = useAsyncAction(onRefresh);
  const [filter, setFilter] = useState<'all' | 'flagged'>('all');
  const flaggedEntries = useMemo(() => pool.filter((entry) => entry.hasUnusualSpeed), [pool]);
  const isFiltered = filter === 'flagged' && flaggedEntries.length > 0;
  return (
    <FlatList
      tabIndex={0}
      data={isFiltered ? flaggedEntries : pool}
      keyExtractor={(entry, index) => entry.userId ?? String(index)}
      renderItem={renderEntry}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      refreshing={refresh.isRunning}
      onRefresh={refresh.runAction}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {children}
          <Column>
            <Heading>{describePoolSize(detail)}</Heading>
            <AppText variant="caption" color="textMuted">
              {describeEntryRule(detail.draw, unit)}
            </AppText>
          </Column>
          {flaggedEntries.length > 0 && (
            <SegmentedControl
              label="Riders to show"
              options={[
                { value: 'all', label: 'Everyone' },
                {
                  value: 'flagged',
                  label: `Unusual speed (${formatNumber(flaggedEntries.length)})`,
                },
              ]}
              value={filter}
              onChange={setFilter}
            />
          )}
          {isFiltered && (
            <AppText variant="caption" color="textMuted">
              Each has a ride slow enough to be a walk or fast enough to be a drive. Open a rider to
              check their rides.
            </AppText>
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACING.sm } });
