import { challengeInputSchema, type Month, type MonthChallenge } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { DonationPreview } from '../../components/admin/DonationPreview';
import { Banner } from '../../components/common/Banner';
import { EditorFrame } from '../../components/common/EditorFrame';
import { FormField } from '../../components/common/FormField';
import { QueryPlaceholder } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServerData } from '../../hooks/useServerData';
import {
  useListAdminMonthsQuery,
  useSaveChallengeMutation,
} from '../../store/endpoints/adminMonthsApi';
import { formatMonthAndYear } from '../../utils/formatDate';
import { formatExactPounds } from '../../utils/formatExactPounds';
import type { ScreenProps } from '../routes';

const TITLE = 'Challenge';

interface ChallengeFormProps {
  month: Month;
  /** The month's own challenge, or else the latest earlier one. */
  template: MonthChallenge | undefined;
  onSaved: () => void;
}

function ChallengeForm({ month, template, onSaved }: ChallengeFormProps): ReactNode {
  const [saveChallenge] = useSaveChallengeMutation();
  const form = useSchemaForm({
    schema: challengeInputSchema,
    defaultValues: {
      targetKm: String(template?.targetKm ?? ''),
      ratePerKm: template?.ratePerKm ? formatExactPounds(template.ratePerKm) : '',
      charityName: template?.charityName ?? '',
      charityBlurb: template?.charityBlurb ?? '',
    },
    onSubmit: async (input) => {
      await saveChallenge({ month, ...input }).unwrap();
      onSaved();
    },
  });
  const { control } = form;
  return (
    <EditorFrame
      title={TITLE}
      overline={formatMonthAndYear(month)}
      form={form}
      submitLabel="Save challenge"
      testID="admin-challenge-editor-screen"
    >
      {template && template.month !== month && (
        <Banner
          tone="info"
          message={`Copied from ${formatMonthAndYear(template.month)}. Change what you need to, then save.`}
        />
      )}
      {template?.month === month && template.targetReachedAt !== null && (
        <Banner
          tone="warning"
          message="Riders have already reached this target. If you raise it above their total, the donation will no longer be due."
        />
      )}
      <FormField control={control} name="targetKm" label="Target (km)" inputMode="decimal" />
      <FormField
        control={control}
        name="ratePerKm"
        label="Rate per km (£)"
        hint="For 10p a kilometre, enter 0.10."
        inputMode="decimal"
      />
      <DonationPreview control={control} />
      <FormField
        control={control}
        name="charityName"
        label="Charity name"
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormField
        control={control}
        name="charityBlurb"
        label="About the charity (optional)"
        hint="A sentence or two that tells riders who they’re helping."
        multiline
      />
    </EditorFrame>
  );
}

export function AdminChallengeEditorScreen({
  route,
}: ScreenProps<'AdminChallengeEditor'>): ReactNode {
  const closeScreen = useCloseScreen();
  const { month } = route.params;
  const query = useServerData(useListAdminMonthsQuery());
  return query.data ? (
    <ChallengeForm
      month={month}
      template={query.data.months.find((row) => row.month <= month && row.targetKm !== null)}
      onSaved={closeScreen}
    />
  ) : (
    <Screen title={TITLE} dismissButton="close">
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
