import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../src/platform/time';
import { statusOf, subscriptionOf, verify, World } from './world';

const world = new World();

describe('a purchase token', () => {
  it('gives premium and is acknowledged', async () => {
    const { member, sold } = await world.playSubscriber();
    expect(await subscriptionOf(member)).toMatchObject({
      status: 'active',
      store: 'google',
      expiresAt: new Date(sold.expiresAt).toISOString(),
      autoRenews: true,
    });
    expect(sold.isAcknowledged).toBe(true);
  });

  it.each([
    ['IN_GRACE_PERIOD', DAY, 'grace'],
    ['CANCELED', DAY, 'active'],
    ['CANCELED', -MINUTE, 'expired'],
    ['ACTIVE', -HOUR, 'active'],
    ['ACTIVE', -DAY, 'expired'],
    ['ON_HOLD', -DAY, 'expired'],
    ['PAUSED', DAY, 'expired'],
    ['EXPIRED', DAY, 'expired'],
    ['PENDING', DAY, 'none'],
    ['PENDING_PURCHASE_CANCELED', DAY, 'none'],
  ])('in state %s, %i ms from expiry, is %s', async (state, left, status) => {
    const member = await world.server.signUp();
    const { token } = world.play.sell({ state, expiresAt: world.now().getTime() + left });
    expect((await verify(member, 'google', token)).body.status).toBe(status);
  });

  it('is refused when unknown, malformed, for another product or a tester’s', async () => {
    const member = await world.server.signUp();
    const refused = [world.play.sell({ productId: 'stickers' }), world.play.sell({ isTest: true })];
    for (const token of ['made.up', '..', 'a/b', 'a?b', ...refused.map((sold) => sold.token)]) {
      const { status, body } = await verify(member, 'google', token);
      expect([status, body.error.code]).toEqual([422, 'receipt_invalid']);
    }
    expect(refused.map((sold) => sold.isAcknowledged)).toEqual([false, false]);
    expect(await statusOf(member)).toBe('none');
  });

  it('of a tester counts under the sandbox switch', async () => {
    await world.withServer({ env: { SANDBOX_PURCHASES: '1' } }, async (server) => {
      const { token } = world.play.sell({ isTest: true });
      const { body } = await verify(await server.signUp(), 'google', token);
      expect(body).toMatchObject({ status: 'active', environment: 'sandbox' });
    });
  });

  it('works on the next try after Google drops our access token', async () => {
    const { member, sold } = await world.playSubscriber();
    world.play.revokeAccessTokens();
    expect((await verify(member, 'google', sold.token)).status).toBe(503);
    expect((await verify(member, 'google', sold.token)).status).toBe(200);
  });
});

describe('a purchase that replaces another', () => {
  it('retires it for good, but only once it is paid for', async () => {
    const { member, sold: first } = await world.playSubscriber();
    const expiresAt = world.now().getTime() + DAY;
    const next = world.play.sell({ linkedPurchaseToken: first.token, state: 'PENDING', expiresAt });
    const { body } = await verify(member, 'google', next.token);
    expect(body).toMatchObject({ purchase: 'pending', status: 'active' });
    expect(next.isAcknowledged).toBe(false);

    next.state = 'ACTIVE';
    world.wait(5 * MINUTE);
    await world.sweep();
    expect(next.isAcknowledged).toBe(true);
    expect((await verify(member, 'google', first.token)).body).toMatchObject({
      purchase: 'lapsed',
      expiresAt: new Date(expiresAt).toISOString(),
    });
  });

  it('cannot give premium to two accounts, whichever token comes first', async () => {
    for (const isNewFirst of [true, false]) {
      const [owner, other] = [await world.server.signUp(), await world.server.signUp()];
      const replaced = world.play.sell();
      const tokens = [
        replaced.token,
        world.play.sell({ linkedPurchaseToken: replaced.token }).token,
      ];
      if (isNewFirst) tokens.reverse();
      await verify(owner, 'google', tokens[0]!);
      await verify(other, 'google', tokens[1]!);
      expect([await statusOf(owner), await statusOf(other)]).toEqual(['active', 'none']);
      expect((await verify(owner, 'google', replaced.token)).body.purchase).toBe('lapsed');
    }
  });

  it('failure 17: bought in the Play Store, goes to the member whose token expired', async () => {
    const { member, sold: first } = await world.playSubscriber();
    world.wait(40 * DAY);
    first.state = 'EXPIRED';
    const again = world.play.sell({ expiredPurchaseToken: first.token });
    expect((await verify(await world.server.signUp(), 'google', again.token)).status).toBe(409);
    expect(await statusOf(member)).toBe('active');
    expect(again.isAcknowledged).toBe(true);
  });
});

describe('the sweep', () => {
  it('failure 11: retries an acknowledgement until it works, on any server', async () => {
    world.play.faults.acknowledgementFailsWith = 503;
    const { member, sold } = await world.playSubscriber();
    expect(await statusOf(member)).toBe('active');
    world.wait(5 * MINUTE);
    await world.sweep();
    world.play.faults.failsWith = 500;
    world.wait(5 * MINUTE);
    await world.sweep();
    expect(sold.isAcknowledged).toBe(false);

    world.play.mend();
    world.wait(5 * MINUTE);
    await world.withServer({}, (restarted) => restarted.jobs.runDue());
    expect(sold.isAcknowledged).toBe(true);
  });

  it('finds a renewal at expiry, and a revocation within a day', async () => {
    const { member, sold } = await world.playSubscriber();
    world.wait(30 * DAY - HOUR);
    await world.sweep();
    world.wait(HOUR);
    sold.expiresAt += 30 * DAY;
    await world.sweep();
    expect(await statusOf(member)).toBe('active');

    sold.state = 'EXPIRED';
    world.wait(DAY);
    await world.sweep();
    expect(await world.history(member)).toEqual(['active', 'active', 'expired']);
  });

  it('finds a recovery from hold, as does a refresh', async () => {
    const [swept, refreshed] = [await world.playSubscriber(), await world.playSubscriber()];
    world.wait(35 * DAY);
    for (const { sold } of [swept, refreshed]) sold.state = 'ON_HOLD';
    await world.sweep();
    world.wait();
    for (const { sold } of [swept, refreshed]) {
      Object.assign(sold, { state: 'ACTIVE', expiresAt: world.now().getTime() + 30 * DAY });
    }
    expect((await refreshed.member.post('/subscriptions/refresh')).body.status).toBe('active');
    world.wait(DAY);
    await world.sweep();
    expect(await statusOf(swept.member)).toBe('active');
  });

  it.each([500, 429, 403, 404])('changes nothing when Google answers %i', async (failsWith) => {
    const { member } = await world.playSubscriber();
    const before = await subscriptionOf(member);
    world.play.faults.failsWith = failsWith;
    world.wait(DAY);
    await world.sweep();
    expect(await subscriptionOf(member)).toEqual(before);
  });

  it('changes nothing for a state that it does not know', async () => {
    const { member, sold } = await world.playSubscriber();
    sold.state = 'SOMETHING_NEW';
    world.wait(DAY);
    await world.sweep();
    expect(await world.history(member)).toEqual(['active']);
  });

  it('failure 16: stops asking after a 410, which does not block a new purchase', async () => {
    const member = await world.server.signUp();
    const old = world.play.sell({ state: 'CANCELED', expiresAt: world.now().getTime() + DAY });
    await verify(member, 'google', old.token);
    world.wait(62 * DAY);
    const { body } = await verify(member, 'google', old.token);
    expect(body).toMatchObject({ purchase: 'lapsed', status: 'expired' });
    expect((await verify(member, 'google', world.play.sell().token)).body.status).toBe('active');

    world.play.reads.length = 0;
    world.wait(DAY);
    await world.sweep();
    expect(world.play.reads).not.toContain(old.token);
  });
});
