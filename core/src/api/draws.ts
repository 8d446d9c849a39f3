import { z } from 'zod';
import { createTextSchema, idSchema, monthSchema, timestampSchema } from './fields';
import { drawKindSchema, prizeSchema } from './prizes';

export const drawKeySchema = z.object({ month: monthSchema, draw: drawKindSchema });
export type DrawKey = z.infer<typeof drawKeySchema>;

const poolEntrySchema = z.object({
  /** Null in a stored pool once the account is deleted. */
  userId: idSchema.nullable(),
  displayName: z.string(),
  km: z.number(),
  /** Whether a journey that counts in the month has an unusual average speed. */
  hasUnusualSpeed: z.boolean(),
});
export type PoolEntry = z.infer<typeof poolEntrySchema>;

const drawPrizeSchema = prizeSchema.extend({
  /** Null while unawarded. `email` is the contact address, or null once the account is deleted. */
  winner: z.object({ displayName: z.string(), email: z.string().nullable() }).nullable(),
  /** Oldest first. */
  redraws: z.array(
    z.object({
      previousWinnerName: z.string(),
      organiserName: z.string(),
      reason: z.string(),
      redrawnAt: timestampSchema,
    }),
  ),
});
export type DrawPrize = z.infer<typeof drawPrizeSchema>;

export const drawDetailSchema = drawKeySchema.extend({
  /** The live pool until `drawnAt`, then the stored one; highest distance first. */
  pool: z.array(poolEntrySchema),
  prizes: z.array(drawPrizeSchema),
  closesAt: timestampSchema,
  isClosed: z.boolean(),
  drawnAt: timestampSchema.nullable(),
  organiserName: z.string().nullable(),
});
export type DrawDetail = z.infer<typeof drawDetailSchema>;

export const redrawRequestSchema = z.object({
  reason: createTextSchema({
    label: 'The reason',
    minLength: 1,
    maxLength: 300,
    isMultiline: true,
  }),
  /** The redraws that the client has seen. A mismatch is refused, so a retry cannot redraw twice. */
  expectedRedrawCount: z.int().min(0).optional(),
});
export type RedrawRequest = z.infer<typeof redrawRequestSchema>;
