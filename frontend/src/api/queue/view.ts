import { predictAll } from './predict';
import { createRecords, currentId, type Records } from './records';
import { costsAScan, type Entry } from './writes';

/** What the screens show: the server's records with the waiting writes on top. */
export interface View {
  records: Records;
  /** False until this phone has fetched the member's records once. */
  hasDownloaded: boolean;
  waitingCount: number;
  /** The products and scans that a waiting write concerns. */
  waitingIds: Set<string>;
  /** The times of scans that count but that the server does not know of. */
  unsentScans: string[];
  refused: Entry[];
  /** The first waiting write, when the server keeps failing on it. */
  stuck: Entry | null;
  /** Why the last attempt stopped short. */
  error: Error | null;
}

interface Stored {
  confirmed: Records;
  entries: Entry[];
  hasDownloaded: boolean;
  abandonedScans: string[];
}

export function createView(stored: Stored, error: Error | null = null, isStuck = false): View {
  const waiting = stored.entries.filter((entry) => entry.refusal === undefined);
  const records = predictAll(stored.confirmed, waiting);
  const waitingIds = new Set<string>();
  for (const { write } of waiting) {
    if ('productId' in write) waitingIds.add(currentId(records, write.productId));
    if ('scanId' in write) waitingIds.add(currentId(records, write.scanId));
  }
  return {
    records,
    hasDownloaded: stored.hasDownloaded,
    waitingCount: waiting.length,
    waitingIds,
    unsentScans: [
      ...stored.abandonedScans,
      ...waiting.filter(costsAScan).map((entry) => entry.createdAt),
    ],
    refused: stored.entries.filter((entry) => entry.refusal !== undefined),
    stuck: (isStuck && waiting[0]) || null,
    error,
  };
}

export const EMPTY_VIEW = createView({
  confirmed: createRecords(),
  entries: [],
  hasDownloaded: false,
  abandonedScans: [],
});
