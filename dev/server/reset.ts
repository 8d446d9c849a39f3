import { runCommand } from '@goodspoke/server/src/cli/runCommand';
import { getDevDatabaseUrl } from './databases';
import { prepareDevDatabase } from './devState';

runCommand(async () => {
  await prepareDevDatabase(getDevDatabaseUrl(), true);
  console.log('The demo data and the clock are reset.');
});
