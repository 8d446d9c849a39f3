import { randomInt, randomUUID } from 'node:crypto';
import {
  convertMetersToKm,
  getMonth,
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  type Team,
  toIsoString,
  type User,
} from '@goodspoke/core';
import type { Repositories } from '../db/repositories';
import type { TeamDistances, TeamRecord } from '../db/TeamRepository';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { applyTeamName, reserveTeamName } from './teamNames';
import { lockAndReadUser } from './users';

function createNoTeamError(user: User): ApiError {
  return new ApiError(404, {
    code: 'not_in_team',
    message: `userId ${user.id} has no current team`,
    userMessage: 'You’re not in a team.',
  });
}

export function assertHasNoTeam(user: User): void {
  if (user.teamId === null) return;
  throw new ApiError(409, {
    code: 'already_in_team',
    message: `userId ${user.id} is already a member of teamId ${user.teamId}`,
    userMessage: 'You can be in one team at a time. Leave your team first.',
  });
}

export async function lockCurrentTeam(
  { teams }: Repositories,
  { teamId }: User,
): Promise<TeamRecord | null> {
  return teamId === null ? null : teams.lockById(teamId);
}

/** Locks the user's team. Throws a 404 error if there is none, or a 403 error if they are not its captain. */
export async function lockTeamAsCaptain(
  transaction: Repositories,
  user: User,
): Promise<TeamRecord> {
  const team = await lockCurrentTeam(transaction, user);
  if (!team) throw createNoTeamError(user);
  if (team.captainId !== user.id) {
    throw new ApiError(403, {
      code: 'not_team_captain',
      message: `userId ${user.id} is not the captain of teamId ${team.id}`,
      userMessage: 'Only the team’s captain can do that.',
    });
  }
  return team;
}

export async function generateJoinCode({ teams }: Repositories): Promise<string> {
  for (;;) {
    const joinCode = Array.from({ length: JOIN_CODE_LENGTH }, () =>
      JOIN_CODE_ALPHABET.charAt(randomInt(JOIN_CODE_ALPHABET.length)),
    ).join('');
    if (!(await teams.findByJoinCode(joinCode))) return joinCode;
  }
}

function convertDistances({
  monthMeters,
  allTimeMeters,
}: TeamDistances): Pick<Team, 'monthKm' | 'allTimeKm'> {
  return { monthKm: convertMetersToKm(monthMeters), allTimeKm: convertMetersToKm(allTimeMeters) };
}

export async function loadTeamDetails(
  { teams, memberships }: Repositories,
  { nameKey, ...team }: TeamRecord,
  nowMs: number,
): Promise<Team> {
  const month = getMonth(nowMs);
  const members = await memberships.listMembers(team.id, month);
  return {
    ...team,
    month,
    ...convertDistances(await teams.getDistances(team.id, month)),
    members: members.map(({ userId, displayName, ...distances }) => ({
      userId,
      displayName,
      ...convertDistances(distances),
    })),
  };
}

export async function getCurrentTeam({ database, clock }: Dependencies, user: User): Promise<Team> {
  const team = user.teamId === null ? null : await database.teams.findById(user.teamId);
  if (!team) throw createNoTeamError(user);
  const details = await loadTeamDetails(database, team, clock.getTimeMs());
  // `user.teamId` was read before `team`, so `joinCode` may be the one issued on the user's removal.
  if (!details.members.some((member) => member.userId === user.id)) throw createNoTeamError(user);
  return details;
}

export function createTeam(
  { database, clock }: Dependencies,
  userId: string,
  name: string,
): Promise<Team> {
  return database.runTransaction(async (transaction) => {
    assertHasNoTeam(await lockAndReadUser(transaction, userId));
    const id = randomUUID();
    const nowMs = clock.getTimeMs();
    const team: TeamRecord = {
      id,
      name,
      nameKey: await reserveTeamName(transaction, id, name),
      joinCode: await generateJoinCode(transaction),
      captainId: userId,
      createdAt: toIsoString(nowMs),
    };
    await transaction.teams.insertTeam(team);
    await transaction.memberships.openMembership(id, userId, team.createdAt);
    return loadTeamDetails(transaction, team, nowMs);
  });
}

export function renameCurrentTeam(
  { database, clock }: Dependencies,
  captain: User,
  name: string,
): Promise<Team> {
  return database.runTransaction(async (transaction) => {
    const { id } = await lockTeamAsCaptain(transaction, captain);
    const team = await applyTeamName(transaction, id, name);
    return loadTeamDetails(transaction, team, clock.getTimeMs());
  });
}
