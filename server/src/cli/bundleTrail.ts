import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describeTrail, readTrailFile } from '../geoFiles/trailFile';
import { SERVER_DIRECTORY } from '../paths';
import { getSingleArgument, resolveArgumentPath, runCommand } from './runCommand';

const BUNDLED_LINE_PATH = path.join(SERVER_DIRECTORY, '../core/src/trail/bundledLine.json');

runCommand(async () => {
  const filePath = getSingleArgument(process.argv.slice(2), 'npm run trail:bundle -- FILE');
  const trail = await readTrailFile(resolveArgumentPath(filePath));
  await writeFile(BUNDLED_LINE_PATH, `${JSON.stringify(trail, null, 2)}\n`);
  console.log(`Bundled ${describeTrail(trail)}`);
});
