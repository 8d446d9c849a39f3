import { z } from 'zod';
import { createTextSchema, idSchema, monthSchema, timestampSchema } from './fields';

export const MAX_TEAM_MEMBER_COUNT = 30;
export const JOIN_CODE_LENGTH = 6;
/** Omits 0, O, 1 and I, which are easily confused. */
export const JOIN_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const JOIN_CODE_MESSAGE = `Enter the ${JOIN_CODE_LENGTH} letters and numbers of the team’s code.`;

const teamNameSchema = createTextSchema({
  label: 'The team name',
  minLength: 3,
  maxLength: 40,
});

export const teamNameRequestSchema = z.object({ name: teamNameSchema });
export type TeamNameRequest = z.infer<typeof teamNameRequestSchema>;

export const teamJoinRequestSchema = z.object({
  joinCode: z
    .string(JOIN_CODE_MESSAGE)
    .normalize('NFKC')
    .overwrite((text) => text.replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
    .toUpperCase()
    .regex(new RegExp(`^[A-Z0-9]{${JOIN_CODE_LENGTH}}$`), JOIN_CODE_MESSAGE),
});
export type TeamJoinRequest = z.infer<typeof teamJoinRequestSchema>;

/** Distances cover only the journeys credited to this team. */
const teamMemberSchema = z.object({
  userId: idSchema,
  displayName: z.string().nullable(),
  monthKm: z.number(),
  allTimeKm: z.number(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const teamSchema = z.object({
  id: idSchema,
  name: z.string(),
  joinCode: z.string(),
  captainId: idSchema,
  createdAt: timestampSchema,
  /** The month that every `monthKm` covers. */
  month: monthSchema,
  /** The team's distances include those of former members. */
  monthKm: z.number(),
  allTimeKm: z.number(),
  /** Current members, longest-standing first. */
  members: z.array(teamMemberSchema),
});
export type Team = z.infer<typeof teamSchema>;
