import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  applyEvent,
  bestStanding,
  EMPTY_RECORD,
  hasPremiumAt,
  NO_STANDING,
  readTestReceipt,
  standingOf,
  statusAt,
  type StoreEvent,
  type Term,
} from '@porescore/core/premium';

const term = (changes: Partial<Term> = {}): StoreEvent => ({
  kind: 'term',
  term: {
    reportedAt: 10,
    periodId: 'second',
    productId: 'monthly',
    expiresAt: 100,
    graceEndsAt: null,
    autoRenews: true,
    refunded: false,
    ...changes,
  },
});
const refund = (periodId: string, reportedAt: number, refunded = true): StoreEvent => ({
  kind: 'refund',
  refund: { periodId, reportedAt, refunded },
});
const merge = (events: StoreEvent[]) => events.reduce(applyEvent, EMPTY_RECORD);
const standing = (events: StoreEvent[], now: number) => standingOf(merge(events), new Date(now));

describe('the status of a record', () => {
  test.each<[string, StoreEvent[], number, string]>([
    ['nothing bought', [], 0, 'none'],
    ['the last millisecond', [term()], 99, 'active'],
    ['the moment of expiry', [term()], 100, 'expired'],
    ['cancelled but paid for', [term({ autoRenews: false })], 99, 'active'],
    ['in declared grace', [term({ graceEndsAt: 150 })], 149, 'grace'],
    ['the end of grace', [term({ graceEndsAt: 150 })], 150, 'expired'],
    ['refunded', [term(), refund('second', 20)], 30, 'expired'],
    ['refunded, by a clock that is behind', [term(), refund('second', 20)], 15, 'expired'],
    ['refunded in grace', [term({ graceEndsAt: 150 }), refund('second', 20)], 120, 'expired'],
    ['an earlier period refunded', [term(), refund('first', 20)], 30, 'active'],
    ['reversed', [term(), refund('second', 20), refund('second', 25, false)], 30, 'active'],
    ['bought again', [refund('first', 5), term()], 30, 'active'],
    ['retired', [{ kind: 'retired', at: 5 }, term()], 30, 'expired'],
  ])('%s', (_, events, now, status) => {
    expect(standing(events, now).status).toBe(status);
  });

  test('a refund ends the subscription on the day of the refund', () => {
    expect(standing([term(), refund('second', 20)], 30)).toMatchObject({
      expiresAt: new Date(20).toISOString(),
      autoRenews: false,
    });
  });

  test('the best of several is the one that gives premium longest', () => {
    const lapsed = standing([term({ expiresAt: 900, refunded: true })], 50);
    const short = standing([term()], 50);
    const long = standing([term({ expiresAt: 500 })], 50);
    expect(bestStanding([NO_STANDING, lapsed, short, long])).toBe(long);
    expect(bestStanding([NO_STANDING, lapsed])).toBe(lapsed);
  });
});

describe('properties', () => {
  // Few distinct values, so that ties are common.
  const time = fc.integer({ min: 0, max: 5 });
  const periodId = fc.constantFrom('first', 'second', 'third');
  const event = fc.oneof(
    {
      weight: 6,
      arbitrary: fc
        .record({
          reportedAt: time,
          periodId,
          productId: fc.constantFrom('monthly', 'yearly'),
          expiresAt: time,
          graceEndsAt: fc.option(time),
          autoRenews: fc.boolean(),
          refunded: fc.boolean(),
        })
        .map(term),
    },
    { weight: 4, arbitrary: fc.tuple(periodId, time, fc.boolean()).map((all) => refund(...all)) },
    { weight: 1, arbitrary: time.map((at): StoreEvent => ({ kind: 'retired', at })) },
  );
  const events = fc.array(event, { minLength: 1, maxLength: 8 });
  const settings = { seed: 5, numRuns: 2000 };

  test('any order and repetition of the same events ends in the same record and status', () => {
    const deliveries = events.chain((sent) =>
      fc.array(fc.constantFrom(...sent)).chain((repeats) => {
        const all = [...sent, ...repeats];
        return fc.tuple(fc.constant(sent), fc.shuffledSubarray(all, { minLength: all.length }));
      }),
    );
    fc.assert(
      fc.property(deliveries, time, ([sent, received], now) => {
        expect(merge(received)).toEqual(merge(sent));
        expect(standing(received, now)).toEqual(standing(sent, now));
      }),
      settings,
    );
  });

  test('a phone that carries a cached status forward agrees with the server', () => {
    fc.assert(
      fc.property(events, time, time, (sent, cachedAt, wait) => {
        const later = cachedAt + wait;
        expect(statusAt(standing(sent, cachedAt), new Date(later))).toBe(
          standing(sent, later).status,
        );
      }),
      settings,
    );
  });

  test('setting the clock back does not revive an expired status', () => {
    expect(hasPremiumAt(standing([term()], 200), new Date(50))).toBe(false);
  });
});

test('test receipts', () => {
  expect(readTestReceipt('local')).toEqual({ plan: 'monthly', state: 'active' });
  expect(readTestReceipt('local:yearly:grace')).toEqual({ plan: 'yearly', state: 'grace' });
  for (const receipt of ['', 'LOCAL', 'local:', 'local:weekly:active', 'local:yearly:active:']) {
    expect(readTestReceipt(receipt)).toBeUndefined();
  }
});
