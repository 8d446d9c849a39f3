import { z } from 'zod';
import { DISTANCE_UNITS } from '../stats/units';
import {
  createNumberSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  timestampSchema,
} from './fields';

const MIN_WEIGHT_KG = 20;
const MAX_WEIGHT_KG = 300;
const WEIGHT_MESSAGE = `Enter your weight in kilograms, between ${MIN_WEIGHT_KG} and ${MAX_WEIGHT_KG}.`;

export const trackingModeSchema = z.enum(['off', 'manual', 'auto']);
export type TrackingMode = z.infer<typeof trackingModeSchema>;

/** Shown for a user who has not completed Profile setup. */
export const DEFAULT_DISPLAY_NAME = 'New rider';

export const displayNameSchema = createTextSchema({
  label: 'The name',
  minLength: 2,
  maxLength: 30,
});

const optionalWeightSchema = z
  .union([z.number(), z.string().trim(), z.null()], WEIGHT_MESSAGE)
  .transform((value) => (value === '' ? null : value))
  .pipe(
    createNumberSchema({
      min: MIN_WEIGHT_KG,
      max: MAX_WEIGHT_KG,
      unitPattern: /kgs?$/i,
      message: WEIGHT_MESSAGE,
    }).nullable(),
  )
  .meta({ minimum: MIN_WEIGHT_KG, maximum: MAX_WEIGHT_KG });

export const userSchema = z.object({
  id: idSchema,
  authSubject: z.string(),
  displayName: z.string().nullable(),
  email: z.string(),
  weightKg: z.number().nullable(),
  units: z.enum(DISTANCE_UNITS),
  trackingMode: trackingModeSchema,
  teamId: idSchema.nullable(),
  role: z.enum(['rider', 'admin']),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const profileSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  weightKg: optionalWeightSchema,
});

export const userUpdateSchema = profileSchema
  .extend({ units: z.enum(DISTANCE_UNITS), trackingMode: trackingModeSchema })
  .partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;
