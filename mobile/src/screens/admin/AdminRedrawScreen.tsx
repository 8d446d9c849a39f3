import { redrawRequestSchema } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { EditorFrame } from '../../components/common/EditorFrame';
import { FormField } from '../../components/common/FormField';
import { Heading } from '../../components/common/Heading';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRedrawPrizeMutation } from '../../store/endpoints/adminPrizesApi';
import { formatMonthAndYear } from '../../utils/formatDate';
import type { ScreenProps } from '../routes';

export function AdminRedrawScreen({ route }: ScreenProps<'AdminRedraw'>): ReactNode {
  const closeScreen = useCloseScreen();
  const { prize } = route.params;
  const [redrawPrize] = useRedrawPrizeMutation();
  const form = useSchemaForm({
    schema: redrawRequestSchema,
    defaultValues: { reason: '', expectedRedrawCount: prize.redraws.length },
    onSubmit: async (input) => {
      await redrawPrize({ prizeId: prize.id, ...input }).unwrap();
      closeScreen();
    },
  });
  return (
    <EditorFrame
      title="Redraw prize"
      overline={formatMonthAndYear(prize.month)}
      form={form}
      submitLabel="Pick a new winner"
      testID="admin-redraw-screen"
    >
      <Card>
        <Heading>{prize.title}</Heading>
        <AppText color="textMuted">
          {prize.winnerUserId !== null && `${prize.winner?.displayName} will lose this prize. `}A
          new winner will be picked at random from the same riders and told by e-mail. You can’t
          undo this.
        </AppText>
      </Card>
      <FormField
        control={form.control}
        name="reason"
        label="Reason"
        hint="This is kept for good, so leave out names and personal details. The previous winner sees it if they ask for their data."
        placeholder="For example: The winner didn’t reply"
        multiline
      />
    </EditorFrame>
  );
}
