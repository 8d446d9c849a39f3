import type { Dependencies } from '@goodspoke/server/src/dependencies';
import type { DemoUsers } from './seedUsers';

export function seedTeams(_dependencies: Dependencies, _users: DemoUsers): Promise<void> {
  return Promise.resolve();
}
