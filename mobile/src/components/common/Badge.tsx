import type { ReactNode } from 'react';
import { type ColorName, RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles, useTheme } from '../../styles/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

export interface BadgeProps {
  label: string;
  /** Replaces `label` for screen readers when the icon carries part of the meaning. */
  accessibilityLabel?: string;
  icon: IconName;
  /** `accent` is the achieved state, and `textMuted` the inactive one. */
  color: ColorName;
  testID?: string;
}

export function Badge({ label, accessibilityLabel, icon, color, testID }: BadgeProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isInactive = color === 'textMuted';
  return (
    <Row
      gap="xs"
      style={[
        styles.badge,
        color === 'accent' && styles.tinted,
        !isInactive && { borderColor: colors[color] },
      ]}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText
        variant={isInactive ? 'caption' : 'captionStrong'}
        color={color}
        aria-label={accessibilityLabel}
        style={styles.label}
        testID={testID}
      >
        {label}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexShrink: 1,
    minHeight: 32,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.sm + SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tinted: { backgroundColor: colors.surfaceTint },
  label: { flexShrink: 1 },
}));
