import { randomUUID } from 'node:crypto';

export function createMailJobRepository(tables) {
  return {
    enqueueJob: async (data) => tables.insertRow('mailJobs', { id: randomUUID(), data }),
    claimJobs: async (batchSize) => tables.listRows('mailJobs').slice(0, batchSize),
    deleteJob: async (id) => tables.deleteRows('mailJobs', { id }),
    // Claiming leaves a job in the table, so it is always due again.
    scheduleRetry: async () => {},
    releaseTimedOutJobs: async () => {},
  };
}
