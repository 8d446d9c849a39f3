import { type Trail, TrailIndex } from '@goodspoke/core';
import type { Database } from '../db/database';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';

interface IndexedTrail {
  trail: Trail;
  trailIndex: TrailIndex;
}

// A version's content never changes, so entries need no invalidation.
const trailCaches = new WeakMap<Database, Map<string, IndexedTrail>>();

async function findTrail(
  database: Database,
  version: string | null | undefined,
): Promise<IndexedTrail | undefined> {
  if (!version) return undefined;
  const cache = trailCaches.get(database) ?? new Map<string, IndexedTrail>();
  trailCaches.set(database, cache);
  if (!cache.has(version)) {
    const trail = await database.trails.findByVersion(version);
    if (trail) cache.set(version, { trail, trailIndex: new TrailIndex(trail) });
  }
  return cache.get(version);
}

/** Returns the published trail `version`, or the current trail if `version` is absent or unknown. */
export async function loadTrail(
  { database }: Dependencies,
  version?: string | null,
): Promise<IndexedTrail> {
  const indexedTrail =
    (await findTrail(database, version)) ??
    (await findTrail(database, await database.trails.findCurrentVersion()));
  if (indexedTrail) return indexedTrail;
  throw new ApiError(503, {
    code: 'trail_not_published',
    message: 'no trail is published; run trail:import',
    userMessage: 'The trail isn’t ready yet. Please try again later.',
  });
}
