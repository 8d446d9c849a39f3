import { z } from 'zod';
import { monthSchema } from './fields';

export const statsTotalSchema = z.object({
  km: z.number(),
  moneySavedGbp: z.number(),
  co2SavedKg: z.number(),
  calories: z.number(),
  journeyCount: z.int(),
});
export type StatsTotal = z.infer<typeof statsTotalSchema>;

export const userStatsSchema = z.object({
  /** The month of `monthTotals`. */
  month: monthSchema,
  monthTotals: statsTotalSchema,
  allTimeTotals: statsTotalSchema,
  /** Months with at least one journey, oldest first. */
  totalsByMonth: z.array(statsTotalSchema.extend({ month: monthSchema })),
});
export type UserStats = z.infer<typeof userStatsSchema>;
