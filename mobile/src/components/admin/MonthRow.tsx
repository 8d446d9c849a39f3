import type { AdminMonth, DistanceUnit, Month } from '@goodspoke/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { formatMonthAndYear } from '../../utils/formatDate';
import { formatDistance, formatProgressValue } from '../../utils/formatNumber';
import { ListRow } from '../common/ListRow';

interface MonthRowProps {
  adminMonth: AdminMonth;
  currentMonth: Month;
}

function describeProgress({ adminMonth, currentMonth }: MonthRowProps, unit: DistanceUnit): string {
  const { month, communityKm, targetKm, targetReachedAt } = adminMonth;
  if (targetKm === null) return 'No target set';
  if (targetReachedAt !== null) return 'Target reached';
  const target = formatDistance(targetKm, unit, 0);
  return month > currentMonth
    ? `${target} target`
    : `${formatProgressValue(communityKm, targetKm, unit, 0)} of ${target}`;
}

export function MonthRow(props: MonthRowProps): ReactNode {
  const navigation = useNavigation();
  const unit = useDistanceUnit();
  const { month, charityName, targetReachedAt } = props.adminMonth;
  return (
    <ListRow
      icon={targetReachedAt ? 'calendar-check-outline' : 'calendar-blank-outline'}
      label={formatMonthAndYear(month)}
      description={[describeProgress(props, unit), charityName].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('AdminMonth', { month })}
    />
  );
}
