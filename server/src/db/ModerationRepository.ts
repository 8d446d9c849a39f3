import type { ModeratedTeam, ModeratedUser, Month } from '@goodspoke/core';
import { buildSelectList, type SqlClient } from './SqlClient';
import { ALL_TIME_PERIOD } from './TotalRepository';

export interface ModeratedUserRecord extends Omit<ModeratedUser, 'monthKm' | 'allTimeKm'> {
  monthMeters: number;
  allTimeMeters: number;
}

export interface ModeratedTeamRecord extends Omit<ModeratedTeam, 'allTimeKm'> {
  allTimeMeters: number;
}

/** Prefix matches sort first, so that a short name is not buried among names that contain it. */
export interface SearchSortKey {
  isInfixMatch: boolean;
  searchText: string;
  id: string;
}

export interface SearchOptions {
  /** Matched as a literal substring. An empty one matches every row. */
  query: string;
  cursor: SearchSortKey | null;
}

const USER_FIELDS = ['id', 'authSubject', 'displayName', 'email', 'role', 'createdAt'] as const;
const USER_COLUMNS = `${buildSelectList('users', USER_FIELDS)},
  (SELECT name FROM memberships JOIN teams ON teams.id = team_id
   WHERE user_id = users.id AND left_at IS NULL) AS "teamName",
  coalesce((SELECT meters FROM user_totals WHERE user_id = users.id AND period = $1), 0) AS "monthMeters",
  coalesce(total.meters, 0) AS "allTimeMeters",
  coalesce(total.journey_count, 0) AS "journeyCount"`;
const USER_TOTAL_JOIN = `
  LEFT JOIN user_totals AS total ON total.user_id = users.id AND total.period = '${ALL_TIME_PERIOD}'`;

const TEAM_COLUMNS = `teams.id, teams.name,
  (SELECT display_name FROM users WHERE id = teams.captain_id) AS "captainName",
  (SELECT count(*) FROM memberships WHERE team_id = teams.id AND left_at IS NULL) AS "memberCount",
  coalesce((SELECT meters FROM team_totals WHERE team_id = teams.id AND period = $1), 0) AS "allTimeMeters"`;

// Escaping follows folding, which turns a full-width ％ into %.
const ESCAPED_QUERY = String.raw`regexp_replace(fold_search_text($2), '[\\%_]', '\\\&', 'g')`;
const SORT_COLUMNS = '"isInfixMatch", "searchText"';

/**
 * Builds a FROM item with one page of `tableName`. `$2` to `$6` are `listSearchValues`. Each kind of
 * match is read separately, so that a frequent one stops after a page of the sort index.
 */
function buildSearchSubquery(tableName: 'users' | 'teams'): string {
  const selectMatches = (isInfixMatch: boolean, condition: string): string => `
    SELECT *, ${isInfixMatch} AS "isInfixMatch", search_text COLLATE "C" AS "searchText"
    FROM ${tableName} WHERE ${condition} AND ($6::uuid IS NULL OR $4::boolean < ${isInfixMatch}
      OR $4 = ${isInfixMatch} AND (search_text COLLATE "C", id) > ($5, $6))
    ORDER BY "searchText", id LIMIT $3`;
  const isPrefixMatch = `search_text LIKE ${ESCAPED_QUERY} || '%'`;
  const isNeededInfixMatch = `(SELECT count(*) FROM prefix_matches) < $3
    AND search_text LIKE '%' || ${ESCAPED_QUERY} || '%' AND NOT ${isPrefixMatch}`;
  return `(
    WITH prefix_matches AS (${selectMatches(false, isPrefixMatch)})
    SELECT * FROM prefix_matches UNION ALL (${selectMatches(true, isNeededInfixMatch)})
    ORDER BY ${SORT_COLUMNS}, id LIMIT $3
  ) AS ${tableName}`;
}

function listSearchValues({ query, cursor }: SearchOptions, limit: number): unknown[] {
  return [query, limit, cursor?.isInfixMatch, cursor?.searchText, cursor?.id];
}

export class ModerationRepository {
  constructor(private readonly sql: SqlClient) {}

  findUser(userId: string, month: Month): Promise<ModeratedUserRecord | null> {
    return this.sql.queryFirstRow(
      `SELECT ${USER_COLUMNS} FROM users ${USER_TOTAL_JOIN} WHERE id = $2`,
      [month, userId],
    );
  }

  /** Searches display names, sign-in addresses and contact addresses. */
  searchUsers(
    options: SearchOptions,
    limit: number,
    month: Month,
  ): Promise<(ModeratedUserRecord & SearchSortKey)[]> {
    return this.sql.queryRowsUnprepared(
      `SELECT ${USER_COLUMNS}, ${SORT_COLUMNS} FROM ${buildSearchSubquery('users')} ${USER_TOTAL_JOIN}
       ORDER BY ${SORT_COLUMNS}, id`,
      [month, ...listSearchValues(options, limit)],
    );
  }

  /** The caller holds the team's lock. */
  getTeam(teamId: string): Promise<ModeratedTeamRecord> {
    return this.sql.queryRequiredRow(`SELECT ${TEAM_COLUMNS} FROM teams WHERE id = $2`, [
      ALL_TIME_PERIOD,
      teamId,
    ]);
  }

  searchTeams(
    options: SearchOptions,
    limit: number,
  ): Promise<(ModeratedTeamRecord & SearchSortKey)[]> {
    return this.sql.queryRowsUnprepared(
      `SELECT ${TEAM_COLUMNS}, ${SORT_COLUMNS} FROM ${buildSearchSubquery('teams')}
       ORDER BY ${SORT_COLUMNS}, id`,
      [ALL_TIME_PERIOD, ...listSearchValues(options, limit)],
    );
  }
}
