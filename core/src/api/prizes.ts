import { z } from 'zod';
import { entryStatusSchema } from './challenge';
import { createTextSchema, idSchema, monthSchema, timestampSchema } from './fields';

export const DRAW_KINDS = ['top20', 'min10km'] as const;
export const drawKindSchema = z.enum(DRAW_KINDS);
export type DrawKind = z.infer<typeof drawKindSchema>;

/** As shown on screen and in e-mails. */
export const DRAW_NAMES: Record<DrawKind, string> = { top20: 'Top 20 draw', min10km: '10 km draw' };

export const prizeInputSchema = z.object({
  month: monthSchema,
  draw: drawKindSchema,
  title: createTextSchema({ label: 'The prize', minLength: 2, maxLength: 80 }),
  description: createTextSchema({
    label: 'The description',
    minLength: 0,
    maxLength: 500,
    isMultiline: true,
  }),
});
export type PrizeInput = z.infer<typeof prizeInputSchema>;

export const prizeSchema = z.object({
  id: idSchema,
  month: monthSchema,
  draw: drawKindSchema,
  title: z.string(),
  description: z.string(),
  /** Null before the draw, and after the winner deletes their account. */
  winnerUserId: idSchema.nullable(),
  awardedAt: timestampSchema.nullable(),
});
export type Prize = z.infer<typeof prizeSchema>;

export const prizeListSchema = z.object({ prizes: z.array(prizeSchema) });
export type PrizeList = z.infer<typeof prizeListSchema>;

const pastWinnerSchema = prizeSchema.pick({ month: true, draw: true, title: true }).extend({
  prizeId: idSchema,
  awardedAt: timestampSchema,
  displayName: z.string(),
  isCurrentUser: z.boolean(),
});
export type PastWinner = z.infer<typeof pastWinnerSchema>;

export const prizeOverviewSchema = z.object({
  month: monthSchema,
  closesAt: timestampSchema,
  prizes: z.array(prizeSchema),
  entryStatus: entryStatusSchema,
  /** The previous month, while it has prizes whose draw has not run. */
  pendingDrawMonth: monthSchema.nullable(),
  /** The past year's winners and all of the user's own wins, newest month first. */
  pastWinners: z.array(pastWinnerSchema),
});
export type PrizeOverview = z.infer<typeof prizeOverviewSchema>;
