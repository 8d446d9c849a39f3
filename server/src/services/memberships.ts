import {
  getMonth,
  MAX_TEAM_MEMBER_COUNT,
  type Team,
  toIsoString,
  type User,
} from '@goodspoke/core';
import type { Repositories } from '../db/repositories';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { consumeRateLimit, refundRateLimit } from './rateLimits';
import {
  assertHasNoTeam,
  generateJoinCode,
  loadTeamDetails,
  lockCurrentTeam,
  lockTeamAsCaptain,
} from './teams';
import { lockAndReadUser } from './users';

const UNKNOWN_JOIN_CODE_ERROR_CODE = 'join_code_not_found';

function addMember(
  { database, clock }: Dependencies,
  userId: string,
  joinCode: string,
): Promise<Team> {
  return database.runTransaction(async (transaction) => {
    const user = await lockAndReadUser(transaction, userId);
    const team = await transaction.teams.lockByJoinCode(joinCode);
    if (!team) {
      throw new ApiError(404, {
        code: UNKNOWN_JOIN_CODE_ERROR_CODE,
        message: `joinCode ${joinCode} not found`,
        userMessage:
          'No team has that code. Check it with the team’s captain, as it may have changed.',
      });
    }
    const nowMs = clock.getTimeMs();
    if (user.teamId === team.id) return loadTeamDetails(transaction, team, nowMs);

    assertHasNoTeam(user);
    const members = await transaction.memberships.listMembers(team.id, getMonth(nowMs));
    if (members.length >= MAX_TEAM_MEMBER_COUNT) {
      throw new ApiError(409, {
        code: 'team_full',
        message: `teamId ${team.id} has MAX_TEAM_MEMBER_COUNT (${MAX_TEAM_MEMBER_COUNT}) members`,
        userMessage: `That team is full. A team can have up to ${MAX_TEAM_MEMBER_COUNT} riders.`,
      });
    }
    await transaction.memberships.openMembership(team.id, userId, toIsoString(nowMs));
    return loadTeamDetails(transaction, team, nowMs);
  });
}

/** Idempotent for the user's current team. Only unknown codes count against the rate limit. */
export async function joinTeam(
  dependencies: Dependencies,
  userId: string,
  joinCode: string,
): Promise<Team> {
  await consumeRateLimit(dependencies, 'wrongJoinCodesPerUser', userId);
  let isCodeUnknown = false;
  try {
    return await addMember(dependencies, userId, joinCode);
  } catch (error) {
    isCodeUnknown = error instanceof ApiError && error.code === UNKNOWN_JOIN_CODE_ERROR_CODE;
    throw error;
  } finally {
    if (!isCodeUnknown) await refundRateLimit(dependencies, 'wrongJoinCodesPerUser', userId);
  }
}

/**
 * Ends the user's membership, if any. The longest-standing member succeeds a captain, and an empty
 * team is deleted. The caller holds the user's lock.
 */
export async function endMembership(
  transaction: Repositories,
  user: User,
  nowMs: number,
): Promise<void> {
  const { teams, memberships } = transaction;
  const team = await lockCurrentTeam(transaction, user);
  if (!team) return;
  await memberships.closeMembership(user.id, toIsoString(nowMs));
  if (team.captainId !== user.id) return;
  const [successor] = await memberships.listMembers(team.id, getMonth(nowMs));
  await (successor
    ? teams.updateTeam({ ...team, captainId: successor.userId })
    : teams.deleteById(team.id));
}

/** Idempotent. */
export function leaveTeam({ database, clock }: Dependencies, userId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const user = await lockAndReadUser(transaction, userId);
    await endMembership(transaction, user, clock.getTimeMs());
  });
}

/** Also replaces the join code, so that the removed user cannot rejoin with it. */
export function removeMember(
  { database, clock }: Dependencies,
  captain: User,
  memberId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { users, teams } = transaction;
    // The team's lock protects the captaincy, so only the member's user row is locked.
    await users.lockById(memberId);
    const team = await lockTeamAsCaptain(transaction, captain);
    if (memberId === captain.id) {
      throw new ApiError(409, {
        code: 'cannot_remove_captain',
        message: `userId ${memberId} is the captain of teamId ${team.id}; use POST /teams/leave`,
        userMessage: 'You can’t remove yourself. Leave the team instead.',
      });
    }
    const member = await users.findById(memberId);
    if (member?.teamId !== team.id) {
      throw new ApiError(404, {
        code: 'member_not_found',
        message: `userId ${memberId} is not a member of teamId ${team.id}`,
        userMessage: 'That rider isn’t in your team any more.',
      });
    }
    await endMembership(transaction, member, clock.getTimeMs());
    await teams.updateTeam({ ...team, joinCode: await generateJoinCode(transaction) });
  });
}
