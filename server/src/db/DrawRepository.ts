import {
  DISTANCE_DRAW_MIN_METERS,
  type DrawKey,
  type DrawKind,
  type DrawSummary,
  MAX_USUAL_SPEED_METERS_PER_SECOND,
  MIN_USUAL_SPEED_METERS_PER_SECOND,
  type Month,
  TOP_DRAW_MAX_RANK,
} from '@goodspoke/core';
import { buildSelectList, type SqlClient } from './SqlClient';

export interface DrawRecord extends DrawKey {
  organiserId: string | null;
  drawnAt: string;
}

export interface EntryRecord<UserId = string> {
  userId: UserId;
  displayName: string | null;
  meters: number;
}

export interface RedrawRecord {
  prizeId: string;
  previousWinnerId: string | null;
  organiserId: string | null;
  reason: string;
  redrawnAt: string;
}

interface RedrawWithNames extends RedrawRecord {
  previousWinnerName: string | null;
  organiserName: string | null;
}

const DRAW_FIELDS = ['month', 'draw', 'organiserId', 'drawnAt'] as const;
const REDRAW_FIELDS = [
  'prizeId',
  'previousWinnerId',
  'organiserId',
  'reason',
  'redrawnAt',
] as const;

/** The lowest total that enters each draw in month $1. The 20th total admits every tie at rank 20. */
const MIN_METERS_EXPRESSIONS: Record<DrawKind, string> = {
  top20: `greatest(1, (SELECT meters FROM user_totals WHERE period = $1
    ORDER BY meters DESC OFFSET ${TOP_DRAW_MAX_RANK - 1} LIMIT 1))`,
  min10km: String(DISTANCE_DRAW_MIN_METERS),
};

export class DrawRepository {
  constructor(private readonly sql: SqlClient) {}

  /** Serialises draws, redraws and prize edits until the transaction ends. */
  async lockDraws(): Promise<void> {
    await this.sql.executeStatement("SELECT pg_advisory_xact_lock('draws'::regclass::bigint)");
  }

  /** Locks the users against deletion. Returns false if any of them no longer exists. */
  async lockEntrants(userIds: string[]): Promise<boolean> {
    const lockedCount = await this.sql.executeStatement(
      'SELECT FROM users WHERE id IN (SELECT unnest($1::uuid[])) FOR KEY SHARE',
      [userIds],
    );
    return lockedCount === userIds.length;
  }

  findDraw({
    month,
    draw,
  }: DrawKey): Promise<(DrawRecord & { organiserName: string | null }) | null> {
    return this.sql.queryFirstRow(
      `SELECT ${buildSelectList('draws', DRAW_FIELDS)}, display_name AS "organiserName"
       FROM draws LEFT JOIN users ON users.id = organiser_id WHERE month = $1 AND draw = $2`,
      [month, draw],
    );
  }

  /** Returns one row for each draw that has prizes. */
  listSummaries(): Promise<(DrawKey & DrawSummary)[]> {
    return this.sql.queryRows(
      `SELECT month, draw, count(*) AS "prizeCount", drawn_at AS "drawnAt"
       FROM prizes LEFT JOIN draws USING (month, draw) GROUP BY month, draw, drawn_at`,
    );
  }

  /** Returns the users whose current totals qualify, highest first. */
  listLiveEntries({ month, draw }: DrawKey): Promise<EntryRecord[]> {
    return this.sql.queryRows(
      `SELECT user_id AS "userId", display_name AS "displayName", meters
       FROM user_totals JOIN users ON users.id = user_id
       WHERE period = $1 AND meters >= ${MIN_METERS_EXPRESSIONS[draw]}
       ORDER BY meters DESC, user_id`,
      [month],
    );
  }

  listStoredEntries({ month, draw }: DrawKey): Promise<EntryRecord<string | null>[]> {
    return this.sql.queryRows(
      `SELECT user_id AS "userId", display_name AS "displayName", meters
       FROM draw_entries LEFT JOIN users ON users.id = user_id
       WHERE month = $1 AND draw = $2 ORDER BY entry_index`,
      [month, draw],
    );
  }

  /** Returns the stored pool without deleted accounts, in no particular order. */
  async listStoredEntrantIds({ month, draw }: DrawKey): Promise<string[]> {
    // One value, because the driver's cost per row would dominate a large pool.
    const { userIds } = await this.sql.queryRequiredRow<{ userIds: string | null }>(
      `SELECT string_agg(user_id::text, ',') AS "userIds" FROM draw_entries WHERE month = $1 AND draw = $2`,
      [month, draw],
    );
    return userIds?.split(',') ?? [];
  }

  /** The predicate matches the partial index `journeys_unusual_speed_idx`. */
  async listUnusualSpeedUserIds(month: Month): Promise<string[]> {
    const rows = await this.sql.queryRows<{ userId: string }>(
      `SELECT DISTINCT user_id AS "userId" FROM journeys
       WHERE month = $1 AND status = 'synced' AND NOT is_late_upload AND total_meters
         NOT BETWEEN ${MIN_USUAL_SPEED_METERS_PER_SECOND} * extract(epoch FROM ended_at - started_at)
         AND ${MAX_USUAL_SPEED_METERS_PER_SECOND} * extract(epoch FROM ended_at - started_at)`,
      [month],
    );
    return rows.map((row) => row.userId);
  }

  async insertDraw(record: DrawRecord, entries: EntryRecord[]): Promise<void> {
    await this.sql.insertRecord('draws', DRAW_FIELDS, record);
    await this.sql.executeStatement(
      `INSERT INTO draw_entries (month, draw, user_id, meters, entry_index)
       SELECT $1, $2, * FROM unnest($3::uuid[], $4::bigint[]) WITH ORDINALITY`,
      [
        record.month,
        record.draw,
        entries.map((entry) => entry.userId),
        entries.map((entry) => entry.meters),
      ],
    );
  }

  /** Returns the redraws of all of a draw's prizes, oldest first. */
  listRedraws({ month, draw }: DrawKey): Promise<RedrawWithNames[]> {
    return this.sql.queryRows(
      `SELECT ${buildSelectList('redraws', REDRAW_FIELDS)},
         (SELECT display_name FROM users WHERE id = previous_winner_id) AS "previousWinnerName",
         (SELECT display_name FROM users WHERE id = organiser_id) AS "organiserName"
       FROM redraws JOIN prizes ON prizes.id = prize_id
       WHERE month = $1 AND draw = $2 ORDER BY redraws.id`,
      [month, draw],
    );
  }

  async insertRedraw(record: RedrawRecord): Promise<void> {
    await this.sql.insertRecord('redraws', REDRAW_FIELDS, record);
  }
}
