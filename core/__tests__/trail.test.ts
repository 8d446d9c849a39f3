import { BUNDLED_LAP_ROUTE } from '@goodspoke/dev/simulator/lapRoute';
import CheapRuler from 'cheap-ruler';
import fc from 'fast-check';
import {
  BUNDLED_TRAIL,
  findEndPlaces,
  measureLineMeters,
  offsetCoordinate,
  TrailIndex,
} from '../src';

test('the bundled line is a 48 to 52 km lap from Cowes', () => {
  expect(Math.abs(measureLineMeters(BUNDLED_LAP_ROUTE) - 50_000)).toBeLessThan(2000);
  expect(findEndPlaces(BUNDLED_LAP_ROUTE)).toEqual({ startPlace: 'Cowes', endPlace: 'Cowes' });
});

test('findEndPlaces returns null beyond 3 km', () => {
  expect(findEndPlaces([{ lat: 50.9, lon: -1.4 }])).toEqual({ startPlace: null, endPlace: null });
});

test('isOnTrail agrees with a linear scan', () => {
  const trailIndex = new TrailIndex(BUNDLED_TRAIL);
  const ruler = new CheapRuler(50.69, 'meters');
  const line = BUNDLED_LAP_ROUTE.map(({ lat, lon }) => [lon, lat]);
  const offsetArbitrary = fc.integer({ min: -80, max: 80 });
  fc.assert(
    fc.property(
      fc.constantFrom(...BUNDLED_LAP_ROUTE),
      offsetArbitrary,
      offsetArbitrary,
      (vertex, eastMeters, northMeters) => {
        const { lat, lon } = offsetCoordinate(vertex, eastMeters, northMeters);
        const distanceMeters = ruler.distance(
          [lon, lat],
          ruler.pointOnLine(line, [lon, lat]).point,
        );
        fc.pre(Math.abs(distanceMeters - 40) > 0.05);
        expect(trailIndex.isOnTrail({ lat, lon })).toBe(distanceMeters < 40);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
