import { HOME_TIME_ZONE } from '@student-social/contract/limits';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Context } from '../context.ts';

/** Work done outside a request. It must be safe to run twice. */
export interface Job {
  name: string;
  /** In Namibian time. A scheduled job also runs at start, to catch up on a run that was missed. */
  cron?: string;
  run(ctx: Context, subjectId?: string): Promise<void>;
}

const IDLE_POLL_SECONDS = 30;
/** Servers that start within this time share one catch-up run. */
const CATCH_UP_SECONDS = 60;
const STOP_WAIT_MS = 10_000;

export class JobQueue {
  private readonly boss: PgBoss;
  private readonly workerIds = new Map<string, string>();
  private state: 'running' | 'stopping' | 'stopped' = 'running';

  constructor(
    private readonly pool: pg.Pool,
    log: Logger,
  ) {
    // pg-boss records a late job's outcome without awaiting it, which would crash the process once the pool has closed.
    const executeSql = async (text: string, values: unknown[]): Promise<{ rows: unknown[] }> =>
      this.state === 'stopped' ? { rows: [{ count: 0 }] } : pool.query(text, values);
    this.boss = new PgBoss({ db: { executeSql } });
    this.boss.on('error', (error) => log.error({ err: error }, 'The job queue failed'));
  }

  async start(ctx: Context, jobs: Job[], { schedules }: { schedules: boolean }): Promise<void> {
    await this.boss.start();
    if (!ctx.config.databaseUrl) await this.retryInterrupted();
    for (const job of jobs.filter(({ cron }) => schedules || !cron)) {
      // "stately" allows one waiting and one running, however many servers ask.
      await this.boss.createQueue(job.name, { name: job.name, policy: job.cron ? 'stately' : 'standard' });
      if (job.cron) {
        await this.boss.schedule(job.name, job.cron, {}, { tz: HOME_TIME_ZONE });
        await this.boss.send(job.name, {}, { singletonSeconds: CATCH_UP_SECONDS });
      }
      await this.work(ctx, job);
    }
  }

  async enqueue(job: Job, subjectId: string): Promise<void> {
    await this.boss.send(job.name, { subjectId });
    this.wake(job);
  }

  async stop(): Promise<void> {
    this.state = 'stopping';
    await this.boss.stop({ wait: true, close: false, timeout: STOP_WAIT_MS });
    this.state = 'stopped';
  }

  /** With one server, a job still marked as running at start was cut off. With several, it is retried when it expires. */
  private async retryInterrupted(): Promise<void> {
    const { rows } = await this.pool.query<{ name: string; id: string }>(
      "select name, id from pgboss.job where state = 'active'",
    );
    for (const { name, id } of rows) await this.boss.fail(name, id);
  }

  private async work(ctx: Context, job: Job): Promise<void> {
    const options = { pollingIntervalSeconds: IDLE_POLL_SECONDS };
    const workerId = await this.boss.work<{ subjectId?: string }>(job.name, options, async ([queued]) => {
      if (this.state !== 'running') throw new Error('Fetched as the server stopped, and left for the next');
      try {
        await job.run(ctx, queued?.data.subjectId);
      } catch (error) {
        ctx.log.error({ err: error, job: job.name }, 'A job failed');
        // The queue stores what is thrown, and a failed query carries its values.
        throw new Error('See the server log');
      } finally {
        this.wake(job);
      }
    });
    this.workerIds.set(job.name, workerId);
  }

  private wake(job: Job): void {
    const workerId = this.workerIds.get(job.name);
    if (workerId) this.boss.notifyWorker(workerId);
  }
}
