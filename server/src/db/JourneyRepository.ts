import type { Journey, Month } from '@goodspoke/core';
import { buildSelectList, type SqlClient } from './SqlClient';

export interface JourneyRecord extends Omit<Journey, 'totalKm' | 'trailKm'> {
  teamId: string | null;
  month: Month;
  totalMeters: number;
  trailMeters: number;
  trailVersion: string;
  uploadedAt: string;
}

const CREDIT_FIELDS = [
  'userId',
  'teamId',
  'month',
  'trailMeters',
  'status',
  'isLateUpload',
] as const;
const JOURNEY_FIELDS = [
  ...CREDIT_FIELDS,
  'id',
  'startedAt',
  'endedAt',
  'source',
  'totalMeters',
  'startPlace',
  'endPlace',
  'rejectReason',
  'polyline',
  'trailVersion',
  'uploadedAt',
] as const;
const CREDIT_COLUMNS = buildSelectList('journeys', CREDIT_FIELDS);
const JOURNEY_COLUMNS = buildSelectList('journeys', JOURNEY_FIELDS);

/** The fields of a journey that determine its effect on totals. */
export type JourneyCredit = Pick<JourneyRecord, (typeof CREDIT_FIELDS)[number]>;
export type JourneySortKey = Pick<JourneyRecord, 'startedAt' | 'id'>;

export class JourneyRepository {
  constructor(private readonly sql: SqlClient) {}

  findById(journeyId: string): Promise<JourneyRecord | null> {
    return this.sql.queryFirstRow(`SELECT ${JOURNEY_COLUMNS} FROM journeys WHERE id = $1`, [
      journeyId,
    ]);
  }

  /** Returns up to `limit` journeys older than `before`, newest first. */
  listByUser(
    userId: string,
    before: JourneySortKey | null,
    limit: number,
  ): Promise<JourneyRecord[]> {
    return this.sql.queryRows(
      `SELECT ${JOURNEY_COLUMNS} FROM journeys
       WHERE user_id = $1 ${before ? 'AND (started_at, id) < ($3, $4)' : ''}
       ORDER BY started_at DESC, id DESC LIMIT $2`,
      before ? [userId, limit, before.startedAt, before.id] : [userId, limit],
    );
  }

  listCreditsByUser(userId: string): Promise<JourneyCredit[]> {
    return this.sql.queryRows(`SELECT ${CREDIT_COLUMNS} FROM journeys WHERE user_id = $1`, [
      userId,
    ]);
  }

  async hasSyncedOverlap(userId: string, startedAt: string, endedAt: string): Promise<boolean> {
    const rowCount = await this.sql.executeStatement(
      `SELECT FROM journeys
       WHERE user_id = $1 AND status = 'synced' AND tstzrange(started_at, ended_at) && tstzrange($2, $3)`,
      [userId, startedAt, endedAt],
    );
    return rowCount > 0;
  }

  /** Returns false if `record.id` is taken. */
  async insertIfAbsent(record: JourneyRecord): Promise<boolean> {
    return (
      (await this.sql.insertRecord(
        'journeys',
        JOURNEY_FIELDS,
        record,
        'ON CONFLICT (id) DO NOTHING',
      )) > 0
    );
  }

  async markRejected(journeyId: string, rejectReason: string): Promise<void> {
    await this.sql.executeStatement(
      "UPDATE journeys SET status = 'rejected', reject_reason = $2 WHERE id = $1",
      [journeyId, rejectReason],
    );
  }

  async deleteById(journeyId: string): Promise<void> {
    await this.sql.executeStatement('DELETE FROM journeys WHERE id = $1', [journeyId]);
  }

  async insertTombstone(userId: string, journeyId: string): Promise<void> {
    await this.sql.executeStatement(
      'INSERT INTO journey_tombstones (user_id, journey_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [userId, journeyId],
    );
  }

  async hasTombstone(userId: string, journeyId: string): Promise<boolean> {
    const rowCount = await this.sql.executeStatement(
      'SELECT FROM journey_tombstones WHERE user_id = $1 AND journey_id = $2',
      [userId, journeyId],
    );
    return rowCount > 0;
  }
}
