import { type Coordinate, measureDistanceMeters } from './geometry';

const MAX_PLACE_DISTANCE_METERS = 3000;
const MAX_TOWN_OFFSET_METERS = 1000;

export interface Place extends Coordinate {
  name: string;
  kind: 'town' | 'village';
}

const PLACES: readonly Place[] = [
  { name: 'Cowes', kind: 'town', lat: 50.7633, lon: -1.2985 },
  { name: 'Newport', kind: 'town', lat: 50.7004, lon: -1.2952 },
  { name: 'Blackwater', kind: 'village', lat: 50.6746, lon: -1.2844 },
  { name: 'Merstone', kind: 'village', lat: 50.6623, lon: -1.2547 },
  { name: 'Newchurch', kind: 'village', lat: 50.67, lon: -1.2096 },
  { name: 'Alverstone', kind: 'village', lat: 50.6669, lon: -1.1839 },
  { name: 'Sandown', kind: 'town', lat: 50.6531, lon: -1.1536 },
  { name: 'Shanklin', kind: 'town', lat: 50.6288, lon: -1.1779 },
  { name: 'Wroxall', kind: 'village', lat: 50.6142, lon: -1.2196 },
  { name: 'Godshill', kind: 'village', lat: 50.6341, lon: -1.2541 },
];

export interface EndPlaces {
  startPlace: string | null;
  endPlace: string | null;
}

function findNearestCandidate<Candidate extends Coordinate>(
  origin: Coordinate,
  candidates: readonly Candidate[],
  maxMeters: number,
): Candidate | undefined {
  return candidates
    .map((candidate) => ({ candidate, meters: measureDistanceMeters(origin, candidate) }))
    .filter(({ meters }) => meters <= maxMeters)
    .sort((left, right) => left.meters - right.meters)[0]?.candidate;
}

function findNearestPlaceName(coordinate: Coordinate | undefined): string | null {
  if (!coordinate) return null;
  return findNearestCandidate(coordinate, PLACES, MAX_PLACE_DISTANCE_METERS)?.name ?? null;
}

/** Names the nearest town or village to each end of `path`. */
export function findEndPlaces(path: readonly Coordinate[]): EndPlaces {
  return { startPlace: findNearestPlaceName(path[0]), endPlace: findNearestPlaceName(path.at(-1)) };
}

/** Returns each town that the trail passes, at the nearest of `vertices`. */
export function listTrailTowns(vertices: readonly Coordinate[]): Place[] {
  return PLACES.filter(({ kind }) => kind === 'town').flatMap((town) => {
    const vertex = findNearestCandidate(town, vertices, MAX_TOWN_OFFSET_METERS);
    return vertex ? { ...town, ...vertex } : [];
  });
}
