import { type ReportRow, toUkMoment } from '@goodspoke/core';
import { stringify } from 'csv-stringify/sync';
import type { Dependencies } from '../dependencies';
import { getFunderReport } from './report';

const COLUMN_HEADERS: Record<keyof ReportRow, string> = {
  month: 'Month',
  riderCount: 'Riders',
  newRiderCount: 'New riders',
  journeyCount: 'Rides',
  communityKm: 'Distance (km)',
  targetKm: 'Target (km)',
  isTargetReached: 'Target reached',
  co2SavedKg: 'CO2 saved (kg)',
  charityName: 'Charity',
  donationDueGbp: 'Donation due (£)',
  donationPaidGbp: 'Donation paid (£)',
  awardedPrizeCount: 'Prizes awarded',
};

export async function buildReportCsv(
  dependencies: Dependencies,
): Promise<{ filename: string; contentType: string; content: string }> {
  const { rows } = await getFunderReport(dependencies);
  const date = toUkMoment(dependencies.clock.getTimeMs()).format('YYYY-MM-DD');
  return {
    filename: `goodspoke-report-${date}.csv`,
    contentType: 'text/csv; charset=utf-8',
    content: stringify(rows, {
      // Without a byte order mark, Excel decodes the file in the system's code page.
      bom: true,
      record_delimiter: 'windows',
      escape_formulas: true,
      // Excel splits on semicolons in some locales, where an unquoted one would start a new cell.
      quoted_match: ';',
      header: true,
      columns: COLUMN_HEADERS,
      cast: { boolean: (value) => (value ? 'Yes' : 'No') },
    }),
  };
}
