import { runDatabaseCommand } from './globalSetup.mjs';

export default function dropTestDatabases() {
  runDatabaseCommand('drop-all');
}
