import { z } from 'zod';
import { createTextSchema, idSchema } from './fields';
import { displayNameSchema, userSchema } from './users';

export const SEARCH_PAGE_SIZE = 50;
/** The length of the longest e-mail address. */
export const MAX_SEARCH_QUERY_LENGTH = 254;

export const searchQuerySchema = createTextSchema({
  label: 'The search',
  minLength: 0,
  maxLength: MAX_SEARCH_QUERY_LENGTH,
});

/** A user as admins see them: without weight or preferences. */
export const moderatedUserSchema = userSchema
  .pick({
    id: true,
    authSubject: true,
    displayName: true,
    email: true,
    role: true,
    createdAt: true,
  })
  .extend({
    teamName: z.string().nullable(),
    monthKm: z.number(),
    allTimeKm: z.number(),
    journeyCount: z.int(),
  });
export type ModeratedUser = z.infer<typeof moderatedUserSchema>;

export const moderatedUserPageSchema = z.object({
  users: z.array(moderatedUserSchema),
  nextCursor: z.string().nullable(),
});
export type ModeratedUserPage = z.infer<typeof moderatedUserPageSchema>;

/** A team as admins see it: without its join code. */
export const moderatedTeamSchema = z.object({
  id: idSchema,
  name: z.string(),
  captainName: z.string().nullable(),
  memberCount: z.int(),
  allTimeKm: z.number(),
});
export type ModeratedTeam = z.infer<typeof moderatedTeamSchema>;

export const moderatedTeamPageSchema = z.object({
  teams: z.array(moderatedTeamSchema),
  nextCursor: z.string().nullable(),
});
export type ModeratedTeamPage = z.infer<typeof moderatedTeamPageSchema>;

export const userRenameSchema = z.object({ displayName: displayNameSchema });
export type UserRename = z.infer<typeof userRenameSchema>;

export const journeyRejectionSchema = z.object({
  reason: createTextSchema({
    label: 'The reason',
    minLength: 1,
    maxLength: 200,
    isMultiline: true,
  }),
});
export type JourneyRejection = z.infer<typeof journeyRejectionSchema>;
