import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { describeSubscriptions } from '../../src/cli/subscription';
import { DAY } from '../../src/platform/time';
import { statusOf, verify, World } from './world';

const world = new World();

describe('one subscription has one owner', () => {
  it('failure 4: another account gets 409, and the owner keeps premium', async () => {
    const apple = await world.appleSubscriber();
    const play = await world.playSubscriber();
    const other = await world.server.signUp();
    for (const { status, body } of [
      await verify(other, 'apple', apple.receipt),
      await verify(other, 'google', play.sold.token),
    ]) {
      expect([status, body.error.code]).toEqual([409, 'subscription_owned']);
    }
    const statuses = await Promise.all([apple.member, play.member, other].map(statusOf));
    expect(statuses).toEqual(['active', 'active', 'none']);
  });

  it('a receipt goes to its buyer even when someone else sends it first', async () => {
    const [buyer, other] = [await world.server.signUp(), await world.server.signUp()];
    const receipt = await world.apple.sell({ buyerId: buyer.id }).receipt();
    expect((await verify(other, 'apple', receipt)).status).toBe(409);
    expect([await statusOf(buyer), await statusOf(other)]).toEqual(['active', 'none']);
  });

  it('a receipt that names no buyer goes to exactly one of many who send it at once', async () => {
    await world.withServer({}, async (second) => {
      const members = await Promise.all(
        Array.from({ length: 8 }, (_, index) => (index % 2 ? second : world.server).signUp()),
      );
      const receipt = await world.apple.sell().receipt();
      const replies = await Promise.all(members.map((member) => verify(member, 'apple', receipt)));
      expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(7).fill(409)]);
      const statuses = await Promise.all(members.map(statusOf));
      expect(statuses.filter((status) => status === 'active')).toHaveLength(1);
    });
  });

  it('failure 5: it moves to a second account that buys only once it has lapsed', async () => {
    const { member: first, sold, receipt: oldReceipt } = await world.appleSubscriber();
    const second = await world.server.signUp();
    world.wait();
    sold.charge({ buyerId: second.id });
    expect((await verify(second, 'apple', await sold.receipt())).status).toBe(409);

    world.wait(31 * DAY);
    expect((await verify(second, 'apple', oldReceipt)).body).toMatchObject({
      purchase: 'lapsed',
      status: 'none',
    });
    world.wait();
    sold.charge({ buyerId: second.id });
    expect((await verify(second, 'apple', await sold.receipt())).body.status).toBe('active');
    expect((await verify(first, 'apple', oldReceipt)).status).toBe(409);
    expect((await world.history(first)).at(-1)).toBe('none');
  });

  it('a renewal that the server has not heard of cannot be taken with an old receipt', async () => {
    const owner = await world.server.signUp();
    const sold = world.apple.sell();
    const receipt = await sold.receipt();
    await verify(owner, 'apple', receipt);
    world.wait(31 * DAY);
    sold.charge();
    expect((await verify(await world.server.signUp(), 'apple', receipt)).status).toBe(409);
    expect(await statusOf(owner)).toBe('active');
  });

  it('a deleted account leaves no trace, and its subscription can be restored', async () => {
    const { member, sold, receipt } = await world.appleSubscriber();
    await verify(member, 'local', 'local');
    await member.delete('/me');
    await world.notify(sold, 'DID_RENEW');

    const successor = await world.server.signUp();
    expect((await verify(successor, 'apple', receipt)).body.status).toBe('active');
    await world.notify(sold, 'DID_RENEW');
    expect(await statusOf(successor)).toBe('active');

    const { rows } = await world.server.db.execute(sql`
      select to_jsonb(s) from subscriptions s union all select to_jsonb(c) from subscription_changes c`);
    expect(JSON.stringify(rows)).toContain(successor.id);
    expect(JSON.stringify(rows)).not.toContain(member.id);
  });

  it('a member with two subscriptions has premium while either lasts', async () => {
    const { member, sold } = await world.appleSubscriber();
    await verify(member, 'google', world.play.sell().token);
    sold.refund();
    await world.notify(sold, 'REFUND');
    expect((await member.get('/me')).body.subscription).toMatchObject({
      status: 'active',
      store: 'google',
    });
  });
});

describe('support', () => {
  it('reads each change and its cause, by email or handle', async () => {
    const { member, sold } = await world.appleSubscriber();
    sold.refund();
    await world.notify(sold, 'REFUND');
    const describe = (who: string) => describeSubscriptions(world.server.db, who, world.now());

    const text = await describe(member.email);
    expect(text.split('\n')).toEqual([
      'Now',
      expect.stringContaining(`apple production ${sold.id}: expired`),
      'History',
      expect.stringMatching(/: active, porescore.premium.monthly, .* renewal on \(receipt\)$/),
      expect.stringMatching(/: expired, .* \(notification REFUND [\w-]+\)$/),
    ]);
    expect(await describe(`@${member.handle.toUpperCase()}`)).toBe(text);
    await expect(describe('nobody')).rejects.toThrow('No member has');
  });
});
