import { setTimeout as waitFor } from 'node:timers/promises';
import type { MailJob } from '../db/MailJobRepository';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { composeMail, type MailContent } from '../mail/composeMail';
import { buildDataExportMail } from './dataExport';
import { buildReportMail } from './reportMail';
import { buildWinnerMail } from './winnerMail';

const POLL_INTERVAL_MS = 1000;
const BATCH_SIZE = 5;

/** Returns null if the mail no longer applies, as when its user has been deleted. */
function buildMailContent(dependencies: Dependencies, job: MailJob): Promise<MailContent | null> {
  switch (job.kind) {
    case 'data_export':
      return buildDataExportMail(dependencies, job.userId);
    case 'funder_report':
      return buildReportMail(dependencies, job.userId);
    case 'prize_winner':
      return buildWinnerMail(dependencies, job.userId, job.prizeId);
  }
}

/** Sends one batch of due jobs. Delivery is at least once: a crash after sending repeats the mail. */
async function deliverQueuedMail(dependencies: Dependencies): Promise<void> {
  const { database, mailer, config, logger } = dependencies;
  await database.mailJobs.releaseTimedOutJobs();
  for (const { id, data } of await database.mailJobs.claimJobs(BATCH_SIZE)) {
    let shouldRetry = false;
    try {
      const content = await buildMailContent(dependencies, data);
      if (content) await mailer.sendMail(composeMail(config.organiser, content));
    } catch (error) {
      shouldRetry = !(error instanceof ApiError && error.code === 'recipient_refused');
      logger.warn({ error, kind: data.kind, shouldRetry }, 'mail job failed');
    }
    await (shouldRetry ? database.mailJobs.scheduleRetry(id) : database.mailJobs.deleteJob(id));
  }
}

/** Polls the queue. The returned function stops the worker after its current batch. */
export function startMailWorker(dependencies: Dependencies): () => Promise<void> {
  const abortController = new AbortController();
  const { signal } = abortController;

  async function pollQueue(): Promise<void> {
    while (await waitFor(POLL_INTERVAL_MS, true, { signal }).catch(() => false)) {
      await deliverQueuedMail(dependencies).catch((error: unknown) =>
        dependencies.logger.warn({ error }, 'mail queue poll failed'),
      );
    }
  }

  const polling = pollQueue();
  return () => {
    abortController.abort();
    return polling;
  };
}
