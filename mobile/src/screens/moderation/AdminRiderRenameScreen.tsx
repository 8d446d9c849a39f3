import { userRenameSchema } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { RenameForm } from '../../components/moderation/RenameForm';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppDispatch } from '../../hooks/useStore';
import { useRenameModeratedUserMutation } from '../../store/endpoints/moderationApi';
import { userReceived } from '../../store/slices/sessionSlice';
import type { ScreenProps } from '../routes';

export function AdminRiderRenameScreen({ route }: ScreenProps<'AdminRiderRename'>): ReactNode {
  const closeScreen = useCloseScreen();
  const { userId, displayName: currentName } = route.params;
  const dispatch = useAppDispatch();
  const currentUser = useCurrentUser();
  const [renameUser] = useRenameModeratedUserMutation();
  const form = useSchemaForm({
    schema: userRenameSchema,
    defaultValues: { displayName: currentName },
    onSubmit: async ({ displayName }) => {
      await renameUser({ userId, displayName }).unwrap();
      if (userId === currentUser.id) dispatch(userReceived({ ...currentUser, displayName }));
      closeScreen();
    },
  });
  return (
    <RenameForm
      form={form}
      title="Rename rider"
      description={`The new name replaces “${currentName}” on leaderboards, in their team and among past winners.`}
      fieldName="displayName"
      fieldLabel="Display name"
      testID="admin-rider-rename-screen"
    />
  );
}
