import type { LeaderboardScope, RankOffset } from '@goodspoke/core';
import type { SqlClient } from './SqlClient';
import { buildHigherUserCount } from './totalBuckets';

/** Entries are ordered by `meters` descending, then `refId`. */
export interface LeaderboardSortKey {
  meters: number;
  refId: string;
}

interface LeaderboardEntry extends LeaderboardSortKey {
  /** Null for a user who has not completed Profile setup. */
  name: string | null;
}

export interface RankedEntry extends LeaderboardEntry {
  rank: number;
}

interface EntryPageQuery {
  scope: LeaderboardScope;
  /** A month or ALL_TIME_PERIOD. */
  period: string;
  after: LeaderboardSortKey | null;
  limit: number;
  currentRefId: string | null;
}

interface EntryPage extends RankOffset {
  entries: LeaderboardEntry[];
  currentEntry: RankedEntry | null;
}

/** One statement, so that the page, its offset and the current entry come from one snapshot. */
function buildPageStatement(scope: LeaderboardScope, nameColumn: string): string {
  const higherCount =
    scope === 'user'
      ? buildHigherUserCount('$1', 'entry.meters')
      : '(SELECT count(*) FROM totals WHERE meters > entry.meters)';
  return `
    WITH totals AS NOT MATERIALIZED (
      SELECT ${scope}_id AS "refId", meters,
        (SELECT ${nameColumn} FROM ${scope}s WHERE id = ${scope}_id) AS name
      FROM ${scope}_totals WHERE period = $1 AND meters > 0
    ), page AS (
      SELECT * FROM totals WHERE meters <= $2 AND (meters < $2 OR "refId" > $3)
      ORDER BY meters DESC, "refId" LIMIT $4
    ), first_entry AS MATERIALIZED (
      SELECT ${higherCount} AS higher_count,
        (SELECT count(*) FROM totals WHERE meters = entry.meters AND "refId" < entry."refId") AS tied_count
      FROM (SELECT * FROM page ORDER BY meters DESC, "refId" LIMIT 1) AS entry
    ), current_entry AS (
      SELECT *, ${higherCount} + 1 AS rank
      FROM totals AS entry WHERE "refId" = $5
    )
    SELECT (SELECT coalesce(json_agg(page ORDER BY meters DESC, "refId"), '[]') FROM page) AS entries,
      coalesce((SELECT higher_count FROM first_entry), 0) AS "higherCount",
      coalesce((SELECT higher_count + tied_count FROM first_entry), 0) AS "precedingCount",
      (SELECT to_json(current_entry) FROM current_entry) AS "currentEntry"`;
}

const PAGE_STATEMENTS = {
  user: buildPageStatement('user', 'display_name'),
  team: buildPageStatement('team', 'name'),
};

export class LeaderboardRepository {
  constructor(private readonly sql: SqlClient) {}

  getEntryPage({ scope, period, after, limit, currentRefId }: EntryPageQuery): Promise<EntryPage> {
    return this.sql.queryRequiredRow(PAGE_STATEMENTS[scope], [
      period,
      after?.meters ?? Number.MAX_SAFE_INTEGER,
      after?.refId ?? null,
      limit,
      currentRefId,
    ]);
  }
}
