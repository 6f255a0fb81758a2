import type { Score } from '@porescore/core/contract/labels';
import type { NewProduct, Product } from '@porescore/core/contract/products';
import type { Choices } from '@porescore/core/reading';
import type { ShelfStatus, Slot } from '@porescore/core/shelf';

/** What the phone read in a label. It is shown until the server's own reading arrives. */
interface Read {
  score: Score;
  paidList: string[] | null;
}

export type Write =
  | ({ kind: 'scan'; scanId: string; productId: string; body: NewProduct; costs: boolean } & Read)
  /** What is left of a scan that the server refused at the limit. */
  | ({ kind: 'keepProduct'; scanId: string; productId: string; body: NewProduct } & Read)
  | ({ kind: 'correct'; scanId: string; choices: Choices; costs: boolean } & Read)
  | { kind: 'name'; productId: string; brand: string | null; name: string }
  /** These two carry the product where the phone's records do not hold it yet. */
  | { kind: 'shelve'; productId: string; product?: Product; status?: ShelfStatus }
  | { kind: 'addStep'; productId: string; product?: Product; slot: Slot }
  | { kind: 'unshelve'; productId: string }
  | { kind: 'moveStep'; productId: string; slot: Slot; position: number }
  | { kind: 'removeStep'; productId: string; slot: Slot };

export interface Entry {
  /** Sorts in the order of the queue, and is the write's `Idempotency-Key`. */
  id: string;
  createdAt: string;
  /** For the member, should it be refused: "Add Night Cream to PM". */
  description: string;
  write: Write;
  /** The server's message. A refused entry is never sent again, and stays until dismissed. */
  refusal?: string;
}

const LOCAL = 'local-';

export const localId = (unique: string) => LOCAL + unique;
export const isLocalId = (id: string) => id.startsWith(LOCAL);

export function costsAScan({ write }: Entry): boolean {
  return 'costs' in write && write.costs;
}
