import { journeyRejectionSchema } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { Banner } from '../../components/common/Banner';
import { EditorFrame } from '../../components/common/EditorFrame';
import { FormField } from '../../components/common/FormField';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRejectJourneyMutation } from '../../store/endpoints/moderationApi';
import { formatDistance } from '../../utils/formatNumber';
import type { ScreenProps } from '../routes';

export function AdminJourneyRejectionScreen({
  route,
}: ScreenProps<'AdminJourneyRejection'>): ReactNode {
  const closeScreen = useCloseScreen();
  const { journeyId, trailKm } = route.params;
  const unit = useDistanceUnit();
  const [rejectJourney] = useRejectJourneyMutation();
  const form = useSchemaForm({
    schema: journeyRejectionSchema,
    defaultValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      await rejectJourney({ journeyId, reason }).unwrap();
      closeScreen();
    },
  });
  return (
    <EditorFrame
      title="Reject this ride?"
      form={form}
      submitLabel="Reject ride"
      isDestructive
      testID="admin-journey-rejection-screen"
    >
      <Banner
        tone="warning"
        message={`${formatDistance(trailKm, unit)} will come off the rider’s, team’s and community’s totals, and won’t count for any draw still to be run. Prizes already drawn don’t change. You can’t undo this.`}
      />
      <FormField
        control={form.control}
        name="reason"
        label="Reason"
        hint="The rider sees this in their History."
        placeholder="For example: This looks like a car journey"
        multiline
      />
    </EditorFrame>
  );
}
