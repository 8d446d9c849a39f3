import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Dashboard: undefined;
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
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
