import type { Dependencies } from '../dependencies';

export function installStarterGuide(_dependencies: Dependencies): Promise<void> {
  return Promise.resolve();
}
