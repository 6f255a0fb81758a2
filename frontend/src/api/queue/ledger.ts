import { WINDOW_MS } from '@porescore/core/allowance';
import { removeAll, type Storage } from '@/device/storageFormat';
import { createTurns } from '@/lib/turns';
import { createRecords, flatten, type FlatRecords, type Records } from './records';
import { costsAScan, type Entry } from './writes';

const KEPT_SETTLED_IDS = 200;

export interface LedgerOptions {
  memberId: string;
  storage: Storage;
  bulkStorage: Storage;
  newId(): string;
}

interface Checkpoint {
  revision: string;
  records: FlatRecords;
  /** Entries whose outcome `records` holds, in case their rows outlive it. */
  settled: string[];
  hasDownloaded: boolean;
}

async function readOrDrop<Value>(storage: Storage, key: string): Promise<Value | null> {
  try {
    return await storage.get<Value>(key);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    await storage.remove(key);
    return null;
  }
}

/**
 * One member's stored state. Each entry has a row to itself, so two tabs never overwrite each
 * other's. A row goes only after a checkpoint holds its outcome: a crash before that sends the
 * write again, and its idempotency key brings back the same reply.
 */
export class Ledger {
  confirmed = createRecords();
  entries: Entry[] = [];
  hasDownloaded = false;
  /** When the member made scans that were still unsent at a sign-out. */
  abandonedScans: string[] = [];
  readonly keys;

  private revision: string | null = null;
  private settled: string[] = [];
  private unsaved: string[] = [];
  private isChanged = false;
  private isClosed = false;
  private readonly turns = createTurns();
  /** A new row waits only for a read of the rows, never for a checkpoint, which can be megabytes. */
  private readonly rowTurns = createTurns();

  constructor(private readonly options: LedgerOptions) {
    const { memberId } = options;
    this.keys = {
      entry: `member/${memberId}/queue/`,
      checkpoint: `member/${memberId}/records`,
      revision: `member/${memberId}/revision`,
      abandoned: `abandoned-scans/${memberId}`,
    };
  }

  get waiting(): Entry[] {
    return this.entries.filter((entry) => entry.refusal === undefined);
  }

  get unsavedCount(): number {
    return this.unsaved.length;
  }

  private inTurn<Result>(task: () => Promise<Result>, turns = this.turns): Promise<Result> {
    return turns(() => (this.isClosed ? Promise.reject(new Error('Signed out')) : task()));
  }

  /** Catches up with storage, which another tab may have changed. */
  load(): Promise<void> {
    return this.inTurn(() => this.rowTurns(() => this.read()));
  }

  private async read(): Promise<void> {
    const { storage, bulkStorage } = this.options;
    // Rows first: one that vanishes meanwhile is then sure to be in the checkpoint.
    const keys = (await storage.keys(this.keys.entry)).sort();
    const rows = await Promise.all(keys.map((key) => readOrDrop<Entry>(storage, key)));
    const abandonedScans = await readOrDrop<string[]>(storage, this.keys.abandoned);
    const isCurrent = (await readOrDrop(bulkStorage, this.keys.revision)) === this.revision;
    const saved = isCurrent
      ? null
      : await readOrDrop<Checkpoint>(bulkStorage, this.keys.checkpoint);
    if (saved && saved.revision !== this.revision) {
      this.confirmed = createRecords(saved.records);
      this.revision = saved.revision;
      this.settled = saved.settled;
      this.hasDownloaded = saved.hasDownloaded;
      this.unsaved = [];
    }
    const done = new Set([...this.settled, ...this.unsaved]);
    this.entries = rows.filter((row): row is Entry => row !== null && !done.has(row.id));
    this.abandonedScans = abandonedScans ?? [];
    const leftOver = rows.flatMap((row) => (row && this.settled.includes(row.id) ? row.id : []));
    await this.removeRows(leftOver);
  }

  private async removeRows(ids: string[]): Promise<void> {
    await Promise.all(ids.map((id) => this.options.storage.remove(this.keys.entry + id)));
  }

  append(draft: Pick<Entry, 'write' | 'description'>): Promise<void> {
    return this.inTurn(async () => {
      // The queue's order holds even if the clock is set back.
      const last = this.entries.at(-1);
      const place = Math.max(Date.now(), last ? parseInt(last.id, 10) + 1 : 0);
      const id = `${String(place).padStart(15, '0')}-${this.options.newId()}`;
      const entry = { ...draft, id, createdAt: new Date().toISOString() };
      await this.options.storage.set(this.keys.entry + id, entry);
      this.entries = [...this.entries, entry];
    }, this.rowTurns);
  }

  replace(entry: Entry): Promise<void> {
    return this.inTurn(async () => {
      await this.options.storage.set(this.keys.entry + entry.id, entry);
      this.entries = this.entries.map((other) => (other.id === entry.id ? entry : other));
    });
  }

  discard(id: string): Promise<void> {
    return this.inTurn(async () => {
      await this.removeRows([id]);
      this.entries = this.entries.filter((entry) => entry.id !== id);
    });
  }

  /** Changes the confirmed records, and takes off the queue the entry that this settles. */
  confirm(apply: (records: Records) => void, settledId?: string): Promise<void> {
    return this.inTurn(async () => {
      apply(this.confirmed);
      this.isChanged = true;
      if (settledId === undefined) return;
      this.unsaved.push(settledId);
      this.entries = this.entries.filter((entry) => entry.id !== settledId);
    });
  }

  checkpoint(): Promise<void> {
    return this.inTurn(async () => {
      if (!this.isChanged) return;
      const saved: Checkpoint = {
        revision: this.options.newId(),
        records: flatten(this.confirmed),
        settled: [...this.settled.slice(-KEPT_SETTLED_IDS), ...this.unsaved],
        hasDownloaded: this.hasDownloaded,
      };
      await this.options.bulkStorage.set(this.keys.revision, saved.revision);
      await this.options.bulkStorage.set(this.keys.checkpoint, saved);
      const { unsaved } = this;
      this.revision = saved.revision;
      this.settled = saved.settled;
      this.unsaved = [];
      this.isChanged = false;
      await this.removeRows(unsaved);
    });
  }

  close(): void {
    this.isClosed = true;
  }

  /** Leaves only the times of unsent scans, which go on counting unless the account is gone. */
  erase({ isAccountDeleted }: { isAccountDeleted: boolean }): Promise<void> {
    const { storage, bulkStorage } = this.options;
    return this.turns(async () => {
      await this.rowTurns(() => this.read());
      const unsent = this.waiting.filter(costsAScan).map((entry) => entry.createdAt);
      const counted = [...this.abandonedScans, ...unsent].filter(
        (time) => !isAccountDeleted && Date.parse(time) + WINDOW_MS > Date.now(),
      );
      await removeAll(storage, this.keys.entry);
      await bulkStorage.remove(this.keys.checkpoint);
      await bulkStorage.remove(this.keys.revision);
      if (counted.length > 0) await storage.set(this.keys.abandoned, counted);
      else await storage.remove(this.keys.abandoned);
    });
  }
}
