import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

const MAX_LARGE_TITLE_LENGTH = 18;
const DISMISS_BUTTONS = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

export interface ScreenHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  /** `back` for a pushed screen, `close` for a modal. */
  dismissButton?: keyof typeof DISMISS_BUTTONS;
  headerAction?: ReactNode;
}

export function ScreenHeader({
  title,
  overline,
  dismissButton,
  headerAction,
}: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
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
          <AppText variant="caption" color="textMuted">
            {overline}
          </AppText>
        ) : null}
        <AppText
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'figure' : 'title'}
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
  header: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  dismissButton: { marginLeft: -SPACING.sm },
});
