import { type ReactNode, useState } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { deleteAccount } from '../../store/accountThunks';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ListRow } from '../common/ListRow';

const CONSEQUENCES = [
  'Your profile and all your rides will be erased, including any on this phone. You’ll leave your team, the leaderboards and the prize draws.',
  'Your distance stays in the community total, without your name. You can’t undo this.',
].join('\n\n');

export function DeleteAccountRow(): ReactNode {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        isDestructive
        icon="delete-outline"
        label="Delete account"
        description="Erase your profile and rides for good"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title="Delete your account?"
          message={CONSEQUENCES}
          confirmLabel="Delete my account"
          cancelLabel="Keep my account"
          onConfirm={() => dispatch(deleteAccount())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
