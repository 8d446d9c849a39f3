import {
  CODE_DIGIT_COUNT,
  CODE_LIFETIME_MINUTES,
  codeVerificationSchema,
  type User,
} from '@goodspoke/core';
import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton';
import { AppText } from '../../components/common/AppText';
import { FormField } from '../../components/common/FormField';
import { Screen } from '../../components/common/Screen';
import { SubmitButton } from '../../components/common/SubmitButton';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { startSession } from '../../store/sessionThunks';
import { TYPOGRAPHY } from '../../styles/theme';
import type { ScreenProps } from '../routes';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const { apiClient } = useServices();
  const dispatch = useAppDispatch();
  // A code is single-use, so a retry after a failed trail download must skip verification.
  const verifiedUserRef = useRef<User | null>(null);
  const form = useSchemaForm({
    schema: codeVerificationSchema,
    defaultValues: { email, code: '' },
    fieldsByErrorCode: { code_incorrect: 'code', code_expired: 'code' },
    onSubmit: async (verification) => {
      verifiedUserRef.current ??= await apiClient.verifyCode(verification);
      await dispatch(startSession(verifiedUserRef.current));
    },
  });
  return (
    <Screen
      title="Enter your code"
      dismissButton="back"
      testID="sign-in-code-screen"
      footer={<SubmitButton form={form} label="Sign in" />}
    >
      <AppText color="textMuted">
        We’ve sent a code to <AppText variant="bodyStrong">{email}</AppText>. It works for{' '}
        {CODE_LIFETIME_MINUTES} minutes.
      </AppText>
      <FormField
        control={form.control}
        name="code"
        label={`${CODE_DIGIT_COUNT}-digit code`}
        hint="Can’t see it? Look in your junk mail."
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
        style={styles.code}
      />
      <ResendCodeButton email={email} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { ...TYPOGRAPHY.figure, letterSpacing: 6, textAlign: 'center' },
});
