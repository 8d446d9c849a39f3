import type { Dependencies } from '@goodspoke/server/src/dependencies';
import type { DemoUsers } from './seedUsers';

export function seedPrizes(_dependencies: Dependencies, _users: DemoUsers): Promise<void> {
  return Promise.resolve();
}
