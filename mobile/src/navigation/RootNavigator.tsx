import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForegroundReporting } from '../hooks/useForegroundReporting';
import { useAppSelector } from '../hooks/useStore';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInEmailScreen } from '../screens/auth/SignInEmailScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { LaunchScreen } from '../screens/LaunchScreen';
import { HistoryScreen } from '../screens/rides/HistoryScreen';
import { JourneyDetailScreen } from '../screens/rides/JourneyDetailScreen';
import { LiveRideScreen } from '../screens/rides/LiveRideScreen';
import { RideSummaryScreen } from '../screens/rides/RideSummaryScreen';
import type { RootState } from '../store/rootReducer';
import { useTheme } from '../styles/useTheme';
import { ADMIN_SCREENS } from './adminScreens';
import { GUIDE_SCREENS } from './guideScreens';
import { MODERATION_SCREENS } from './moderationScreens';
import { PRIZE_SCREENS } from './prizeScreens';
import { RootStack } from './RootStack';
import { SETTINGS_SCREENS } from './settingsScreens';
import { TabNavigator } from './TabNavigator';
import { TEAM_SCREENS } from './teamScreens';

/** The state decides which screens exist, so an unanswered summary returns after a relaunch. */
const SCREENS_BY_FLOW = {
  signIn: (
    <>
      <RootStack.Screen name="Welcome" component={WelcomeScreen} />
      <RootStack.Screen name="SignInEmail" component={SignInEmailScreen} />
      <RootStack.Screen name="SignInCode" component={SignInCodeScreen} />
    </>
  ),
  profileSetup: <RootStack.Screen name="ProfileSetup" component={ProfileSetupScreen} />,
  rideSummary: <RootStack.Screen name="RideSummary" component={RideSummaryScreen} />,
  main: (
    <>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      <RootStack.Screen
        name="LiveRide"
        component={LiveRideScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <RootStack.Screen name="History" component={HistoryScreen} />
      <RootStack.Screen name="JourneyDetail" component={JourneyDetailScreen} />
      {TEAM_SCREENS}
      {SETTINGS_SCREENS}
      {PRIZE_SCREENS}
      {ADMIN_SCREENS}
      {MODERATION_SCREENS}
      {GUIDE_SCREENS}
    </>
  ),
};

function selectFlow({ session, tracking: { ride } }: RootState): keyof typeof SCREENS_BY_FLOW {
  const hasManualRide = ride.phase !== 'idle' && ride.source === 'manual';
  // An expired session waits until the ride has been saved or discarded.
  if (!session.user || (session.isExpired && !hasManualRide)) return 'signIn';
  if (session.user.displayName === null) return 'profileSetup';
  return hasManualRide && ride.phase === 'stopped' ? 'rideSummary' : 'main';
}

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const launchStatus = useAppSelector((state) => state.app.launchStatus);
  const flow = useAppSelector(selectFlow);
  useForegroundReporting();
  if (launchStatus !== 'ready') return <LaunchScreen hasFailed={launchStatus === 'failed'} />;

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        {SCREENS_BY_FLOW[flow]}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
