import { addMonths, type Month, type UserStats } from '@goodspoke/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/theme';
import { formatMonthAndYear } from '../../utils/formatDate';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { MonthBar } from './MonthBar';

const MONTHS_PER_PAGE = 6;

interface MonthlyChartProps {
  stats: UserStats;
  currentMonth: Month;
}

/** Pages back from `stats.month` as far as the user's first month. */
export function MonthlyChart({ stats, currentMonth }: MonthlyChartProps): ReactNode {
  const [pageIndex, setPageIndex] = useState(0);
  const lastMonth = addMonths(stats.month, -pageIndex * MONTHS_PER_PAGE);
  const firstMonth = addMonths(lastMonth, 1 - MONTHS_PER_PAGE);
  const months = Array.from({ length: MONTHS_PER_PAGE }, (_value, index) =>
    addMonths(firstMonth, index),
  );
  const bars = months.map((month) => ({
    month,
    km: stats.totalsByMonth.find((totals) => totals.month === month)?.km ?? 0,
  }));
  const maxKm = Math.max(...bars.map(({ km }) => km));
  const hasEarlierMonths = stats.totalsByMonth.some(({ month }) => month < firstMonth);
  return (
    <Card testID="stats-chart-card">
      <Heading>Distance by month</Heading>
      <Row gap="xs" align="flex-end">
        {bars.map(({ month, km }) => (
          <MonthBar
            key={month}
            month={month}
            km={km}
            maxKm={maxKm}
            isCurrentMonth={month === currentMonth}
          />
        ))}
      </Row>
      {(hasEarlierMonths || pageIndex > 0) && (
        <Row gap="xs" style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label="Earlier months"
            isDisabled={!hasEarlierMonths}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
          <Column isFlexible>
            <AppText variant="caption" color="textMuted" align="center">
              {formatMonthAndYear(firstMonth)} to {formatMonthAndYear(lastMonth)}
            </AppText>
          </Column>
          <IconButton
            icon="chevron-right"
            label="Later months"
            isDisabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ pager: { margin: -SPACING.sm } });
