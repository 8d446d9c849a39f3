import {
  type GuideEntry,
  type GuideEntryInput,
  guideEntryInputSchema,
  type GuideSection,
} from '@goodspoke/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { v4 as createRandomUuid } from 'uuid';
import type { z } from 'zod';
import {
  useDeleteGuideEntryMutation,
  useSaveGuideEntryMutation,
  useUploadImageMutation,
} from '../store/endpoints/guideEditorApi';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';
import { type SchemaForm, useSchemaForm } from './useSchemaForm';
import { useServices } from './useServices';

export type GuideEntryForm = SchemaForm<z.input<typeof guideEntryInputSchema>, GuideEntryInput>;

interface GuideEditor {
  form: GuideEntryForm;
  /** Opens the file picker and uploads the chosen photo. */
  photoUpload: AsyncAction;
  removePhoto: () => void;
  deleteEntry: () => Promise<void>;
  hasUnsavedChanges: boolean;
}

/** Edits `entry`, or a new entry of `section`. A save or deletion returns to the changed section's list. */
export function useGuideEditor(section: GuideSection, entry: GuideEntry | undefined): GuideEditor {
  const navigation = useNavigation();
  const { filePicker } = useServices().platform;
  const [saveEntry] = useSaveGuideEntryMutation();
  const [deleteEntry] = useDeleteGuideEntryMutation();
  const [uploadImage] = useUploadImageMutation();
  const [entryId] = useState(() => entry?.id ?? createRandomUuid());

  // Closing in an effect lets the unsaved-changes guard deactivate first.
  const [changedSection, setChangedSection] = useState<GuideSection | null>(null);
  useEffect(() => {
    if (changedSection) {
      navigation.navigate('AdminGuide', { section: changedSection }, { pop: true });
    }
  }, [changedSection, navigation]);

  const form: GuideEntryForm = useSchemaForm({
    schema: guideEntryInputSchema,
    defaultValues: {
      section,
      title: entry?.title ?? '',
      body: entry?.body ?? '',
      imageUrl: entry?.imageUrl ?? null,
    },
    onSubmit: async (input) => {
      await saveEntry({ ...input, id: entryId, isNew: !entry }).unwrap();
      setChangedSection(input.section);
    },
  });

  function setImageUrl(imageUrl: string | null): void {
    form.setValue('imageUrl', imageUrl, { shouldDirty: true });
  }

  const photoUpload = useAsyncAction(async () => {
    const file = await filePicker.pickImage();
    if (file) setImageUrl((await uploadImage(file).unwrap()).imageUrl);
  });

  return {
    form,
    photoUpload,
    removePhoto: () => setImageUrl(null),
    deleteEntry: async () => {
      await deleteEntry(entryId).unwrap();
      setChangedSection(section);
    },
    hasUnsavedChanges: (form.formState.isDirty || photoUpload.isRunning) && !changedSection,
  };
}
