import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import type { TabParamList } from '../screens/routes';
import { SPACING } from '../styles/theme';
import { createThemedStyles } from '../styles/useTheme';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Dashboard: 'view-dashboard-outline',
  Stats: 'chart-bar',
  Leaderboards: 'podium',
  Guide: 'book-open-page-variant-outline',
  More: 'dots-horizontal',
};

/** Sizes each tab to its label; the default bar's equal widths truncate labels at 320 points. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={TAB_ICONS[name as keyof TabParamList]} color={color} />
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, alignItems: 'center', paddingVertical: SPACING.sm },
  label: { fontSize: 12, minWidth: 48, textAlign: 'center' },
}));
