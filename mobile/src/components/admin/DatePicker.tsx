import { addMonths, getMonth, type Month, toUkMoment } from '@goodspoke/core';
import { type ReactNode, useState } from 'react';
import { formatDate, formatMonthAndYear } from '../../utils/formatDate';
import { type PickerOption, PickerSheet } from './PickerSheet';

export const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const WEEKDAY_LABELS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
/** Every month gets six rows, so that the paging buttons do not move. */
const CELL_COUNT = 6 * WEEKDAY_LABELS.length;

/** Dates are in ISO_DATE_FORMAT. */
interface DatePickerProps {
  value: string;
  maxDate: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

function listDayOptions(month: Month, maxDate: string): (PickerOption | null)[] {
  const firstMonday = toUkMoment(month).startOf('isoWeek');
  return Array.from({ length: CELL_COUNT }, (_value, index) => {
    const day = firstMonday.clone().add(index, 'days');
    const value = day.format(ISO_DATE_FORMAT);
    if (!value.startsWith(month)) return null;
    return {
      value,
      label: String(day.date()),
      accessibilityLabel: formatDate(day.valueOf()),
      isDisabled: value > maxDate,
    };
  });
}

export function DatePicker({ value, maxDate, ...callbacks }: DatePickerProps): ReactNode {
  const [month, setMonth] = useState(getMonth(Date.parse(value)));
  return (
    <PickerSheet
      title={formatMonthAndYear(month)}
      pageUnit="month"
      hasNextPage={month < getMonth(Date.parse(maxDate))}
      onChangePage={(offset) => setMonth(addMonths(month, offset))}
      columnCount={WEEKDAY_LABELS.length}
      columnLabels={WEEKDAY_LABELS}
      options={listDayOptions(month, maxDate)}
      selectedValue={value}
      {...callbacks}
    />
  );
}
