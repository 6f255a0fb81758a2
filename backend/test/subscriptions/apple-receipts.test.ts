import { describe, expect, it } from 'vitest';
import { DAY } from '../../src/platform/time';
import type { AppleSubscription } from './stores/apple-subscription';
import { createChain, createRoot, signWith, type Chain } from './stores/certificates';
import { statusOf, subscriptionOf, verify, World } from './world';

const world = new World();

const encode = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');

function replacePart(jws: string, index: number, part: string): string {
  return jws.split('.').with(index, part).join('.');
}

describe('a genuine receipt', () => {
  it('gives premium until the date that the store reports', async () => {
    const member = await world.server.signUp();
    const sold = world.apple.sell({ buyerId: member.id.toUpperCase(), plan: 'yearly' });
    const { status, body } = await verify(member, 'apple', await sold.receipt());
    const subscription = {
      status: 'active',
      productId: 'porescore.premium.yearly',
      expiresAt: new Date(sold.latest.expiresDate).toISOString(),
      graceEndsAt: null,
      autoRenews: true,
      store: 'apple',
      environment: 'production',
    };
    expect([status, body]).toEqual([200, { ...subscription, purchase: 'premium' }]);
    expect((await member.get('/me')).body).toMatchObject({
      subscription,
      scanAllowance: { remaining: null },
    });
  });

  it('still names its subscription after a renewal', async () => {
    const member = await world.server.signUp();
    const sold = world.apple.sell({ buyerId: member.id });
    const first = await sold.receipt();
    world.wait(31 * DAY);
    sold.charge();
    expect((await verify(member, 'apple', first)).body.status).toBe('active');
  });

  it('failure 15: is accepted after its signing certificate has expired', async () => {
    const member = await world.server.signUp();
    const notAfter = new Date(world.now().getTime() + DAY);
    const chain = await createChain(world.apple.root, { leaf: { notAfter } });
    const receipt = await signWith(chain, world.apple.sell({ buyerId: member.id }).transaction());
    world.wait(2 * DAY);
    expect((await verify(member, 'apple', receipt)).body.status).toBe('active');
  });
});

describe('a false receipt is refused', () => {
  const signedBy = (faults: Parameters<typeof createChain>[1]) => async (sold: AppleSubscription) =>
    signWith(await createChain(world.apple.root, faults), sold.transaction());
  const mixed = (mix: (own: Chain, real: Chain) => Chain) => async (sold: AppleSubscription) =>
    signWith(mix(await createChain(await createRoot()), world.apple.chain), sold.transaction());

  const forgeries: Record<string, (sold: AppleSubscription) => Promise<string>> = {
    'under another root': mixed((own) => own),
    'with the real root pasted on': mixed((own, real) => [own[0], own[1], real[2]]),
    'with only its own leaf': mixed((own, real) => [own[0], real[1], real[2]]),
    'showing the real chain but signed by another key': mixed((own, real) => [
      { ...real[0], privateKey: own[0].privateKey },
      real[1],
      real[2],
    ]),
    'with a short chain': (sold) =>
      signWith([world.apple.chain[0], world.apple.chain[1]], sold.transaction()),
    'whose leaf lacks the marker': signedBy({ leaf: { marker: null } }),
    'whose intermediate lacks the marker': signedBy({ intermediate: { marker: null } }),
    'whose intermediate is no authority': signedBy({ intermediate: { isAuthority: false } }),
    'signed after its leaf expired': signedBy({ leaf: { notAfter: new Date('2021-01-01') } }),
    'signed before its leaf began': signedBy({ leaf: { notBefore: new Date('2090-01-01') } }),
    'with an altered date': async (sold) =>
      replacePart(await sold.receipt(), 1, encode({ ...sold.transaction(), expiresDate: 4e12 })),
    'with no signature': async (sold) => {
      const x5c = world.apple.chain.map(({ certificate }) => certificate.toString('base64'));
      return `${encode({ alg: 'none', x5c })}.${encode(sold.transaction())}.`;
    },
    'with nonsense for certificates': async (sold) =>
      replacePart(await sold.receipt(), 0, encode({ alg: 'ES256', x5c: ['AAAA', 'AAAA', 'AAAA'] })),
    'for another app': (sold) => sold.receipt({ bundleId: 'com.example.other' }),
    'for another product': (sold) => sold.receipt({ productId: 'porescore.stickers' }),
    'from Xcode’s test store': (sold) => sold.receipt({ environment: 'Xcode' }),
    'that is not a transaction': async (sold) => (await sold.signedState()).signedRenewalInfo,
    'that is only text': async () => 'local',
  };

  it.each(Object.entries(forgeries))('%s', async (_, forge) => {
    const member = await world.server.signUp();
    // The store would vouch for this subscription, so only the receipt's own checks can refuse it.
    const receipt = await forge(world.apple.sell({ buyerId: member.id }));
    const { status, body } = await verify(member, 'apple', receipt);
    expect([status, body.error.code]).toEqual([422, 'receipt_invalid']);
    expect(await statusOf(member)).toBe('none');
  });

  it('under a test root, when only Apple’s is trusted', async () => {
    await world.withServer({ env: { APP_STORE_TEST_ROOT_FILE: '' } }, async (server) => {
      const member = await server.signUp();
      const { body } = await verify(member, 'apple', await world.apple.sell().receipt());
      expect(body.error.message).toBe('The receipt was not signed by Apple.');
    });
  });

  it('failure 7: once it has been refunded, though the receipt does not say so', async () => {
    const { member, sold, receipt } = await world.appleSubscriber();
    world.wait();
    sold.refund();
    const { status, body } = await verify(member, 'apple', receipt);
    expect([status, body.error.code]).toEqual([422, 'receipt_refunded']);

    world.apple.faults.failsWith = 500;
    expect((await verify(member, 'apple', receipt)).status).toBe(503);
    expect(await statusOf(member)).toBe('expired');
  });
});

describe('while the App Store cannot answer', () => {
  it.each([{ failsWith: 500 }, { failsWith: 429 }, { failsWith: 401 }, { hangsUp: true }])(
    'nothing changes, and the same receipt works later: %o',
    async (fault) => {
      const { member: subscriber } = await world.appleSubscriber();
      const before = await subscriptionOf(subscriber);
      const member = await world.server.signUp();
      const receipt = await world.apple.sell({ buyerId: member.id }).receipt();

      Object.assign(world.apple.faults, fault);
      const { status, body } = await verify(member, 'apple', receipt);
      expect([status, body.error.code]).toEqual([503, 'store_unavailable']);
      expect((await subscriber.post('/subscriptions/refresh')).body).toEqual(before);
      expect(await statusOf(member)).toBe('none');

      world.apple.mend();
      expect((await verify(member, 'apple', receipt)).body.status).toBe('active');
    },
  );

  it('a subscription that it does not know is to be sent again until its receipt runs out', async () => {
    const member = await world.server.signUp();
    const sold = world.apple.sell({ buyerId: member.id });
    const receipt = await sold.receipt();
    world.apple.forget(sold);
    expect((await verify(member, 'apple', receipt)).status).toBe(503);
    world.wait(30 * DAY);
    expect((await verify(member, 'apple', receipt)).body.purchase).toBe('lapsed');
  });

  it('a purchase that it does not list yet is to be sent again, not called lapsed', async () => {
    const { member, sold } = await world.appleSubscriber();
    world.wait(40 * DAY);
    const listed = sold.latest;
    sold.charge();
    const receipt = await sold.receipt();
    sold.latest = listed;
    expect((await verify(member, 'apple', receipt)).status).toBe(503);
  });
});

describe('a sandbox purchase', () => {
  it('failure 14: is checked in the sandbox, and counts only under its own switch', async () => {
    world.apple.faults.isUnreleased = true;
    const member = await world.server.signUp();
    const sold = world.apple.sell({ buyerId: member.id, environment: 'Sandbox' });
    const receipt = await sold.receipt();
    expect((await verify(member, 'apple', receipt)).status).toBe(422);
    await world.notify(sold, 'SUBSCRIBED/INITIAL_BUY');
    expect(await world.history(member)).toEqual([]);

    await world.withServer({ env: { SANDBOX_PURCHASES: 'true' } }, async (server) => {
      const { body } = await verify(world.on(server, member), 'apple', receipt);
      expect(body).toMatchObject({ status: 'active', environment: 'sandbox' });
    });
    expect(await statusOf(member)).toBe('none');
  });
});
