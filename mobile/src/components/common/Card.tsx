import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** `list` has no padding, for ListRow children. */
  variant?: 'plain' | 'tinted' | 'list';
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  variant = 'plain',
  onPress,
  style,
  testID,
}: CardProps): ReactNode {
  const styles = useStyles();
  const viewProps = { children, testID, style: [styles.card, styles[variant], style] };
  return onPress ? <Touchable onPress={onPress} {...viewProps} /> : <View {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.md,
    gap: SPACING.sm + SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  plain: {},
  tinted: { borderColor: colors.surfaceTint, backgroundColor: colors.surfaceTint },
  list: { padding: 0, gap: 0, overflow: 'hidden' },
}));
