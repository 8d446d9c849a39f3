import type { Journey } from '@goodspoke/core';
import type { SqlDatabase, SqlStatement, SqlValue } from '../platform/storage';
import { Emitter } from '../utils/Emitter';
import type { LocalJourney } from './localJourney';
import { buildRecordingDeletion } from './RecordingRepository';

export type JourneySortKey = Pick<Journey, 'startedAt' | 'id'>;

interface JourneyRow {
  journey_json: string;
  local_detail_json: string | null;
}

// Row-value comparison needs SQLite 3.15; Android 7 has 3.9.
const IS_OLDER_THAN_KEY = '(started_at_ms <= ? AND (started_at_ms < ? OR id < ?))';

function bindSortKey(key: JourneySortKey | null, unboundedTimeMs: number): (string | number)[] {
  const timeMs = key ? Date.parse(key.startedAt) : unboundedTimeMs;
  return [timeMs, timeMs, key?.id ?? ''];
}

function parseRow(row: JourneyRow): LocalJourney {
  return {
    ...(JSON.parse(row.journey_json) as Journey),
    localDetail: JSON.parse(row.local_detail_json ?? 'null') as LocalJourney['localDetail'],
  };
}

function bindJourney(journey: Omit<LocalJourney, 'localDetail'>, isOnServer: boolean): SqlValue[] {
  return [
    journey.id,
    journey.userId,
    Date.parse(journey.startedAt),
    journey.status,
    Number(isOnServer),
    JSON.stringify(journey),
  ];
}

function buildLocalInsert({ localDetail, ...journey }: LocalJourney): SqlStatement {
  return [
    'INSERT OR IGNORE INTO journeys VALUES (?, ?, ?, ?, ?, ?, ?)',
    [...bindJourney(journey, false), JSON.stringify(localDetail)],
  ];
}

function buildQueuedDeletion(userId: string, journeyId: string): SqlStatement[] {
  return [
    ['DELETE FROM journeys WHERE id = ? AND user_id = ?', [journeyId, userId]],
    ['INSERT OR IGNORE INTO queued_deletions VALUES (?, ?)', [journeyId, userId]],
  ];
}

/** Keeps the local detail, and skips a journey whose deletion is queued. */
function buildServerUpsert(journey: Journey): SqlStatement {
  return [
    `INSERT OR REPLACE INTO journeys
     SELECT ?, ?, ?, ?, ?, ?, (SELECT local_detail_json FROM journeys WHERE id = ?)
     WHERE NOT EXISTS (SELECT 1 FROM queued_deletions WHERE journey_id = ?)`,
    [...bindJourney(journey, true), journey.id, journey.id],
  ];
}

/** History: a copy of the server's journeys, plus local ones, minus queued deletions. */
export class JourneyRepository {
  readonly changes = new Emitter();

  constructor(private readonly database: SqlDatabase) {}

  /** Returns up to `limit` journeys older than `before`, newest first. */
  listPage(userId: string, before: JourneySortKey | null, limit: number): Promise<LocalJourney[]> {
    return this.selectJourneys(
      `user_id = ? AND ${IS_OLDER_THAN_KEY} ORDER BY started_at_ms DESC, id DESC LIMIT ?`,
      [userId, ...bindSortKey(before, Number.MAX_SAFE_INTEGER), limit],
    );
  }

  listPending(userId: string): Promise<LocalJourney[]> {
    return this.selectJourneys("user_id = ? AND status = 'pending_upload' ORDER BY started_at_ms", [
      userId,
    ]);
  }

  async findById(userId: string, journeyId: string): Promise<LocalJourney | null> {
    return (await this.selectJourneys('user_id = ? AND id = ?', [userId, journeyId]))[0] ?? null;
  }

  async listQueuedDeletionIds(userId: string): Promise<string[]> {
    const rows = await this.database.queryRows<{ journey_id: string }>(
      'SELECT journey_id FROM queued_deletions WHERE user_id = ?',
      [userId],
    );
    return rows.map((row) => row.journey_id);
  }

  /** Atomically replaces a recording and its points with its journeys. */
  insertFromRecording(recordingId: string, journeys: LocalJourney[]): Promise<void> {
    return this.applyChanges([
      ...journeys.map(buildLocalInsert),
      ...buildRecordingDeletion(recordingId),
    ]);
  }

  /** Stores the answer to an upload. Never restores a journey that was removed while the request ran. */
  storeServerJourney(journey: Journey): Promise<void> {
    return this.applyChanges([
      [
        'UPDATE journeys SET status = ?, is_on_server = 1, journey_json = ? WHERE id = ?',
        [journey.status, JSON.stringify(journey), journey.id],
      ],
    ]);
  }

  /** Stores a page, and removes server journeys in the page's range that it no longer lists. */
  storeServerPage(
    userId: string,
    before: JourneySortKey | null,
    journeys: Journey[],
    isLastPage: boolean,
  ): Promise<void> {
    const oldestKey = isLastPage ? null : (journeys.at(-1) ?? null);
    return this.applyChanges([
      [
        `DELETE FROM journeys WHERE user_id = ? AND is_on_server = 1
         AND ${IS_OLDER_THAN_KEY} AND NOT ${IS_OLDER_THAN_KEY}
         AND id NOT IN (${journeys.map(() => '?').join(', ')})`,
        [
          userId,
          ...bindSortKey(before, Number.MAX_SAFE_INTEGER),
          ...bindSortKey(oldestKey, Number.MIN_SAFE_INTEGER),
          ...journeys.map((journey) => journey.id),
        ],
      ],
      ...journeys.map(buildServerUpsert),
    ]);
  }

  /** Records a refusal of the upload; the journey then exists only on this phone. */
  markRejected(
    { localDetail: _localDetail, ...journey }: LocalJourney,
    rejectReason: string,
  ): Promise<void> {
    return this.applyChanges([
      [
        "UPDATE journeys SET status = 'rejected', journey_json = ? WHERE id = ? AND is_on_server = 0",
        [JSON.stringify({ ...journey, status: 'rejected', rejectReason }), journey.id],
      ],
    ]);
  }

  /** Queues the deletion even for a pending journey, whose upload may already have reached the server. */
  queueDeletion(userId: string, journeyId: string): Promise<void> {
    return this.applyChanges(buildQueuedDeletion(userId, journeyId));
  }

  /** Atomically replaces a journey with a pending copy. The server evaluates only a new id again. */
  queueReupload(journey: LocalJourney, newId: string): Promise<void> {
    return this.applyChanges([
      ...buildQueuedDeletion(journey.userId, journey.id),
      buildLocalInsert({ ...journey, id: newId, status: 'pending_upload', rejectReason: null }),
    ]);
  }

  /** Removes a journey that the server has deleted. */
  completeDeletion(journeyId: string): Promise<void> {
    return this.applyChanges([
      ['DELETE FROM journeys WHERE id = ?', [journeyId]],
      ['DELETE FROM queued_deletions WHERE journey_id = ?', [journeyId]],
    ]);
  }

  deleteByUser(userId: string): Promise<void> {
    return this.applyChanges([
      ['DELETE FROM journeys WHERE user_id = ?', [userId]],
      ['DELETE FROM queued_deletions WHERE user_id = ?', [userId]],
    ]);
  }

  private async selectJourneys(
    condition: string,
    values: (string | number)[],
  ): Promise<LocalJourney[]> {
    return (
      await this.database.queryRows<JourneyRow>(
        `SELECT journey_json, local_detail_json FROM journeys WHERE ${condition}`,
        values,
      )
    ).map(parseRow);
  }

  private async applyChanges(statements: SqlStatement[]): Promise<void> {
    await this.database.executeBatch(statements);
    this.changes.emit();
  }
}
