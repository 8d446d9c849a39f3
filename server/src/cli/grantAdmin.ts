import { runRoleCommand } from './runRoleCommand';

runRoleCommand('admin', 'npm run admin:grant -- EMAIL');
