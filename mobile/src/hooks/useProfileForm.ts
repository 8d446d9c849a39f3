import { profileSchema } from '@goodspoke/core';
import type { z } from 'zod';
import { useUpdateProfileMutation } from '../store/endpoints/profileApi';
import { useCurrentUser } from './useCurrentUser';
import { type SchemaForm, useSchemaForm } from './useSchemaForm';

export type ProfileForm = SchemaForm<z.input<typeof profileSchema>, z.output<typeof profileSchema>>;

export function useProfileForm(onSaved?: () => void): ProfileForm {
  const { displayName, weightKg, email } = useCurrentUser();
  const [updateProfile] = useUpdateProfileMutation();
  return useSchemaForm({
    schema: profileSchema,
    defaultValues: { displayName: displayName ?? '', weightKg: String(weightKg ?? ''), email },
    onSubmit: async (profile) => {
      await updateProfile(profile).unwrap();
      onSaved?.();
    },
  });
}
