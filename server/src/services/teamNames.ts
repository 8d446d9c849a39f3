import type { Repositories } from '../db/repositories';
import type { TeamRecord } from '../db/TeamRepository';
import { ApiError } from '../errors';

/** Ignores letter case, repeated spaces, invisible characters and the style of apostrophes. */
function buildNameKey(name: string): string {
  return name
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize('NFKC')
    .toUpperCase()
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Reserves `name` for `teamId` until the transaction ends and returns its uniqueness key. Throws a
 * 409 error if another team has it. Take any team lock first.
 */
export async function reserveTeamName(
  { teams }: Repositories,
  teamId: string,
  name: string,
): Promise<string> {
  const nameKey = buildNameKey(name);
  await teams.lockNameKey(nameKey);
  const existingTeam = await teams.findByNameKey(nameKey);
  if (existingTeam && existingTeam.id !== teamId) {
    throw new ApiError(409, {
      code: 'team_name_taken',
      message: `name ${JSON.stringify(name)} is already in use`,
      userMessage: 'Another team already has that name. Try a different one.',
    });
  }
  return nameKey;
}

/** Locks and renames a team. `name` is the output of `teamNameSchema`. */
export async function applyTeamName(
  transaction: Repositories,
  teamId: string,
  name: string,
): Promise<TeamRecord> {
  const team = await transaction.teams.lockById(teamId);
  if (!team) {
    throw new ApiError(404, {
      code: 'team_not_found',
      message: `teamId ${teamId} not found`,
      userMessage: 'We couldn’t find that team.',
    });
  }
  const renamedTeam = { ...team, name, nameKey: await reserveTeamName(transaction, teamId, name) };
  await transaction.teams.updateTeam(renamedTeam);
  return renamedTeam;
}
