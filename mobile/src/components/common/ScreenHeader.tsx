import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING, type TextVariant, TYPOGRAPHY } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

/** The header does not scroll, so large text must leave room for the content. */
const MAX_FONT_SCALE = 1.4;
/** Comfortaa Bold's average character width, as a fraction of its font size. */
const CHARACTER_WIDTH_RATIO = 0.6;
const DISMISS_BUTTONS = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

export interface ScreenHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  /** `close` for an editor, `back` otherwise. */
  dismissButton?: keyof typeof DISMISS_BUTTONS;
  headerAction?: ReactNode;
}

/** Returns the largest variant in which `title` is likely to fit on one line. */
function selectTitleVariant(title: string, availableWidth: number): TextVariant {
  const maxFontSize = availableWidth / (title.length * CHARACTER_WIDTH_RATIO);
  return (
    (['title', 'figure'] as const).find((variant) => TYPOGRAPHY[variant].fontSize <= maxFontSize) ??
    'heading'
  );
}

export function ScreenHeader({
  title,
  overline,
  dismissButton,
  headerAction,
}: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  const titleWidth =
    useWindowDimensions().width - 2 * SPACING.md - (dismissButton ? MIN_TOUCH_SIZE : 0);
  return (
    <Row gap="xs" style={styles.header}>
      {dismissButton && (
        <IconButton
          {...DISMISS_BUTTONS[dismissButton]}
          onPress={() => navigation.goBack()}
          style={styles.dismissButton}
        />
      )}
      <Column isFlexible>
        {overline ? (
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {overline}
          </AppText>
        ) : null}
        <AppText
          role="heading"
          variant={selectTitleVariant(title, titleWidth)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          numberOfLines={3}
        >
          {title}
        </AppText>
      </Column>
      {headerAction}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Fits a segmented control, so that the title keeps its position from tab to tab.
  header: {
    minHeight: 74,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  dismissButton: { marginLeft: -SPACING.sm },
});
