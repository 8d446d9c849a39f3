import type { ReactNode } from 'react';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Column } from '../components/common/Layout';
import { Logo } from '../components/common/Logo';
import { Screen } from '../components/common/Screen';
import { useAppDispatch } from '../hooks/useStore';
import { launchApp } from '../store/sessionThunks';

export function LaunchScreen({ hasFailed }: { hasFailed: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Screen testID="launch-screen">
      {hasFailed ? (
        <EmptyState
          headingLevel={1}
          icon="alert-circle-outline"
          title="Goodspoke couldn’t start"
          message="We couldn’t open the rides saved on this phone. Check that it has free storage, then try again."
        >
          <Button label="Try again" onPress={() => void dispatch(launchApp())} />
        </EmptyState>
      ) : (
        <Column isFlexible align="center" justify="center">
          <Logo size={104} />
        </Column>
      )}
    </Screen>
  );
}
