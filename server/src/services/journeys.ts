import {
  convertMetersToKm,
  findRejectReason,
  getMonth,
  getMonthCloseMs,
  HOUR_MS,
  isMonthClosed,
  type Journey,
  JOURNEY_PAGE_SIZE,
  type JourneyUpload,
  REJECT_REASONS,
  toIsoString,
} from '@goodspoke/core';
import type { JourneyRecord, JourneySortKey } from '../db/JourneyRepository';
import type { Repositories } from '../db/repositories';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { measureUpload } from './journeyMeasurement';
import { buildPage, type Page } from './pagination';
import { consumeRateLimit } from './rateLimits';
import { updateTotals } from './totals';
import { lockUser } from './users';

export function toJourney(record: JourneyRecord): Journey {
  return {
    id: record.id,
    userId: record.userId,
    startedAt: record.startedAt,
    endedAt: record.endedAt,
    source: record.source,
    totalKm: convertMetersToKm(record.totalMeters),
    trailKm: convertMetersToKm(record.trailMeters),
    startPlace: record.startPlace,
    endPlace: record.endPlace,
    status: record.status,
    rejectReason: record.rejectReason,
    polyline: record.polyline,
    isLateUpload: record.isLateUpload,
  };
}

export function createJourneyNotFoundError(journeyId: string): ApiError {
  return new ApiError(404, {
    code: 'journey_not_found',
    message: `journeyId ${journeyId} not found`,
    userMessage: 'We couldn’t find that ride.',
  });
}

/** Locks the team that a journey is credited to. Returns null if that team has been deleted. */
export async function lockCreditedTeam(
  { teams }: Repositories,
  teamId: string | null,
): Promise<string | null> {
  return teamId === null ? null : ((await teams.lockByIds([teamId]))[0] ?? null);
}

/** Stores and credits a journey. Idempotent on `upload.id`. */
export async function uploadJourney(
  dependencies: Dependencies,
  userId: string,
  upload: JourneyUpload,
): Promise<{ journey: Journey; isCreated: boolean }> {
  await consumeRateLimit(dependencies, 'uploadsPerUser', userId);
  const measurement = await measureUpload(dependencies, upload);
  const startedAtMs = Date.parse(upload.startedAt);
  const endedAtMs = Date.parse(upload.endedAt);
  const startedAt = toIsoString(startedAtMs);
  const endedAt = toIsoString(endedAtMs);
  const month = getMonth(startedAtMs);

  return dependencies.database.runTransaction(async (transaction) => {
    const { journeys, memberships } = transaction;
    const [, existingRecord, hasTombstone, hasOverlap, teamId] = await Promise.all([
      lockUser(transaction, userId),
      journeys.findById(upload.id),
      journeys.hasTombstone(userId, upload.id),
      journeys.hasSyncedOverlap(userId, startedAt, endedAt),
      memberships.findTeamIdAt(userId, startedAt),
    ]);
    if (existingRecord?.userId === userId) {
      return { journey: toJourney(existingRecord), isCreated: false };
    }
    if (hasTombstone) {
      throw new ApiError(410, {
        code: 'journey_deleted',
        message: `journeyId ${upload.id} has a tombstone`,
        userMessage: 'This ride was deleted.',
      });
    }

    // An on-time upload can commit after the close, so a draw must wait for it.
    const msUntilClose = getMonthCloseMs(month) - dependencies.clock.getTimeMs();
    if (msUntilClose > 0 && msUntilClose < HOUR_MS) await transaction.draws.lockDraws();

    const nowMs = dependencies.clock.getTimeMs();
    const rejectReason =
      findRejectReason({ startedAtMs, endedAtMs, trailMeters: measurement.trailMeters }, nowMs) ??
      (hasOverlap ? REJECT_REASONS.overlap : null);
    const record: JourneyRecord = {
      ...measurement,
      id: upload.id,
      userId,
      teamId: await lockCreditedTeam(transaction, teamId),
      month,
      startedAt,
      endedAt,
      source: upload.source,
      polyline: upload.polyline,
      status: rejectReason === null ? 'synced' : 'rejected',
      rejectReason,
      isLateUpload: isMonthClosed(month, nowMs),
      uploadedAt: toIsoString(nowMs),
    };
    if (!(await journeys.insertIfAbsent(record))) {
      throw new ApiError(409, {
        code: 'journey_id_conflict',
        message: `journeyId ${upload.id} is already in use`,
        userMessage: 'This ride couldn’t be added to your account.',
      });
    }
    await updateTotals(transaction, 'add', [record], nowMs);
    return { journey: toJourney(record), isCreated: true };
  });
}

export async function listJourneys(
  { database }: Dependencies,
  userId: string,
  before: JourneySortKey | null,
): Promise<Page<Journey>> {
  const records = await database.journeys.listByUser(userId, before, JOURNEY_PAGE_SIZE + 1);
  return buildPage(records.map(toJourney), JOURNEY_PAGE_SIZE, ({ startedAt, id }) => ({
    startedAt,
    id,
  }));
}

/** Leaves a tombstone even for an unknown `journeyId`, so that a delayed upload cannot restore it. */
export async function deleteJourney(
  dependencies: Dependencies,
  userId: string,
  journeyId: string,
): Promise<void> {
  await consumeRateLimit(dependencies, 'deletionsPerUser', userId);
  await dependencies.database.runTransaction(async (transaction) => {
    await lockUser(transaction, userId);
    const record = await transaction.journeys.findById(journeyId);
    if (record && record.userId !== userId) throw createJourneyNotFoundError(journeyId);
    await transaction.journeys.insertTombstone(userId, journeyId);
    if (!record) return;
    const teamId = await lockCreditedTeam(transaction, record.teamId);
    await transaction.journeys.deleteById(journeyId);
    await updateTotals(
      transaction,
      'remove',
      [{ ...record, teamId }],
      dependencies.clock.getTimeMs(),
    );
  });
}
