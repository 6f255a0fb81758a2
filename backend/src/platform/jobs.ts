import { lte } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Db } from './database';
import { databaseError } from './database/errors';
import { jobRuns } from './tables';
import { after, SECOND, type Clock } from './time';

const TICK = 20 * SECOND;

export interface JobRun {
  db: Db;
  now: Date;
  /** Aborted when the server stops; a long job checks it between batches. */
  signal: AbortSignal;
}

interface Job {
  name: string;
  intervalMs: number;
  run(run: JobRun): Promise<void>;
}

/** Periodic work. Each due run is claimed in the database, so only one server starts it. */
export class Jobs {
  private readonly jobs: Job[] = [];
  private readonly stopping = new AbortController();
  private readonly running = new Map<string, Promise<void>>();
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
    private readonly log: FastifyBaseLogger,
  ) {}

  every(name: string, intervalMs: number, run: Job['run']): void {
    this.jobs.push({ name, intervalMs, run });
  }

  start(): void {
    void this.runDue();
    this.timer = setInterval(() => void this.runDue(), TICK);
  }

  async runDue(): Promise<void> {
    for (const job of this.jobs.filter(({ name }) => !this.running.has(name))) {
      const run = this.claimAndRun(job)
        .catch((error: unknown) =>
          this.log.error({ err: databaseError(error) ?? error, job: job.name }, 'job failed'),
        )
        .finally(() => this.running.delete(job.name));
      this.running.set(job.name, run);
    }
    await Promise.all(this.running.values());
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.stopping.abort();
    await Promise.all(this.running.values());
  }

  private async claimAndRun({ name, intervalMs, run }: Job): Promise<void> {
    const now = this.clock();
    const dueAt = after(now, intervalMs);
    const claimed = await this.db
      .insert(jobRuns)
      .values({ name, dueAt })
      .onConflictDoUpdate({
        target: jobRuns.name,
        set: { dueAt },
        setWhere: lte(jobRuns.dueAt, now),
      })
      .returning();
    if (claimed.length > 0) await run({ db: this.db, now, signal: this.stopping.signal });
  }
}
