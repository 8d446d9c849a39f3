import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../styles/useTheme';

const BAR_HEIGHT = 14;

interface ProgressBarProps {
  fraction: number;
  /** The text equivalent, read by screen readers. */
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.min(1, Math.max(0, fraction || 0)) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.bar}
    >
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect width="100%" height={BAR_HEIGHT} fill={colors.accentMuted} />
        <Rect width={`${percent}%`} height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.accent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: BAR_HEIGHT / 2, overflow: 'hidden' } });
