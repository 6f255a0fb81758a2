/** What a store said of a subscription's latest period. Times are epoch milliseconds. */
export interface Term {
  reportedAt: number;
  periodId: string;
  productId: string;
  expiresAt: number;
  graceEndsAt: number | null;
  autoRenews: boolean;
  refunded: boolean;
}

/** A refund, or its reversal. It may concern any period, not only the latest. */
export interface Refund {
  reportedAt: number;
  periodId: string;
  refunded: boolean;
}

export type StoreEvent =
  | { kind: 'term'; term: Term }
  | { kind: 'refund'; refund: Refund }
  | { kind: 'retired'; at: number };

export interface SubscriptionRecord {
  term: Term | null;
  refunds: Refund[];
  /** When another purchase replaced this one, or the store forgot it. Nothing revives it. */
  retiredAt: number | null;
}

export const EMPTY_RECORD: SubscriptionRecord = { term: null, refunds: [], retiredAt: null };

type Rank = (number | string)[];

function higher<T>(a: T | null | undefined, b: T, rank: (value: T) => Rank): T {
  if (!a) return b;
  const rival = rank(b);
  for (const [index, part] of rank(a).entries()) {
    const other = rival[index] ?? part;
    if (part !== other) return part > other ? a : b;
  }
  return a;
}

// Every field takes part, so that two reports of the same instant have one winner.
const termRank = (term: Term): Rank => [
  term.reportedAt,
  Number(term.refunded),
  term.expiresAt,
  term.graceEndsAt ?? -1,
  Number(term.autoRenews),
  term.periodId,
  term.productId,
];

const refundRank = (refund: Refund): Rank => [refund.reportedAt, Number(refund.refunded)];

/**
 * Stores repeat and reorder their messages. Each part of the record keeps a maximum or a minimum,
 * so the same events give the same record in any order and any number of times.
 */
export function applyEvent(record: SubscriptionRecord, event: StoreEvent): SubscriptionRecord {
  switch (event.kind) {
    case 'term':
      return { ...record, term: higher(record.term, event.term, termRank) };
    case 'refund': {
      const known = record.refunds.find(({ periodId }) => periodId === event.refund.periodId);
      const refunds = record.refunds
        .filter((refund) => refund !== known)
        .concat(higher(known, event.refund, refundRank))
        .sort((a, b) => (a.periodId < b.periodId ? -1 : 1));
      return { ...record, refunds };
    }
    case 'retired':
      return { ...record, retiredAt: Math.min(record.retiredAt ?? event.at, event.at) };
  }
}

/** Whether the latest period was paid back, by the store's newest word on it. */
export function isRefunded({ term, refunds }: SubscriptionRecord): boolean {
  if (!term) return false;
  const refund = refunds.find(({ periodId }) => periodId === term.periodId);
  return higher<Refund>(refund, term, refundRank).refunded;
}
