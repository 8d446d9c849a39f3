import { journeyPageSchema } from '@goodspoke/core';
import type { ApiClient } from '../api/ApiClient';
import type { JourneyRepository, JourneySortKey } from '../offline/JourneyRepository';
import type { UploadQueue } from './UploadQueue';

export interface HistoryPosition {
  cursor: string;
  /** The last journey of the previous page. */
  before: JourneySortKey;
}

interface HistoryServices {
  apiClient: ApiClient;
  journeys: JourneyRepository;
  uploadQueue: UploadQueue;
}

/** Copies one page of the server's history into SQLite, and returns the next page's position. */
export async function downloadHistoryPage(
  services: HistoryServices,
  userId: string,
  position: HistoryPosition | null,
): Promise<HistoryPosition | null> {
  const { apiClient, uploadQueue } = services;
  const { completedTaskCount } = uploadQueue;
  // A page requested before an upload or deletion completed would undo it locally.
  const isPageStale = (): boolean => uploadQueue.completedTaskCount !== completedTaskCount;

  const { journeys, nextCursor } = await apiClient.requestJson(userId, {
    path: '/journeys',
    query: { cursor: position?.cursor },
    schema: journeyPageSchema,
  });
  // The account and its local data may have been deleted while the request ran.
  if (!uploadQueue.isActiveUser(userId)) return null;
  if (!isPageStale()) {
    await services.journeys.storeServerPage(
      userId,
      position?.before ?? null,
      journeys,
      nextCursor === null,
    );
  }
  if (isPageStale()) return downloadHistoryPage(services, userId, position);

  const lastJourney = journeys.at(-1);
  return nextCursor && lastJourney
    ? { cursor: nextCursor, before: { startedAt: lastJourney.startedAt, id: lastJourney.id } }
    : null;
}
