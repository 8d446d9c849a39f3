import { addMonths, type Month, toUkMoment } from '@goodspoke/core';
import { type ReactNode, useState } from 'react';
import { formatMonthAndYear, formatShortMonthName } from '../../utils/formatDate';
import { PickerSheet } from './PickerSheet';

interface MonthPickerProps {
  minMonth: Month;
  onSelect: (month: Month) => void;
  onClose: () => void;
}

export function MonthPicker({ minMonth, ...callbacks }: MonthPickerProps): ReactNode {
  const minYear = toUkMoment(minMonth).year();
  const [year, setYear] = useState(minYear);
  const months = Array.from({ length: 12 }, (_value, index) => addMonths(`${year}-01`, index));
  return (
    <PickerSheet
      title={String(year)}
      pageUnit="year"
      hasPreviousPage={year > minYear}
      onChangePage={(offset) => setYear(year + offset)}
      columnCount={4}
      options={months.map((month) => ({
        value: month,
        label: formatShortMonthName(month),
        accessibilityLabel: formatMonthAndYear(month),
        isDisabled: month < minMonth,
      }))}
      {...callbacks}
    />
  );
}
