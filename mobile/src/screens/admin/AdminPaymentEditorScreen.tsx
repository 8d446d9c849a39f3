import { type AdminMonth, paymentInputSchema, toUkMoment } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { DateField } from '../../components/admin/DateField';
import { ISO_DATE_FORMAT } from '../../components/admin/DatePicker';
import { AppText } from '../../components/common/AppText';
import { EditorFrame } from '../../components/common/EditorFrame';
import { FormField } from '../../components/common/FormField';
import { QueryPlaceholder } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useNow } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServerData } from '../../hooks/useServerData';
import {
  useGetAdminMonthQuery,
  useRecordDonationMutation,
} from '../../store/endpoints/adminMonthsApi';
import { formatMonthAndYear } from '../../utils/formatDate';
import type { ScreenProps } from '../routes';

const TITLE = 'Donation';

interface PaymentFormProps {
  adminMonth: AdminMonth;
  onSaved: () => void;
}

function PaymentForm({ adminMonth, onSaved }: PaymentFormProps): ReactNode {
  const { month, payment, donationGbp, charityName } = adminMonth;
  const currentDate = toUkMoment(useNow()).format(ISO_DATE_FORMAT);
  const [recordDonation] = useRecordDonationMutation();
  const form = useSchemaForm({
    schema: paymentInputSchema,
    defaultValues: {
      amountGbp: (payment?.amountGbp ?? donationGbp)?.toFixed(2) ?? '',
      paymentDate: payment?.paymentDate ?? currentDate,
      paymentReference: payment?.paymentReference ?? '',
    },
    fieldsByErrorCode: { payment_date_in_future: 'paymentDate' },
    onSubmit: async (input) => {
      await recordDonation({ month, ...input }).unwrap();
      onSaved();
    },
  });
  return (
    <EditorFrame
      title={TITLE}
      overline={formatMonthAndYear(month)}
      form={form}
      submitLabel="Save payment"
      testID="admin-payment-editor-screen"
    >
      <AppText color="textMuted">
        Pay {charityName} in your usual way, then record it here for the funder report. Goodspoke
        doesn’t send any money.
      </AppText>
      <FormField
        control={form.control}
        name="amountGbp"
        label="Amount paid (£)"
        inputMode="decimal"
      />
      <Controller
        control={form.control}
        name="paymentDate"
        render={({ field, fieldState }) => (
          <DateField
            label="Date paid"
            value={field.value}
            maxDate={currentDate}
            errorMessage={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormField
        control={form.control}
        name="paymentReference"
        label="Payment reference"
        hint="From the bank transfer, cheque or purchase order."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </EditorFrame>
  );
}

export function AdminPaymentEditorScreen({ route }: ScreenProps<'AdminPaymentEditor'>): ReactNode {
  const closeScreen = useCloseScreen();
  const query = useServerData(useGetAdminMonthQuery(route.params.month));
  return query.data ? (
    <PaymentForm adminMonth={query.data} onSaved={closeScreen} />
  ) : (
    <Screen title={TITLE} dismissButton="close">
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
