import PgBoss from 'pg-boss';
import type { SqlClient } from './SqlClient';

const QUEUE_NAME = 'mail';
const RETRY_DELAY_SECONDS = 15;
const RETENTION_DAY_COUNT = 30;
/** A job whose worker died is retried after this long. */
const JOB_TIMEOUT_SECONDS = 120;

/** Jobs hold ids only; the address and content are read when the mail is sent. */
export type MailJob =
  | { kind: 'data_export'; userId: string }
  | { kind: 'funder_report'; userId: string }
  | { kind: 'prize_winner'; userId: string; prizeId: string };

/** The durable mail queue. pg-boss runs its SQL on `sql`, so a job commits with its transaction. */
export class MailJobRepository {
  private bossInstance: PgBoss | undefined;

  constructor(private readonly sql: SqlClient) {}

  /** Creates or upgrades pg-boss's schema. */
  async installQueue(): Promise<void> {
    await this.boss.start();
    await this.boss.createQueue(QUEUE_NAME);
    await this.boss.stop({ graceful: false, close: false });
  }

  async enqueueJob(job: MailJob): Promise<void> {
    const jobId = await this.boss.send(QUEUE_NAME, job, {
      retryDelay: RETRY_DELAY_SECONDS,
      retryLimit: (RETENTION_DAY_COUNT * 24 * 3600) / RETRY_DELAY_SECONDS,
      retentionDays: RETENTION_DAY_COUNT,
      expireInSeconds: JOB_TIMEOUT_SECONDS,
    });
    if (!jobId) throw new Error(`pg-boss queue "${QUEUE_NAME}" does not exist`);
  }

  /** Claims due jobs, so that no other process sends them. */
  claimJobs(batchSize: number): Promise<{ id: string; data: MailJob }[]> {
    return this.boss.fetch<MailJob>(QUEUE_NAME, { batchSize });
  }

  async deleteJob(jobId: string): Promise<void> {
    await this.boss.deleteJob(QUEUE_NAME, jobId);
  }

  async scheduleRetry(jobId: string): Promise<void> {
    await this.boss.fail(QUEUE_NAME, jobId);
  }

  async releaseTimedOutJobs(): Promise<void> {
    await this.boss.expire();
  }

  private get boss(): PgBoss {
    this.bossInstance ??= new PgBoss({
      db: {
        executeSql: async (text, values) => ({ rows: await this.sql.queryRows(text, values) }),
      },
      supervise: false,
      schedule: false,
    });
    return this.bossInstance;
  }
}
