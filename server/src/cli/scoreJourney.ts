import { parseArgs } from 'node:util';
import {
  BUNDLED_TRAIL,
  convertMetersToKm,
  RideScorer,
  toIsoString,
  TrailIndex,
} from '@goodspoke/core';
import { readGeoFile } from '../geoFiles/geoFile';
import { parseRecording } from '../geoFiles/recording';
import { readTrailFile } from '../geoFiles/trailFile';
import { getSingleArgument, resolveArgumentPath, runCommand } from './runCommand';

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { trail: { type: 'string' } },
  });
  const filePath = getSingleArgument(
    positionals,
    'npm run journey:score -- TRACK.gpx [--trail FILE]',
  );
  const points = parseRecording(await readGeoFile(resolveArgumentPath(filePath)));
  const trail = values.trail
    ? await readTrailFile(resolveArgumentPath(values.trail))
    : BUNDLED_TRAIL;

  const scorer = new RideScorer(new TrailIndex(trail), points[0].t);
  for (const point of points) scorer.addFix(point);
  const journeys = scorer.buildJourneys().map((journey) => ({
    startedAt: toIsoString(journey.startedAtMs),
    endedAt: toIsoString(journey.endedAtMs),
    totalKm: convertMetersToKm(journey.totalMeters),
    trailKm: convertMetersToKm(journey.trailMeters),
  }));
  console.log(JSON.stringify({ journeys }));
});
