import { convertKmToUnit, type Month } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { SPACING, TYPOGRAPHY } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { formatMonthAndYear, formatShortMonthName } from '../../utils/formatDate';
import { formatDistance, formatDistanceValue } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';

const BAR_WIDTH = 32;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 120;
const LABEL_PROPS = { variant: 'caption', maxFontSizeMultiplier: 1.15, numberOfLines: 1 } as const;

interface MonthBarProps {
  month: Month;
  km: number;
  /** The distance that is drawn at full height. */
  maxKm: number;
  isCurrentMonth: boolean;
}

export function MonthBar({ month, km, maxKm, isCurrentMonth }: MonthBarProps): ReactNode {
  const unit = useDistanceUnit();
  const { colors, isDark } = useTheme();
  const height = Math.max(MIN_BAR_HEIGHT, km && (km / maxKm) * MAX_BAR_HEIGHT);
  const color = isCurrentMonth ? colors.accent : colors.primary;
  // `primary` equals `accent` in the dark theme, so opacity distinguishes past months there.
  const opacity = isDark && !isCurrentMonth && km > 0 ? 0.5 : 1;
  const decimalCount = km > 0 && convertKmToUnit(km, unit) < 10 ? 1 : 0;
  return (
    <Column
      accessible
      role="img"
      aria-label={`${formatMonthAndYear(month)}: ${formatDistance(km, unit)}`}
      isFlexible
      align="center"
      justify="flex-end"
      gap="xs"
      style={styles.column}
    >
      <AppText {...LABEL_PROPS}>{formatDistanceValue(km, unit, decimalCount)}</AppText>
      <Svg width={BAR_WIDTH} height={height}>
        <Rect
          width={BAR_WIDTH}
          height={height}
          rx={Math.min(SPACING.sm, height / 2)}
          opacity={opacity}
          fill={km > 0 ? color : colors.border}
        />
      </Svg>
      <AppText
        {...LABEL_PROPS}
        variant={isCurrentMonth ? 'captionStrong' : 'caption'}
        color={isCurrentMonth ? 'text' : 'textMuted'}
      >
        {formatShortMonthName(month)}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { minHeight: MAX_BAR_HEIGHT + 2 * (TYPOGRAPHY.caption.lineHeight + SPACING.xs) },
});
