import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AdminParamList } from './admin/routes';
import type { GuideParamList } from './guide/routes';
import type { ModerationParamList } from './moderation/routes';
import type { PrizeParamList } from './prizes/routes';
import type { SettingsParamList } from './settings/routes';
import type { TeamParamList } from './teams/routes';

export type TabParamList = {
  Dashboard: undefined;
  Stats: undefined;
  Leaderboards: undefined;
  Guide: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignInEmail: undefined;
  SignInCode: { email: string };
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LiveRide: undefined;
  RideSummary: undefined;
  History: undefined;
  JourneyDetail: { journeyId: string };
} & TeamParamList &
  SettingsParamList &
  PrizeParamList &
  AdminParamList &
  ModerationParamList &
  GuideParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
