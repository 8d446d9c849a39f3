import { type ReactNode, useState } from 'react';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { FormField } from '../../components/common/FormField';
import { Screen } from '../../components/common/Screen';
import { SubmitButton } from '../../components/common/SubmitButton';
import { UnsavedChangesGuard } from '../../components/common/UnsavedChangesGuard';
import { BodyField } from '../../components/guide/BodyField';
import { GuideSectionControl } from '../../components/guide/GuideSectionControl';
import { PhotoField } from '../../components/guide/PhotoField';
import { useGuideEditor } from '../../hooks/useGuideEditor';
import type { ScreenProps } from '../routes';

export function GuideEditorScreen({ route }: ScreenProps<'GuideEditor'>): ReactNode {
  const { entry } = route.params;
  const { form, photoUpload, removePhoto, deleteEntry, hasUnsavedChanges } = useGuideEditor(
    route.params.section,
    entry,
  );
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [section, imageUrl = null] = form.watch(['section', 'imageUrl']);
  return (
    <Screen
      title={entry ? 'Edit entry' : 'New entry'}
      dismissButton="close"
      testID="guide-editor-screen"
      footer={<SubmitButton form={form} label="Save entry" isDisabled={photoUpload.isRunning} />}
    >
      <GuideSectionControl
        value={section}
        onChange={(value) => form.setValue('section', value, { shouldDirty: true })}
      />
      <FormField control={form.control} name="title" label="Title" />
      <PhotoField
        section={section}
        imageUrl={imageUrl}
        upload={photoUpload}
        onRemove={removePhoto}
      />
      <BodyField form={form} />
      {entry && (
        <Button
          variant="dangerText"
          icon="delete-outline"
          label="Delete entry"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      {entry && isConfirmingDeletion && (
        <ConfirmDialog
          isDestructive
          title="Delete this entry?"
          message={`“${entry.title}” will disappear from every rider’s guide. You can’t undo this.`}
          confirmLabel="Delete entry"
          onConfirm={deleteEntry}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}
