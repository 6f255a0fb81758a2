import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY, MINUTE } from '../../src/platform/time';
import { CREAM, scanOf } from '../support/labels';
import { createChain, createRoot, signWith } from './stores/certificates';
import { statusOf, subscriptionOf, World } from './world';

const world = new World();

describe('a subscription’s life', () => {
  it('runs through renewal, grace, recovery and cancellation, each in the history', async () => {
    const { member, sold } = await world.appleSubscriber();
    world.wait(30 * DAY - MINUTE);
    sold.charge();
    await world.notify(sold, 'DID_RENEW');

    world.wait(30 * DAY);
    sold.failToRenew(16);
    await world.notify(sold, 'DID_FAIL_TO_RENEW/GRACE_PERIOD');
    expect((await member.get('/me')).body).toMatchObject({
      subscription: { status: 'grace', graceEndsAt: new Date(sold.graceEndsAt!).toISOString() },
      scanAllowance: { remaining: null },
    });

    sold.charge();
    await world.notify(sold, 'DID_RENEW/BILLING_RECOVERY');
    sold.autoRenews = false;
    await world.notify(sold, 'DID_CHANGE_RENEWAL_STATUS/AUTO_RENEW_DISABLED');
    expect(await subscriptionOf(member)).toMatchObject({ status: 'active', autoRenews: false });

    world.wait(30 * DAY);
    await world.notify(sold, 'EXPIRED/VOLUNTARY');
    expect(await world.history(member)).toEqual([
      'active',
      'active',
      'grace',
      'active',
      'active',
      'expired',
    ]);
  });

  it('ends on time with no notification and no answer from the store', async () => {
    const { member } = await world.appleSubscriber();
    world.apple.faults.failsWith = 503;
    world.wait(30 * DAY - 1);
    for (let scans = 0; scans < 11; scans++) {
      expect((await member.post('/scans', scanOf(CREAM))).status).toBe(201);
    }
    expect((await member.get('/ingredients/notes')).status).toBe(200);

    world.wait(1);
    expect((await member.post('/scans', scanOf(CREAM))).status).toBe(402);
    expect((await member.get('/ingredients/notes')).status).toBe(402);
    await world.sweep();
    expect(await world.history(member)).toEqual(['active', 'expired']);
  });

  it('is renewed by the sweep when the notification is lost', async () => {
    const { member, sold } = await world.appleSubscriber();
    world.wait(30 * DAY);
    sold.charge();
    await world.sweep();
    expect(await statusOf(member)).toBe('active');
  });

  it('takes an upgrade at once, and a downgrade only at renewal', async () => {
    const { member, sold } = await world.appleSubscriber();
    sold.charge({ buyerId: member.id, plan: 'yearly' });
    await world.notify(sold, 'DID_CHANGE_RENEWAL_PREF/UPGRADE');
    await world.notify(sold, 'DID_CHANGE_RENEWAL_PREF/DOWNGRADE');
    expect((await subscriptionOf(member)).productId).toBe('porescore.premium.yearly');
  });

  it('failure 9: has no grace unless the store declares one', async () => {
    const { member, sold } = await world.appleSubscriber();
    world.wait(30 * DAY);
    sold.failToRenew();
    await world.notify(sold, 'DID_FAIL_TO_RENEW');
    expect(await statusOf(member)).toBe('expired');
  });

  it('failure 10: lasts longer when the store extends it', async () => {
    const { member, sold } = await world.appleSubscriber();
    sold.latest.expiresDate += 7 * DAY;
    await world.notify(sold, 'RENEWAL_EXTENDED');
    world.wait(36 * DAY);
    expect(await statusOf(member)).toBe('active');
  });
});

describe('a refund', () => {
  it.each(['REFUND', 'REVOKE'])('failure 8: %s of a known transaction revokes it', async (type) => {
    const { member, sold } = await world.appleSubscriber();
    sold.refund();
    await world.notify(sold, type);
    expect(await statusOf(member)).toBe('expired');

    sold.latest.revocationDate = undefined;
    await world.notify(sold, 'REFUND_REVERSED');
    expect(await statusOf(member)).toBe('active');
  });

  it('of an earlier period leaves the present one alone', async () => {
    const { member, sold } = await world.appleSubscriber();
    const period = sold.latest;
    world.wait(30 * DAY);
    sold.charge();
    await world.notify(sold, 'DID_RENEW');
    sold.refund(period);
    await world.notify(sold, 'REFUND', { period });
    expect(await statusOf(member)).toBe('active');
  });
});

describe('late and repeated notifications', () => {
  it('failure 6: an old one does not undo a newer one', async () => {
    const { member, sold } = await world.appleSubscriber();
    world.wait(31 * DAY);
    const expired = await sold.notification('EXPIRED/VOLUNTARY');
    sold.charge();
    await world.notify(sold, 'SUBSCRIBED/RESUBSCRIBE');
    const history = await world.history(member);

    expect((await world.deliver(expired)).status).toBe(204);
    expect(await statusOf(member)).toBe('active');
    expect(await world.history(member)).toEqual(history);
  });

  it('end in the same status in any order and number, one by one or all at once', async () => {
    async function playOut(length: number, deliver: (sent: string[]) => Promise<unknown>) {
      const member = await world.server.signUp();
      const sold = world.apple.sell({ buyerId: member.id });
      const first = sold.latest;
      const steps = [
        () => sold.notification('SUBSCRIBED/INITIAL_BUY'),
        () => (sold.charge(), sold.notification('DID_RENEW')),
        () => (sold.refund(first), sold.notification('REFUND', { period: first })),
        () => (sold.refund(), sold.notification('REFUND')),
        () => (delete sold.latest.revocationDate, sold.notification('REFUND_REVERSED')),
        () => ((sold.autoRenews = false), sold.notification('DID_CHANGE_RENEWAL_STATUS')),
      ];
      const sent: string[] = [];
      for (const step of steps.slice(0, length)) {
        world.wait();
        sent.push(await step());
      }
      await deliver(sent);
      expect(await subscriptionOf(member)).toMatchObject(
        sold.status === 1
          ? {
              status: 'active',
              expiresAt: new Date(sold.latest.expiresDate).toISOString(),
              autoRenews: sold.autoRenews,
            }
          : { status: 'expired' },
      );
    }

    const orders = fc.integer({ min: 2, max: 6 }).chain((length) => {
      const twice = [...Array(2 * length).keys()].map((index) => index % length);
      return fc.shuffledSubarray(twice, { minLength: twice.length });
    });
    await fc.assert(
      fc.asyncProperty(orders, fc.boolean(), (order, atOnce) =>
        playOut(order.length / 2, async (sent) => {
          const send = (index: number) => world.deliver(sent[index]!);
          if (atOnce) return Promise.all(order.map(send));
          for (const index of order) await send(index);
        }),
      ),
      { seed: 5, numRuns: 14 },
    );
  });
});

describe('a notification that changes nothing', () => {
  it.each(['TEST', 'CONSUMPTION_REQUEST', 'REFUND_DECLINED', 'SOMETHING_NEW'])(
    'is accepted when it is %s',
    async (type) => {
      const { member, sold } = await world.appleSubscriber();
      await world.notify(sold, type, { data: { status: 5 } });
      expect(await statusOf(member)).toBe('active');
    },
  );

  it('is refused when it is forged, in whole or in part, or for another app', async () => {
    const member = await world.server.signUp();
    const sold = world.apple.sell({ buyerId: member.id });
    const ownChain = await createChain(await createRoot());
    const genuine = await sold.notification('SUBSCRIBED');
    const contents = JSON.parse(Buffer.from(genuine.split('.')[1]!, 'base64url').toString());
    const changes = [
      { signedTransactionInfo: await signWith(ownChain, sold.transaction()) },
      { signedRenewalInfo: await signWith(ownChain, sold.transaction()) },
      { bundleId: 'com.example.other' },
      { appAppleId: 1 },
    ];
    for (const forged of [
      await signWith(ownChain, contents),
      ...(await Promise.all(changes.map((data) => sold.notification('SUBSCRIBED', { data })))),
    ]) {
      expect((await world.deliver(forged)).status).toBe(422);
    }
    expect(await statusOf(member)).toBe('none');
  });
});
