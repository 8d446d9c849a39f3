import { z } from 'zod';
import { idSchema, monthSchema, timestampSchema } from './fields';

export const LEADERBOARD_PAGE_SIZE = 50;

export const leaderboardFilterSchema = z.object({
  scope: z.enum(['user', 'team']),
  period: z.enum(['month', 'all']),
});
export type LeaderboardFilter = z.infer<typeof leaderboardFilterSchema>;
export type LeaderboardScope = LeaderboardFilter['scope'];

const leaderboardRowSchema = leaderboardFilterSchema.extend({
  refId: idSchema,
  name: z.string(),
  km: z.number(),
  rank: z.int(),
});
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;

export const leaderboardPageSchema = z.object({
  /** Null for all time. */
  month: monthSchema.nullable(),
  rows: z.array(leaderboardRowSchema),
  /** The id of the requesting user or of their team; null without a team. */
  currentRefId: idSchema.nullable(),
  /** The row of `currentRefId`, on whichever page it is; null without distance. */
  currentUserRow: leaderboardRowSchema.nullable(),
  nextCursor: z.string().nullable(),
  generatedAt: timestampSchema,
});
export type LeaderboardPage = z.infer<typeof leaderboardPageSchema>;
