import { redrawRequestSchema } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { EditorFrame } from '../../components/admin/EditorFrame';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { FormField } from '../../components/common/FormField';
import { Heading } from '../../components/common/Heading';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRedrawPrizeMutation } from '../../store/endpoints/adminPrizesApi';
import type { ScreenProps } from '../routes';

export function AdminRedrawScreen({ navigation, route }: ScreenProps<'AdminRedraw'>): ReactNode {
  const { prize } = route.params;
  const [redrawPrize] = useRedrawPrizeMutation();
  const form = useSchemaForm({
    schema: redrawRequestSchema,
    defaultValues: { reason: '', expectedRedrawCount: prize.redraws.length },
    onSubmit: async (input) => {
      await redrawPrize({ prizeId: prize.id, ...input }).unwrap();
      navigation.goBack();
    },
  });
  return (
    <EditorFrame
      title="Redraw prize"
      month={prize.month}
      form={form}
      submitLabel="Pick a new winner"
      testID="admin-redraw-screen"
    >
      <Card>
        <Heading>{prize.title}</Heading>
        <AppText color="textMuted">
          {prize.winnerUserId !== null && `${prize.winner?.displayName} will lose this prize. `}A
          new winner will be picked at random from the same riders and told by e-mail. This can’t be
          undone.
        </AppText>
      </Card>
      <FormField
        control={form.control}
        name="reason"
        label="Reason"
        hint="This is kept for good, so leave out names and personal details. The previous winner sees it if they ask for their data."
        placeholder="The winner didn’t reply"
        multiline
      />
    </EditorFrame>
  );
}
