import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { AppText } from './AppText';
import { Heading } from './Heading';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** 1 on a screen that has no title of its own. */
  headingLevel?: 1 | 2;
  /** Says what to do next. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  headingLevel = 2,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={40} />
      </View>
      <Heading aria-level={headingLevel} variant="heading" align="center">
        {title}
      </Heading>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  iconCircle: {
    padding: SPACING.lg,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceTint,
  },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.sm },
}));
