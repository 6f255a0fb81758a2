import { getMe, type Me } from '@porescore/core/contract/account';
import type { Product } from '@porescore/core/contract/products';
import type { Tabs } from '@/device/tabs';
import { ConnectionLost, isTemporary, NotSaved, Refusal } from '../errors';
import type { Call } from '../http';
import { carryOver, download } from './download';
import { Ledger, type LedgerOptions } from './ledger';
import { predictScan } from './predict';
import { lacksShelfItems, takeProduct } from './records';
import { send } from './send';
import { createView, type View } from './view';
import { costsAScan, type Entry, type Write } from './writes';

const CHECKPOINT_EVERY = 50;
/** Redrawing after every write would double the time of a long replay. */
const REDRAW_MS = 250;
const STUCK_AFTER_ERRORS = 3;
const STORAGE_MESSAGE = 'This could not be saved on your phone. Free some storage and try again.';

/** One second, doubling up to a minute, and spread so that phones do not return together. */
export function retryDelay(failures: number, random = Math.random()): number {
  return Math.min(60_000, 1000 * 2 ** (failures - 1)) * (0.75 + random / 4);
}

export interface EngineOptions extends LedgerOptions {
  /** Bound to this member's session. */
  call: Call;
  tabs: Tabs;
  hasNetwork(): boolean;
  /** Sends what must reach the server ahead of any scan. */
  beforeReplay(): Promise<void>;
  onChange(view: View): void;
  onMember(change: Partial<Me> & Pick<Me, 'id'>): void;
  onScanLimit(): void;
}

/** Shows one member's writes at once, and brings them to the server in order, each exactly once. */
export class SyncEngine {
  view: View;
  private readonly ledger: Ledger;
  private readonly stopped = new AbortController();
  private readonly stopListening: () => void;
  private running: Promise<void> | null = null;
  private isRunWanted = false;
  private isDownloadWanted = true;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private serverErrors = 0;
  private error: Error | null = null;
  private repliesTaken = 0;
  private publishedAt = 0;

  constructor(private readonly options: EngineOptions) {
    this.ledger = new Ledger(options);
    this.view = createView(this.ledger);
    this.stopListening = options.tabs.watch(this.ledger.keys.entry, () => {
      // The tab that made a write may close before it is sent.
      void this.load().then(() => this.ledger.waiting.length > 0 && this.sendSoon());
    });
  }

  async load(): Promise<void> {
    await this.ledger.load().catch(() => (this.error = new NotSaved(STORAGE_MESSAGE)));
    this.publish();
  }

  /** Resolves once the write is stored and shown. It never waits for the network. */
  async add(write: Write, description: string): Promise<void> {
    await this.store(() => this.ledger.append({ write, description }));
    this.sendSoon();
  }

  dismiss(entryId: string): Promise<void> {
    return this.store(() => this.ledger.discard(entryId));
  }

  /** Gives up on a write that the server keeps failing on, so that the rest can go. */
  async skip(entry: Entry): Promise<void> {
    await this.running;
    if (this.ledger.waiting[0]?.id !== entry.id) return;
    await this.refuse(entry, 'The server could not take it, and you chose to skip it.');
    await this.sync();
  }

  /** Takes in a product that was fetched or edited outside the queue, if the phone holds it. */
  async learnProduct<Reply extends Product>(id: string, request: () => Promise<Reply>) {
    const before = this.repliesTaken;
    const product = await request();
    const isLatest = before === this.repliesTaken && !this.stopped.signal.aborted;
    if (isLatest && this.ledger.confirmed.products.has(id)) {
      this.repliesTaken += 1;
      await this.ledger.confirm((records) => takeProduct(records, product, id));
      this.publish();
    }
    return product;
  }

  /** Sends what waits, then downloads if asked. Never rejects: `view.error` says how it went. */
  sync({ refresh = false } = {}): Promise<void> {
    this.isDownloadWanted ||= refresh;
    this.isRunWanted = true;
    this.running ??= Promise.resolve().then(async () => {
      while (this.isRunWanted && !this.stopped.signal.aborted) {
        this.isRunWanted = false;
        await this.attempt();
      }
      this.running = null;
    });
    return this.running;
  }

  stop(): void {
    this.stopped.abort();
    this.stopListening();
    this.ledger.close();
    clearTimeout(this.retry);
  }

  erase(reason: { isAccountDeleted: boolean }): Promise<void> {
    this.stop();
    return this.options.tabs.exclusively(() => this.ledger.erase(reason));
  }

  private sendSoon(): void {
    if (this.retry === undefined) void this.sync();
  }

  private publish(): void {
    if (this.stopped.signal.aborted) return;
    const isStuck = this.serverErrors >= STUCK_AFTER_ERRORS;
    this.view = createView(this.ledger, this.error, isStuck);
    this.publishedAt = Date.now();
    this.options.onChange(this.view);
  }

  private async store(change: () => Promise<void>): Promise<void> {
    await change().catch(() => Promise.reject(new NotSaved(STORAGE_MESSAGE)));
    this.publish();
  }

  private async attempt(): Promise<void> {
    clearTimeout(this.retry);
    this.retry = undefined;
    try {
      if (!this.options.hasNetwork()) throw new ConnectionLost();
      const hold = await this.options.beforeReplay().then(
        () => null,
        (error: Error) => (isTemporary(error) ? error : null),
      );
      await this.options.tabs.exclusively(() => this.exchange(hold));
      if (hold) throw hold;
      this.error = null;
      this.failures = 0;
    } catch (error) {
      this.error = error as Error;
      if (this.options.hasNetwork() && !this.stopped.signal.aborted) {
        this.retry = setTimeout(() => void this.sync(), retryDelay(++this.failures));
      }
    }
    if (this.ledger.waiting.length === 0) this.serverErrors = 0;
    this.publish();
  }

  /** `hold` is why a receipt could not be sent. The server would refuse the scans it pays for. */
  private async exchange(hold: Error | null): Promise<void> {
    const { ledger, options } = this;
    await this.store(() => ledger.load());
    let isAtLimit = false;
    try {
      for (let entry; (entry = ledger.waiting[0]);) {
        if (hold && costsAScan(entry)) throw hold;
        if ((await this.replay(entry)) === 'limit' && !isAtLimit) {
          isAtLimit = true;
          options.onScanLimit();
        }
        if (ledger.unsavedCount % CHECKPOINT_EVERY === 0) await this.checkpointIfPossible();
      }
      if (this.isDownloadWanted || lacksShelfItems(ledger.confirmed)) await this.refresh();
    } finally {
      await this.store(() => ledger.checkpoint());
    }
  }

  /** Full storage must not keep writes from the server. The run's last checkpoint reports it. */
  private async checkpointIfPossible(): Promise<void> {
    await Promise.allSettled([this.store(() => this.ledger.checkpoint())]);
  }

  private async replay(entry: Entry): Promise<'limit' | void> {
    const { call, memberId, onMember } = this.options;
    try {
      const outcome = await send(call, this.ledger.confirmed, entry, this.stopped.signal);
      await this.ledger.confirm(outcome.apply, entry.id);
      this.repliesTaken += 1;
      this.serverErrors = 0;
      // A scan leaves the unsent count in the same step as it joins the server's.
      const isDue = Date.now() - this.publishedAt > REDRAW_MS || this.ledger.waiting.length === 0;
      if (isDue || outcome.scanAllowance) this.publish();
      if (outcome.scanAllowance) onMember({ id: memberId, scanAllowance: outcome.scanAllowance });
    } catch (error) {
      if (!(error instanceof Refusal) || error.status === 401) throw error;
      if (error.status === 500) this.serverErrors += 1;
      if (isTemporary(error)) throw error;
      if (error.status === 402 && entry.write.kind === 'scan') {
        await this.dropScan(entry, entry.write);
      } else {
        await this.refuse(entry, error.message);
      }
      if (error.status === 402) return 'limit';
    }
  }

  /** The product stays, with the member's corrections, so that saves which name it still work. */
  private async dropScan(entry: Entry, scan: Extract<Write, { kind: 'scan' }>): Promise<void> {
    const { costs, ...kept } = scan;
    for (const { write } of this.ledger.waiting) {
      if (write.kind !== 'correct' || write.scanId !== scan.scanId) continue;
      kept.body = { ...kept.body, choices: write.choices };
      kept.score = write.score;
    }
    this.isDownloadWanted = true;
    await this.store(() =>
      this.ledger.replace({ ...entry, write: { ...kept, kind: 'keepProduct' } }),
    );
  }

  private async refuse(entry: Entry, refusal: string): Promise<void> {
    const { write, createdAt } = entry;
    if (write.kind === 'scan' || write.kind === 'keepProduct') {
      const unrecorded = { ...write, kind: 'keepProduct' } as const;
      await this.ledger.confirm((records) => predictScan(records, unrecorded, createdAt));
    }
    this.serverErrors = 0;
    this.isDownloadWanted = true;
    await this.store(() => this.ledger.replace({ ...entry, refusal }));
  }

  /** Only with nothing waiting, so that a download never holds a write that will be shown again. */
  private async refresh(): Promise<void> {
    const { call, onMember } = this.options;
    const { signal } = this.stopped;
    this.isDownloadWanted = false;
    try {
      onMember(await call(getMe, {}, { signal }));
      const fresh = await download(call, signal);
      this.ledger.hasDownloaded = true;
      await this.ledger.confirm((records) => Object.assign(records, carryOver(records, fresh)));
    } catch (error) {
      this.isDownloadWanted = true;
      throw error;
    }
  }
}
