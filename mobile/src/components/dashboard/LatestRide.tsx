import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useHistory } from '../../hooks/useHistory';
import { JourneyCard } from '../journeys/JourneyCard';

/** The newest journey, as a link to History. */
export function LatestRide({ nowMs }: { nowMs: number }): ReactNode {
  const navigation = useNavigation();
  const journey = useHistory().data?.[0];
  return (
    journey && (
      <JourneyCard
        journey={journey}
        nowMs={nowMs}
        onPress={() => navigation.navigate('History')}
        testID="dashboard-latest-ride-card"
      />
    )
  );
}
