import type { Month } from '@goodspoke/core';
import type { SqlClient } from './SqlClient';
import { ALL_TIME_PERIOD } from './TotalRepository';

/** The challenge fields are null for a month without a target. */
export interface MonthReportRecord {
  month: Month;
  riderCount: number;
  newRiderCount: number;
  journeyCount: number;
  communityMeters: number;
  charityName: string | null;
  targetMeters: number | null;
  ratePerKm: number | null;
  isTargetReached: boolean;
  donationPaidGbp: number;
  awardedPrizeCount: number;
}

/** Reads a few rows per month, and none per user or journey. */
export class ReportRepository {
  constructor(private readonly sql: SqlClient) {}

  /** Returns the earliest month with a target, a counted journey or an awarded prize. */
  async findFirstMonth(): Promise<Month | null> {
    const row = await this.sql.queryRequiredRow<{ month: Month | null }>(
      `SELECT least(
         (SELECT min(month) FROM month_challenges),
         (SELECT min(period) FROM community_totals WHERE period <> $1 AND meters > 0),
         (SELECT min(month) FROM prizes WHERE awarded_at IS NOT NULL)
       ) AS month`,
      [ALL_TIME_PERIOD],
    );
    return row.month;
  }

  /** Returns one record for each of `months`, oldest first. */
  listMonthRecords(months: Month[]): Promise<MonthReportRecord[]> {
    return this.sql.queryRows(
      `SELECT month,
         coalesce(rider_count, 0) AS "riderCount",
         coalesce(new_rider_count, 0) AS "newRiderCount",
         coalesce(community_totals.journey_count, 0) AS "journeyCount",
         coalesce(community_totals.meters, 0) AS "communityMeters",
         charity_name AS "charityName",
         target_meters AS "targetMeters",
         rate_per_km AS "ratePerKm",
         target_reached_at IS NOT NULL AS "isTargetReached",
         coalesce(donations.amount_gbp, 0) AS "donationPaidGbp",
         (SELECT count(awarded_at) FROM prizes WHERE prizes.month = months.month) AS "awardedPrizeCount"
       FROM unnest($1::text[]) AS months (month)
       LEFT JOIN month_challenges USING (month)
       LEFT JOIN donations USING (month)
       LEFT JOIN community_totals ON community_totals.period = month
       ORDER BY month`,
      [months],
    );
  }
}
