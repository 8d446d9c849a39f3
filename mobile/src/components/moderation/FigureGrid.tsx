import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';

interface FigureGridProps {
  figures: { label: string; value: string }[];
}

/** Labelled figures in two columns, or in one when large text leaves no room. */
export function FigureGrid({ figures }: FigureGridProps): ReactNode {
  return (
    <Row align="flex-start" canWrap>
      {figures.map(({ label, value }) => (
        <Column key={label} accessible style={styles.figure}>
          <AppText variant="heading">{value}</AppText>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { minWidth: '47%' } });
