import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { DashboardScreen } from '../screens/DashboardScreen';
import { GuideScreen } from '../screens/guide/GuideScreen';
import { LeaderboardsScreen } from '../screens/LeaderboardsScreen';
import { MoreScreen } from '../screens/MoreScreen';
import type { TabParamList } from '../screens/routes';
import { StatsScreen } from '../screens/StatsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} />
      <Tabs.Screen name="Leaderboards" component={LeaderboardsScreen} />
      <Tabs.Screen name="Guide" component={GuideScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
