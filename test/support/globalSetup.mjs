import { execFileSync } from 'node:child_process';

// A child process, because Jest cannot load node-pg-migrate, which is ESM-only.
export function runDatabaseCommand(commandName) {
  execFileSync(
    process.execPath,
    ['--import', 'tsx', 'test/support/databaseCommand.ts', commandName],
    { stdio: 'inherit' },
  );
}

export default function createTemplateDatabase() {
  process.env.TEST_DATABASE_PREFIX = `goodspoke_test_${process.pid}_`;
  runDatabaseCommand('create-template');
}
