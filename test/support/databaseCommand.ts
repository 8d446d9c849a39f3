import {
  buildDatabaseUrl,
  createDatabaseIfAbsent,
  runMaintenanceQuery,
} from '@goodspoke/dev/server/databases';
import { runCommand } from '@goodspoke/server/src/cli/runCommand';
import { applyMigrations } from '@goodspoke/server/src/db/migrations';
import { buildTestDatabaseName, dropDatabase } from './testDatabase';

const COMMANDS = {
  'create-template': async () => {
    await createDatabaseIfAbsent(buildTestDatabaseName('template'));
    await applyMigrations(buildDatabaseUrl(buildTestDatabaseName('template')));
  },
  'drop-all': async () => {
    const { rows } = await runMaintenanceQuery(
      'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
      [buildTestDatabaseName('')],
    );
    await Promise.all(rows.map(({ datname }) => dropDatabase(datname)));
  },
};

runCommand(COMMANDS[process.argv[2]]);
