import type { ReactNode } from 'react';
import type { ProfileForm } from '../../hooks/useProfileForm';
import { EMAIL_INPUT_PROPS } from '../common/emailInputProps';
import { FormField } from '../common/FormField';

export function ProfileFields({ form }: { form: ProfileForm }): ReactNode {
  const { control, setFocus, submitForm } = form;
  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label="Display name"
        hint="Other riders see this on leaderboards."
        autoComplete="nickname"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('weightKg')}
      />
      <FormField
        control={control}
        name="weightKg"
        label="Weight in kg (optional)"
        hint="Only used to estimate your calories. Nobody else sees it."
        inputMode="decimal"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormField
        control={control}
        name="email"
        label="Contact e-mail"
        hint="We’ll write here if you win a prize."
        {...EMAIL_INPUT_PROPS}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </>
  );
}
