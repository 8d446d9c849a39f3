import { describeTrail, readTrailFile } from '../geoFiles/trailFile';
import { getSingleArgument, resolveArgumentPath, runCommand } from './runCommand';
import { runWithDatabase } from './runWithDatabase';

runCommand(async () => {
  const filePath = getSingleArgument(process.argv.slice(2), 'npm run trail:import -- FILE');
  const trail = await readTrailFile(resolveArgumentPath(filePath));
  await runWithDatabase((database) => database.trails.publishTrail(trail));
  console.log(`Published ${describeTrail(trail)}`);
});
