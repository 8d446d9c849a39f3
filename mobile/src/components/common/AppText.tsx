import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorName, type TextVariant, TYPOGRAPHY } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';

/** Text that is already large scales less, so that figures still fit at 200% text size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.3,
  title: 1.4,
  figure: 1.5,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
