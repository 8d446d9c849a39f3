import type { TrailIndex } from '@goodspoke/core';
import { ApiClient } from '../api/ApiClient';
import { TokenStore } from '../api/TokenStore';
import { GuideRepository } from '../offline/GuideRepository';
import { JourneyRepository } from '../offline/JourneyRepository';
import { JsonStorage } from '../offline/JsonStorage';
import { RecordingRepository } from '../offline/RecordingRepository';
import { TrailRepository } from '../offline/TrailRepository';
import type { PlatformServices } from '../platform/PlatformServices';
import { TrailCache } from '../sync/TrailCache';
import { UploadQueue } from '../sync/UploadQueue';
import { RideRecorder } from '../tracking/RideRecorder';
import { SaveQueue } from '../tracking/SaveQueue';
import { TrackingController } from '../tracking/TrackingController';

/** The app's long-lived objects. None depends on React or Redux. */
export interface AppServices {
  platform: PlatformServices;
  apiClient: ApiClient;
  storage: JsonStorage;
  journeys: JourneyRepository;
  recordings: RecordingRepository;
  guide: GuideRepository;
  trailCache: TrailCache;
  uploadQueue: UploadQueue;
  saveQueue: SaveQueue;
  recorder: RideRecorder;
  tracking: TrackingController;
}

export function createAppServices(platform: PlatformServices): AppServices {
  const { clock, database } = platform;
  const apiClient = new ApiClient(platform, new TokenStore(platform.secureStorage, clock));
  const storage = new JsonStorage(platform.storage);
  const journeys = new JourneyRepository(database);
  const recordings = new RecordingRepository(database);
  const trailCache = new TrailCache(apiClient, new TrailRepository(database));
  const uploadQueue = new UploadQueue(apiClient, journeys, clock);
  const saveQueue = new SaveQueue(clock);
  const getTrailIndex = (): TrailIndex => trailCache.getTrailIndex();
  const recorder = new RideRecorder({ recordings, journeys, saveQueue, clock, getTrailIndex });
  const tracking = new TrackingController({
    platform,
    storage,
    recorder,
    saveQueue,
    getTrailIndex,
    uploadPendingJourneys: () => uploadQueue.processQueue(),
  });
  return {
    platform,
    apiClient,
    storage,
    journeys,
    recordings,
    guide: new GuideRepository(database),
    trailCache,
    uploadQueue,
    saveQueue,
    recorder,
    tracking,
  };
}
