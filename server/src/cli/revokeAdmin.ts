import { runRoleCommand } from './runRoleCommand';

runRoleCommand('rider', 'npm run admin:revoke -- EMAIL');
