import { journeyRejectionSchema } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { Banner, ErrorBanner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { FormField } from '../../components/common/FormField';
import { Screen } from '../../components/common/Screen';
import { UnsavedChangesGuard } from '../../components/common/UnsavedChangesGuard';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRejectJourneyMutation } from '../../store/endpoints/moderationApi';
import { formatDistance } from '../../utils/formatNumber';
import type { ScreenProps } from '../routes';

export function AdminJourneyRejectionScreen({
  navigation,
  route,
}: ScreenProps<'AdminJourneyRejection'>): ReactNode {
  const { journeyId, trailKm } = route.params;
  const unit = useDistanceUnit();
  const [rejectJourney] = useRejectJourneyMutation();
  const form = useSchemaForm({
    schema: journeyRejectionSchema,
    defaultValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      await rejectJourney({ journeyId, reason }).unwrap();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return (
    <Screen
      title="Reject this ride?"
      dismissButton="close"
      footer={
        <>
          <ErrorBanner error={form.submitError} />
          <Button
            variant="danger"
            label="Reject ride"
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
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
      <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
