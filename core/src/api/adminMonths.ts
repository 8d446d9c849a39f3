import { z } from 'zod';
import { roundToDecimals } from '../stats/units';
import { monthChallengeSchema } from './challenge';
import { createNumberSchema, createTextSchema, monthSchema, timestampSchema } from './fields';
import { drawKindSchema } from './prizes';

const AMOUNT_MESSAGE = 'Enter the amount in pounds and pence, like 500 or 437.50.';
const PAYMENT_DATE_MESSAGE = 'Pick the date of the payment.';

export const challengeInputSchema = z.object({
  targetKm: createNumberSchema({
    min: 1,
    max: 10_000_000,
    unitPattern: /kms?$/i,
    message: 'Enter a target between 1 and 10,000,000 kilometres, like 5,000.',
  }),
  charityName: createTextSchema({ label: 'The charity’s name', minLength: 2, maxLength: 80 }),
  charityBlurb: createTextSchema({
    label: 'The description',
    minLength: 0,
    maxLength: 500,
    isMultiline: true,
  }),
  ratePerKm: createNumberSchema({
    min: 0.0001,
    max: 100,
    unitPattern: /^£/,
    message: 'Enter the rate in pounds, up to 100. For 10p a kilometre, enter 0.10.',
  }),
});
export type ChallengeInput = z.infer<typeof challengeInputSchema>;

export const paymentInputSchema = z.object({
  amountGbp: createNumberSchema({
    min: 0.01,
    max: 1_000_000_000,
    unitPattern: /^£/,
    message: AMOUNT_MESSAGE,
  }).refine((amountGbp) => amountGbp === roundToDecimals(amountGbp, 2), {
    error: AMOUNT_MESSAGE,
    params: { maxDecimalCount: 2 },
  }),
  paymentDate: z.iso.date(PAYMENT_DATE_MESSAGE).startsWith('2', PAYMENT_DATE_MESSAGE),
  paymentReference: createTextSchema({ label: 'The reference', minLength: 1, maxLength: 80 }),
});
export type DonationPayment = z.infer<typeof paymentInputSchema>;

const drawSummarySchema = z.object({
  draw: drawKindSchema,
  prizeCount: z.int(),
  drawnAt: timestampSchema.nullable(),
});
export type DrawSummary = z.infer<typeof drawSummarySchema>;

export const adminMonthSchema = monthChallengeSchema.extend({
  payment: z
    .object({ amountGbp: z.number(), paymentDate: z.iso.date(), paymentReference: z.string() })
    .nullable(),
  closesAt: timestampSchema,
  isClosed: z.boolean(),
  /** One per draw kind. */
  draws: z.array(drawSummarySchema),
});
export type AdminMonth = z.infer<typeof adminMonthSchema>;

const dueTaskSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('set_target'), month: monthSchema }),
  z.object({ kind: z.enum(['add_prizes', 'run_draw']), month: monthSchema, draw: drawKindSchema }),
  z.object({
    kind: z.literal('record_donation'),
    month: monthSchema,
    donationGbp: z.number(),
    charityName: z.string(),
  }),
]);
export type DueTask = z.infer<typeof dueTaskSchema>;

export const adminMonthListSchema = z.object({
  /** This month, the next, and every month with a target, a prize or distance; newest first. */
  months: z.array(adminMonthSchema),
  /** Oldest month first. */
  dueTasks: z.array(dueTaskSchema),
});
export type AdminMonthList = z.infer<typeof adminMonthListSchema>;
