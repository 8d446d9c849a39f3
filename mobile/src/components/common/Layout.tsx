import type { ReactNode } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../styles/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Replaces `gap` vertically, such as between the lines of a wrapping Row. */
  rowGap?: keyof typeof SPACING;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  rowGap = gap,
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: ColumnProps): ReactNode {
  return (
    <View
      style={[
        {
          columnGap: gap && SPACING[gap],
          rowGap: rowGap && SPACING[rowGap],
          alignItems: align,
          justifyContent: justify,
        },
        isFlexible && styles.flexible,
        style,
      ]}
      {...viewProps}
    />
  );
}

interface RowProps extends ColumnProps {
  /** Moves children to a new line when large text or a narrow screen leaves no room. */
  canWrap?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  canWrap,
  style,
  ...columnProps
}: RowProps): ReactNode {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, canWrap && styles.wrap, style]}
      {...columnProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
