import type { ReactNode } from 'react';
import { AppText } from '../../components/common/AppText';
import { Screen } from '../../components/common/Screen';
import { SubmitButton } from '../../components/common/SubmitButton';
import { UnsavedChangesGuard } from '../../components/common/UnsavedChangesGuard';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useProfileForm } from '../../hooks/useProfileForm';
import type { ScreenProps } from '../routes';

export function ProfileEditorScreen({ navigation }: ScreenProps<'ProfileEditor'>): ReactNode {
  const { authSubject } = useCurrentUser();
  const form = useProfileForm(() => {
    if (navigation.isFocused()) navigation.goBack();
  });
  return (
    <Screen
      title="Edit profile"
      dismissButton="close"
      footer={<SubmitButton form={form} label="Save" />}
      testID="profile-editor-screen"
    >
      <ProfileFields form={form} />
      <AppText variant="caption" color="textMuted">
        You’ll still sign in with {authSubject}.
      </AppText>
      <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
