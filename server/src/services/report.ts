import {
  addMonths,
  computeDonationGbp,
  computeSavings,
  convertMetersToKm,
  type FunderReport,
  getMonth,
  type Month,
  type ReportRow,
} from '@goodspoke/core';
import type { MonthReportRecord } from '../db/ReportRepository';
import type { Dependencies } from '../dependencies';
import { runAdminTransaction } from './adminTransaction';

function toReportRow({
  communityMeters,
  targetMeters,
  ratePerKm,
  ...fields
}: MonthReportRecord): ReportRow {
  const communityKm = convertMetersToKm(communityMeters);
  const targetKm = targetMeters === null ? null : convertMetersToKm(targetMeters);
  return {
    ...fields,
    communityKm,
    targetKm,
    co2SavedKg: computeSavings(communityKm, null).co2SavedKg,
    donationDueGbp: fields.isTargetReached ? computeDonationGbp(targetKm ?? 0, ratePerKm ?? 0) : 0,
  };
}

function listMonthRange(firstMonth: Month, lastMonth: Month): Month[] {
  const months: Month[] = [];
  for (let month = firstMonth; month <= lastMonth; month = addMonths(month, 1)) months.push(month);
  return months;
}

export async function getFunderReport({ database, clock }: Dependencies): Promise<FunderReport> {
  const firstMonth = await database.reports.findFirstMonth();
  if (firstMonth === null) return { rows: [] };
  const months = listMonthRange(firstMonth, getMonth(clock.getTimeMs()));
  return { rows: (await database.reports.listMonthRecords(months)).map(toReportRow) };
}

export function enqueueReportMail(dependencies: Dependencies, actorId: string): Promise<void> {
  return runAdminTransaction(dependencies, actorId, async ({ mailJobs, recordAction }) => {
    await mailJobs.enqueueJob({ kind: 'funder_report', userId: actorId });
    await recordAction('report_emailed', {});
  });
}
