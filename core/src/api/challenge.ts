import { z } from 'zod';
import { monthSchema, timestampSchema } from './fields';

/** The target and charity fields are null until an organiser sets them. */
export const monthChallengeSchema = z.object({
  month: monthSchema,
  targetKm: z.number().nullable(),
  charityName: z.string().nullable(),
  charityBlurb: z.string().nullable(),
  ratePerKm: z.number().nullable(),
  donationGbp: z.number().nullable(),
  communityKm: z.number(),
  targetReachedAt: timestampSchema.nullable(),
});
export type MonthChallenge = z.infer<typeof monthChallengeSchema>;

export const entryStatusSchema = z.object({
  monthKm: z.number(),
  rank: z.int().nullable(),
  isInTop20: z.boolean(),
  hasMin10kmEntry: z.boolean(),
  kmToTop20: z.number(),
});
export type EntryStatus = z.infer<typeof entryStatusSchema>;

export const currentChallengeSchema = monthChallengeSchema.extend({
  /** Null when the previous month had no target. */
  previousChallenge: monthChallengeSchema.nullable(),
  entryStatus: entryStatusSchema,
});
export type CurrentChallenge = z.infer<typeof currentChallengeSchema>;
