import {
  convertMetersToKm,
  getMonth,
  type ModeratedTeam,
  type ModeratedUser,
  SEARCH_PAGE_SIZE,
} from '@goodspoke/core';
import type {
  ModeratedTeamRecord,
  ModeratedUserRecord,
  SearchOptions,
  SearchSortKey,
} from '../db/ModerationRepository';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { runAdminTransaction } from './adminTransaction';
import { buildPage, type Page } from './pagination';
import { applyTeamName } from './teamNames';

function toModeratedUser(record: ModeratedUserRecord): ModeratedUser {
  return {
    id: record.id,
    authSubject: record.authSubject,
    displayName: record.displayName,
    email: record.email,
    role: record.role,
    createdAt: record.createdAt,
    teamName: record.teamName,
    monthKm: convertMetersToKm(record.monthMeters),
    allTimeKm: convertMetersToKm(record.allTimeMeters),
    journeyCount: record.journeyCount,
  };
}

function toModeratedTeam(record: ModeratedTeamRecord): ModeratedTeam {
  const { id, name, captainName, memberCount, allTimeMeters } = record;
  return { id, name, captainName, memberCount, allTimeKm: convertMetersToKm(allTimeMeters) };
}

function buildSearchPage<Row extends SearchSortKey, Item>(
  rows: Row[],
  convertRow: (row: Row) => Item,
): Page<Item> {
  const { items, nextCursor } = buildPage(
    rows,
    SEARCH_PAGE_SIZE,
    ({ isInfixMatch, searchText, id }) => ({ isInfixMatch, searchText, id }),
  );
  return { items: items.map(convertRow), nextCursor };
}

function throwUserNotFound(userId: string): never {
  throw new ApiError(404, {
    code: 'user_not_found',
    message: `userId ${userId} not found`,
    userMessage: 'We couldn’t find that rider. They may have deleted their account.',
  });
}

export async function searchUsers(
  { database, clock }: Dependencies,
  options: SearchOptions,
): Promise<Page<ModeratedUser>> {
  const month = getMonth(clock.getTimeMs());
  const rows = await database.moderation.searchUsers(options, SEARCH_PAGE_SIZE + 1, month);
  return buildSearchPage(rows, toModeratedUser);
}

export async function getModeratedUser(
  { database, clock }: Dependencies,
  userId: string,
): Promise<ModeratedUser> {
  const record = await database.moderation.findUser(userId, getMonth(clock.getTimeMs()));
  return toModeratedUser(record ?? throwUserNotFound(userId));
}

export async function renameUserAsAdmin(
  dependencies: Dependencies,
  actorId: string,
  userId: string,
  displayName: string,
): Promise<ModeratedUser> {
  await runAdminTransaction(dependencies, actorId, async ({ users, recordAction }) => {
    await users.lockById(userId);
    const user = (await users.findById(userId)) ?? throwUserNotFound(userId);
    if (user.displayName === displayName) return;
    await users.updateUser({ ...user, displayName });
    await recordAction('user_renamed', {}, userId);
  });
  return getModeratedUser(dependencies, userId);
}

export async function searchTeams(
  { database }: Dependencies,
  options: SearchOptions,
): Promise<Page<ModeratedTeam>> {
  const rows = await database.moderation.searchTeams(options, SEARCH_PAGE_SIZE + 1);
  return buildSearchPage(rows, toModeratedTeam);
}

export function renameTeamAsAdmin(
  dependencies: Dependencies,
  actorId: string,
  teamId: string,
  name: string,
): Promise<ModeratedTeam> {
  return runAdminTransaction(dependencies, actorId, async (transaction) => {
    const previousTeam = await transaction.teams.lockById(teamId);
    await applyTeamName(transaction, teamId, name);
    if (previousTeam?.name !== name) await transaction.recordAction('team_renamed', { teamId });
    return toModeratedTeam(await transaction.moderation.getTeam(teamId));
  });
}
