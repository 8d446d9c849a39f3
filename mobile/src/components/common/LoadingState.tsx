import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';

export function LoadingState(): ReactNode {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={useTheme().colors.accent}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: SPACING.xl } });
