import { DRAW_KINDS, DRAW_NAMES, prizeInputSchema } from '@goodspoke/core';
import { type ReactNode, useState } from 'react';
import { Controller } from 'react-hook-form';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { EditorFrame } from '../../components/common/EditorFrame';
import { FormField } from '../../components/common/FormField';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useDeletePrizeMutation, useSavePrizeMutation } from '../../store/endpoints/adminPrizesApi';
import { formatMonthAndYear } from '../../utils/formatDate';
import type { ScreenProps } from '../routes';

const DRAW_OPTIONS = DRAW_KINDS.map((draw) => ({ value: draw, label: DRAW_NAMES[draw] }));

export function AdminPrizeEditorScreen({ route }: ScreenProps<'AdminPrizeEditor'>): ReactNode {
  const closeScreen = useCloseScreen();
  const { month, draw, prize, isDrawn } = route.params;
  const [savePrize] = useSavePrizeMutation();
  const [deletePrize] = useDeletePrizeMutation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const form = useSchemaForm({
    schema: prizeInputSchema,
    defaultValues: {
      month,
      draw,
      title: prize?.title ?? '',
      description: prize?.description ?? '',
    },
    onSubmit: async (input) => {
      await savePrize({ prizeId: prize?.id, ...input }).unwrap();
      closeScreen();
    },
  });
  return (
    <EditorFrame
      title={prize ? 'Edit prize' : 'New prize'}
      overline={formatMonthAndYear(month)}
      form={form}
      submitLabel="Save prize"
      canDiscardChanges={isConfirmingDeletion}
      testID="admin-prize-editor-screen"
    >
      {isDrawn ? (
        <Banner
          tone="info"
          message={`The ${DRAW_NAMES[draw]} has been run, so you can only correct this prize’s wording.`}
        />
      ) : (
        <Controller
          control={form.control}
          name="draw"
          render={({ field }) => (
            <SegmentedControl
              label="Draw"
              options={DRAW_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FormField
        control={form.control}
        name="title"
        label="Prize"
        hint="Each prize has one winner. For two winners, add it twice."
        autoComplete="off"
      />
      <FormField
        control={form.control}
        name="description"
        label="Description (optional)"
        hint="Who gave it and what it includes. Every rider sees this, so leave out voucher codes."
        multiline
      />
      {prize && !isDrawn && (
        <Button
          variant="dangerText"
          icon="delete-outline"
          label="Delete prize"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      {prize && isConfirmingDeletion && (
        <ConfirmDialog
          isDestructive
          title="Delete this prize?"
          message={`“${prize.title}” will be taken out of the ${DRAW_NAMES[draw]}, and riders will no longer see it.`}
          confirmLabel="Delete prize"
          onConfirm={async () => {
            await deletePrize(prize.id).unwrap();
            closeScreen();
          }}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </EditorFrame>
  );
}
