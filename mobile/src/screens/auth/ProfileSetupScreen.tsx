import type { ReactNode } from 'react';
import { AppText } from '../../components/common/AppText';
import { ErrorBanner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { SubmitButton } from '../../components/common/SubmitButton';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProfileForm } from '../../hooks/useProfileForm';
import { useAppDispatch } from '../../hooks/useStore';
import { signOut } from '../../store/sessionThunks';

export function ProfileSetupScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const form = useProfileForm();
  const accountSwitch = useAsyncAction(() => dispatch(signOut()));
  return (
    <Screen
      title="Your profile"
      overline="Welcome to Goodspoke"
      testID="profile-setup-screen"
      footer={<SubmitButton form={form} label="Save and continue" />}
    >
      <AppText color="textMuted">
        Tell us what to call you. You can change all of this later in Settings.
      </AppText>
      <ProfileFields form={form} />
      <ErrorBanner error={accountSwitch.error} />
      <Button variant="text" label="Use a different account" onPress={accountSwitch.runAction} />
    </Screen>
  );
}
