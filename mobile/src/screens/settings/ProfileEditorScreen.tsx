import type { ReactNode } from 'react';
import { AppText } from '../../components/common/AppText';
import { EditorFrame } from '../../components/common/EditorFrame';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useProfileForm } from '../../hooks/useProfileForm';

export function ProfileEditorScreen(): ReactNode {
  const { authSubject } = useCurrentUser();
  const form = useProfileForm(useCloseScreen());
  return (
    <EditorFrame title="Edit profile" form={form} submitLabel="Save" testID="profile-editor-screen">
      <ProfileFields form={form} />
      <AppText variant="caption" color="textMuted">
        You’ll still sign in with {authSubject}.
      </AppText>
    </EditorFrame>
  );
}
