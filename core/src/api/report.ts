import { z } from 'zod';
import { monthSchema } from './fields';

const reportRowSchema = z.object({
  month: monthSchema,
  charityName: z.string().nullable(),
  /** Existing accounts with a journey that counts in the month. */
  riderCount: z.int(),
  /** Those of `riderCount` with no such journey in an earlier month. */
  newRiderCount: z.int(),
  journeyCount: z.int(),
  communityKm: z.number(),
  targetKm: z.number().nullable(),
  isTargetReached: z.boolean(),
  co2SavedKg: z.number(),
  /** Zero until the target is reached. */
  donationDueGbp: z.number(),
  donationPaidGbp: z.number(),
  awardedPrizeCount: z.int(),
});
export type ReportRow = z.infer<typeof reportRowSchema>;

/** One row per month, from the first month with a target or a journey to the current one. */
export const funderReportSchema = z.object({ rows: z.array(reportRowSchema) });
export type FunderReport = z.infer<typeof funderReportSchema>;
