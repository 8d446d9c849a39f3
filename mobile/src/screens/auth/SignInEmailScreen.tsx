import { CODE_DIGIT_COUNT, codeRequestSchema } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { AppText } from '../../components/common/AppText';
import { EMAIL_INPUT_PROPS } from '../../components/common/emailInputProps';
import { FormField } from '../../components/common/FormField';
import { Screen } from '../../components/common/Screen';
import { SubmitButton } from '../../components/common/SubmitButton';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../routes';

export function SignInEmailScreen({ navigation }: ScreenProps<'SignInEmail'>): ReactNode {
  const { apiClient } = useServices();
  const form = useSchemaForm({
    schema: codeRequestSchema,
    defaultValues: { email: useAppSelector((state) => state.session.user?.authSubject ?? '') },
    fieldsByErrorCode: { recipient_refused: 'email' },
    onSubmit: async ({ email }) => {
      await apiClient.requestCode(email);
      navigation.navigate('SignInCode', { email });
    },
  });
  return (
    <Screen
      title="Sign in"
      dismissButton="back"
      testID="sign-in-email-screen"
      footer={<SubmitButton form={form} label="Send code" />}
    >
      <AppText color="textMuted">
        We’ll e-mail you a {CODE_DIGIT_COUNT}-digit code, so there’s no password to remember. New
        here? This creates your account.
      </AppText>
      <FormField
        control={form.control}
        name="email"
        label="E-mail address"
        {...EMAIL_INPUT_PROPS}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
    </Screen>
  );
}
