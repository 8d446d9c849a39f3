import { BUNDLED_TRAIL, type Trail, TrailIndex, trailSchema } from '@goodspoke/core';
import type { ApiClient } from '../api/ApiClient';
import type { TrailRepository } from '../offline/TrailRepository';
import { Emitter } from '../utils/Emitter';

/** The line that rides are scored against. Sign-in completes only after `refreshTrail` succeeds. */
export class TrailCache {
  readonly changes = new Emitter<Trail>();
  private confirmedTrail: Trail | null = null;
  private trailIndex: TrailIndex | null = null;

  constructor(
    private readonly apiClient: ApiClient,
    private readonly repository: TrailRepository,
  ) {}

  /** Returns false if the server has never confirmed a line to this phone. */
  async restoreTrail(): Promise<boolean> {
    const trail = await this.repository.findTrail();
    if (trail) this.setTrail(trail);
    return trail !== null;
  }

  async refreshTrail(userId: string): Promise<void> {
    const knownTrail = this.confirmedTrail ?? BUNDLED_TRAIL;
    const trail =
      (await this.apiClient.requestJson(userId, {
        path: '/trail',
        headers: { 'If-None-Match': `"${knownTrail.version}"` },
        schema: trailSchema.nullable(),
      })) ?? knownTrail;
    if (trail.version === this.confirmedTrail?.version) return;
    // A confirmed bundled line is stored too, because an app update may bundle a different one.
    await this.repository.replaceTrail(trail);
    this.setTrail(trail);
  }

  getTrailIndex(): TrailIndex {
    if (!this.confirmedTrail) {
      throw new Error('getTrailIndex called before the server confirmed a trail');
    }
    this.trailIndex ??= new TrailIndex(this.confirmedTrail);
    return this.trailIndex;
  }

  private setTrail(trail: Trail): void {
    this.confirmedTrail = trail;
    this.trailIndex = null;
    this.changes.emit(trail);
  }
}
