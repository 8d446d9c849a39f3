import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { ErrorBanner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { TrackingModeControl } from './TrackingModeControl';
import { TrackingStatusRow } from './TrackingStatusRow';

export function TrackingCard(): ReactNode {
  const navigation = useNavigation();
  const { tracking } = useServices();
  const mode = useAppSelector((state) => state.tracking.status.mode);
  const isRecording = useAppSelector((state) => state.tracking.ride.phase === 'recording');
  const start = useAsyncAction(async () => {
    if (await tracking.startManualRide()) navigation.navigate('LiveRide');
  });
  return (
    <Card>
      <Heading>Tracking</Heading>
      <TrackingModeControl />
      <TrackingStatusRow />
      <ErrorBanner error={start.error} />
      {isRecording && (
        <Button
          icon="map-outline"
          label="View ride"
          onPress={() => navigation.navigate('LiveRide')}
        />
      )}
      {!isRecording && mode === 'manual' && (
        <Button
          icon="bike"
          label="Start ride"
          isLoading={start.isRunning}
          onPress={start.runAction}
        />
      )}
    </Card>
  );
}
