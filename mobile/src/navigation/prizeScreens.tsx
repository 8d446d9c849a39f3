import { PrizesScreen } from '../screens/prizes/PrizesScreen';
import { RootStack } from './RootStack';

export const PRIZE_SCREENS = <RootStack.Screen name="Prizes" component={PrizesScreen} />;
