import { z } from 'zod';
import { MAX_JOURNEY_DURATION_MS } from '../journey/rejection';
import { idSchema, timestampSchema } from './fields';

export const JOURNEY_PAGE_SIZE = 50;
/** Above any distance that six hours at the outlier speed can cover. */
const MAX_CLAIMED_KM = 10_000;

const journeySourceSchema = z.enum(['manual', 'auto']);
export type JourneySource = z.infer<typeof journeySourceSchema>;

const journeyTimeSchema = z
  .union([timestampSchema, z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute })])
  .refine((time) => /^(19[7-9]\d|2\d{3})-/.test(time), {
    error: 'This ride’s date is wrong. Check the date on your phone.',
    params: { minYear: 1970, maxYear: 2999 },
  })
  .meta({ type: 'string', format: 'date-time' });

export const journeyUploadSchema = z
  .object({
    id: idSchema,
    startedAt: journeyTimeSchema,
    endedAt: journeyTimeSchema,
    source: journeySourceSchema,
    polyline: z.string(),
    totalKm: z.number().min(0).max(MAX_CLAIMED_KM),
    trailKm: z.number().min(0).max(MAX_CLAIMED_KM),
    trailVersion: z
      .string()
      .regex(/^[ -~]{0,128}$/)
      .nullish(),
  })
  .refine(
    ({ startedAt, endedAt }) => {
      const durationMs = Date.parse(endedAt) - Date.parse(startedAt);
      return durationMs >= 0 && durationMs <= MAX_JOURNEY_DURATION_MS;
    },
    {
      path: ['endedAt'],
      error: 'A ride must end after it starts and last no more than 6 hours.',
      params: { minDurationMs: 0, maxDurationMs: MAX_JOURNEY_DURATION_MS },
    },
  );
export type JourneyUpload = z.infer<typeof journeyUploadSchema>;

export const journeySchema = z.object({
  id: idSchema,
  userId: idSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  source: journeySourceSchema,
  totalKm: z.number(),
  trailKm: z.number(),
  startPlace: z.string().nullable(),
  endPlace: z.string().nullable(),
  status: z.enum(['synced', 'rejected']),
  rejectReason: z.string().nullable(),
  polyline: z.string(),
  isLateUpload: z.boolean(),
});
export type Journey = z.infer<typeof journeySchema>;

export const journeyPageSchema = z.object({
  journeys: z.array(journeySchema),
  nextCursor: z.string().nullable(),
});
export type JourneyPage = z.infer<typeof journeyPageSchema>;
