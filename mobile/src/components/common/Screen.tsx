import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, RefreshControl, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { SPACING } from '../../styles/theme';
import { createThemedStyles, useTheme } from '../../styles/useTheme';
import { FormScrollView } from './FormScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** The content padding of a screen, for virtualised lists that scroll by themselves. */
export const SCREEN_CONTENT_STYLE = { flexGrow: 1, padding: SPACING.md, paddingTop: SPACING.sm };

interface ScreenProps extends Partial<ScreenHeaderProps> {
  children: ReactNode;
  /** The main actions, which stay visible above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Set when `children` is a virtualised list. */
  hasOwnScrolling?: boolean;
  testID?: string;
}

/** The frame of every screen: safe areas, header, scrolling and keyboard avoidance. */
export function Screen({
  children,
  footer,
  onRefresh,
  hasOwnScrolling,
  testID,
  title,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { accent } = useTheme().colors;
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refresh = useAsyncAction(async () => onRefresh?.());
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen} testID={testID}>
      <SafeAreaView edges={hasTabBar ? ['top', 'left', 'right'] : undefined} style={styles.screen}>
        {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
        {hasOwnScrolling ? (
          children
        ) : (
          <FormScrollView
            contentContainerStyle={styles.content}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={refresh.isRunning}
                  onRefresh={refresh.runAction}
                  tintColor={accent}
                />
              )
            }
          >
            {children}
          </FormScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { ...SCREEN_CONTENT_STYLE, gap: SPACING.md },
  footer: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.sm },
}));
