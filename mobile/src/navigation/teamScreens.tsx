import { TeamsScreen } from '../screens/teams/TeamsScreen';
import { RootStack } from './RootStack';

export const TEAM_SCREENS = <RootStack.Screen name="Teams" component={TeamsScreen} />;
