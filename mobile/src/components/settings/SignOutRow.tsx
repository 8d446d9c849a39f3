import { type ReactNode, useState } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useListPendingJourneysQuery } from '../../store/endpoints/journeysApi';
import { signOut } from '../../store/sessionThunks';
import { formatCount } from '../../utils/formatNumber';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ListRow } from '../common/ListRow';

/** Returns null if signing out leaves no journey on the phone that the server lacks. */
function buildWarning(pendingJourneyCount: number, isRecording: boolean): string | null {
  if (pendingJourneyCount === 0 && !isRecording) return null;
  return [
    pendingJourneyCount > 0 &&
      `${formatCount(pendingJourneyCount, 'ride is', 'rides are')} still waiting to upload.`,
    isRecording && 'Your ride in progress will be stopped and saved.',
    'Rides that haven’t uploaded stay on this phone, and won’t count until you sign in here again.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function SignOutRow(): ReactNode {
  const dispatch = useAppDispatch();
  const { authSubject } = useCurrentUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: pendingJourneys } = useListPendingJourneysQuery();
  const isRecording = useAppSelector((state) => state.tracking.ride.phase === 'recording');
  const warning = buildWarning(pendingJourneys?.length ?? 0, isRecording);
  return (
    <>
      <ListRow
        icon="logout"
        label="Sign out"
        description={`Signed in as ${authSubject}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive={warning !== null}
          title="Sign out?"
          message={warning ?? 'This phone won’t record rides until you sign in again.'}
          confirmLabel={warning ? 'Sign out anyway' : 'Sign out'}
          cancelLabel="Stay signed in"
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
