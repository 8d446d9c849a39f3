import { z } from 'zod';

export const trailSchema = z.object({
  /** A hash of the segments' content. */
  version: z.string(),
  segments: z.array(z.object({ id: z.int(), polyline: z.string() })).min(1),
});
export type Trail = z.infer<typeof trailSchema>;

export function listTrailPolylines(trail: Trail): string[] {
  return trail.segments.map((segment) => segment.polyline);
}
