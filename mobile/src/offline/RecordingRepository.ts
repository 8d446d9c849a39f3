import type { JourneySource, TrackPoint } from '@goodspoke/core';
import type { SqlDatabase, SqlStatement } from '../platform/storage';

/** A ride from its start until it is saved as journeys or discarded. */
export interface Recording {
  id: string;
  userId: string;
  source: JourneySource;
  startedAtMs: number;
  /** True once the rider has stopped and the summary awaits an answer. */
  isStopped: boolean;
}

export function buildRecordingDeletion(recordingId: string): SqlStatement[] {
  return [
    ['DELETE FROM track_points WHERE recording_id = ?', [recordingId]],
    ['DELETE FROM recordings WHERE id = ?', [recordingId]],
  ];
}

export class RecordingRepository {
  constructor(private readonly database: SqlDatabase) {}

  /** Upserts `recording` and appends `points`. Idempotent, so a failed call can be repeated. */
  writeRecording(
    { id, userId, source, startedAtMs, isStopped }: Recording,
    points: TrackPoint[],
  ): Promise<void> {
    return this.database.executeBatch([
      [
        'INSERT OR REPLACE INTO recordings VALUES (?, ?, ?, ?, ?)',
        [id, userId, source, startedAtMs, Number(isStopped)],
      ],
      ...points.map(({ t, lat, lon, accuracyM, speedMs }): SqlStatement => [
        'INSERT OR REPLACE INTO track_points VALUES (?, ?, ?, ?, ?, ?)',
        [id, t, lat, lon, accuracyM, speedMs],
      ]),
    ]);
  }

  /** Returns the user's recordings, oldest first. */
  async listByUser(userId: string): Promise<Recording[]> {
    const rows = await this.database.queryRows<Recording>(
      `SELECT id, user_id AS userId, source, started_at_ms AS startedAtMs, is_stopped AS isStopped
       FROM recordings WHERE user_id = ? ORDER BY started_at_ms`,
      [userId],
    );
    return rows.map((row) => ({ ...row, isStopped: Boolean(row.isStopped) }));
  }

  listPoints(recordingId: string): Promise<TrackPoint[]> {
    return this.database.queryRows(
      `SELECT t, lat, lon, accuracy_m AS accuracyM, speed_ms AS speedMs
       FROM track_points WHERE recording_id = ? ORDER BY t`,
      [recordingId],
    );
  }

  deleteRecording(recordingId: string): Promise<void> {
    return this.database.executeBatch(buildRecordingDeletion(recordingId));
  }

  deleteByUser(userId: string): Promise<void> {
    return this.database.executeBatch([
      [
        'DELETE FROM track_points WHERE recording_id IN (SELECT id FROM recordings WHERE user_id = ?)',
        [userId],
      ],
      ['DELETE FROM recordings WHERE user_id = ?', [userId]],
    ]);
  }
}
