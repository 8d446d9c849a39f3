import type { ReactNode } from 'react';
import { AppText } from '../../components/common/AppText';
import { Banner, ErrorBanner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ReportMonthCard } from '../../components/moderation/ReportMonthCard';
import { ReportTotalsCard } from '../../components/moderation/ReportTotalsCard';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { useServerData } from '../../hooks/useServerData';
import {
  useEmailFunderReportMutation,
  useGetFunderReportQuery,
} from '../../store/endpoints/reportApi';

function EmailReportButton(): ReactNode {
  const { authSubject } = useCurrentUser();
  const [emailReport, { isSuccess }] = useEmailFunderReportMutation();
  const request = useAsyncAction(() => emailReport().unwrap());
  return (
    <>
      <ErrorBanner error={request.error} />
      {isSuccess && (
        <Banner tone="success" message={`The spreadsheet is on its way to ${authSubject}.`} />
      )}
      <Button
        icon="email-outline"
        label="E-mail me the report"
        isLoading={request.isRunning}
        onPress={request.runAction}
      />
    </>
  );
}

export function AdminReportScreen(): ReactNode {
  const nowMs = useNow();
  const query = useServerData(useGetFunderReportQuery());
  const hasRows = Boolean(query.data?.rows.length);
  return (
    <Screen
      title="Funder report"
      dismissButton="back"
      onRefresh={query.refreshData}
      footer={hasRows && <EmailReportButton />}
      testID="admin-report-screen"
    >
      <QueryView query={query}>
        {({ rows }) =>
          hasRows ? (
            <>
              {rows.length > 1 && <ReportTotalsCard rows={rows} />}
              {[...rows].reverse().map((row) => (
                <ReportMonthCard key={row.month} row={row} nowMs={nowMs} />
              ))}
              <AppText variant="caption" color="textMuted">
                New riders had their first counted ride that month. People who have deleted their
                account aren’t counted as riders, but their rides and distance are included.
              </AppText>
            </>
          ) : (
            <EmptyState
              icon="file-chart-outline"
              title="Nothing to report yet"
              message="The report starts with the first month that has a target or a ride."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
