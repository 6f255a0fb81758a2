import type { FastifyBaseLogger } from 'fastify';
import type { Db } from '../../platform/database';
import type { Clock } from '../../platform/time';
import { recordReport, type Occasion } from './ledger';
import { keyOf, listDue, listSubscriptions } from './queries';
import { InvalidReceipt, StoreUnavailable, type StoreGateway, type StoreReport } from './report';
import type { Stores } from './store-settings';
import type { SubscriptionRow } from './tables';

/** A sweep runs each minute; this keeps it far inside Google's quota of 3,000 calls a minute. */
const MOST_PER_SWEEP = 500;
const AT_ONCE = 5;

/** Brings the ledger up to date with the stores. Never call it inside a transaction. */
export class StoreChecks {
  constructor(
    private readonly db: Db,
    private readonly stores: Stores,
    private readonly clock: Clock,
    private readonly log: FastifyBaseLogger,
  ) {}

  /** Records first, so that nothing is acknowledged which has not been delivered. */
  async record(report: StoreReport, occasion: Omit<Occasion, 'now'>) {
    const row = await recordReport(this.db, report, { ...occasion, now: this.clock() });
    // On failure the row is already due for another check, which acknowledges again.
    if (row) await report.acknowledge?.().catch((error: unknown) => this.warn(error));
    return row;
  }

  /** Gives false when a store did not answer. */
  async checkMember(userId: string): Promise<boolean> {
    let allAnswered = true;
    for (const row of await listSubscriptions(this.db, userId)) {
      if (row.record.retiredAt === null && !(await this.check(row, 'refresh'))) allAnswered = false;
    }
    return allAnswered;
  }

  /** Finds renewals, refunds and lapses that no notification told of. */
  async sweep(signal: AbortSignal): Promise<void> {
    const due = await listDue(this.db, this.clock(), MOST_PER_SWEEP);
    while (due.length > 0 && !signal.aborted) {
      await Promise.all(due.splice(0, AT_ONCE).map((row) => this.check(row, 'sweep')));
    }
  }

  private async check(row: SubscriptionRow, cause: string): Promise<boolean> {
    const key = keyOf(row);
    const gateway: StoreGateway | undefined = this.stores[key.store];
    const report = await gateway?.readAgain?.(key).catch((error: unknown) => this.warn(error));
    if (report) {
      await this.record(report, { cause });
      return true;
    }
    // The record stands, but its dates may have passed, which belongs in the history.
    const isUnanswered = key.store !== 'local';
    await this.record({ key, events: [], isUnanswered }, { cause: 'time passed' });
    return !isUnanswered;
  }

  private warn(error: unknown): undefined {
    if (!(error instanceof StoreUnavailable || error instanceof InvalidReceipt)) throw error;
    this.log.warn({ err: error }, 'store call failed');
  }
}
