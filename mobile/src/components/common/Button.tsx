import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { type ColorName, RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles, useTheme } from '../../styles/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'accent',
  danger: 'background',
  text: 'accent',
  dangerText: 'danger',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button without changing its appearance. */
  ignoresPresses?: boolean;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  ignoresPresses = false,
  testID,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
  const isFilled = variant === 'primary' || variant === 'danger';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading || ignoresPresses}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && isFilled && styles.disabled]}
      testID={testID}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant="button" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const BUTTON_HEIGHT = 52;

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  primary: { minHeight: BUTTON_HEIGHT, backgroundColor: colors.primary },
  secondary: { minHeight: BUTTON_HEIGHT, borderWidth: 1.5, borderColor: colors.accent },
  danger: { minHeight: BUTTON_HEIGHT, backgroundColor: colors.danger },
  text: {},
  dangerText: {},
  disabled: { backgroundColor: colors.border },
}));
