import { type Coordinate, measureDistanceMeters } from './geometry';

const MAX_PLACE_DISTANCE_METERS = 3000;

export interface Place extends Coordinate {
  name: string;
  kind: 'town' | 'village';
}

export const PLACES: readonly Place[] = [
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

function findNearestPlaceName(coordinate: Coordinate | undefined): string | null {
  if (!coordinate) return null;
  const [nearest] = PLACES.map((candidate) => ({
    name: candidate.name,
    meters: measureDistanceMeters(coordinate, candidate),
  }))
    .filter(({ meters }) => meters <= MAX_PLACE_DISTANCE_METERS)
    .sort((left, right) => left.meters - right.meters);
  return nearest?.name ?? null;
}

/** Names the nearest town or village to each end of `path`. */
export function findEndPlaces(path: readonly Coordinate[]): EndPlaces {
  return { startPlace: findNearestPlaceName(path[0]), endPlace: findNearestPlaceName(path.at(-1)) };
}
