import { PRODUCT_IDS } from '@porescore/core/premium';
import { describe, expect, it, vi } from 'vitest';
import { ConnectionLost } from '@/api/errors';
import { DAY, HOUR } from '../../src/platform/time';
import { Phone } from './phone';
import { statusOf, verify, World } from './world';

const world = new World();
const { monthly } = PRODUCT_IDS;
const FREE = { hasPremium: false, autoRenews: false };

async function newPhone() {
  const member = await world.server.signUp();
  const phone = new Phone(world);
  return { member, phone, storeKit: phone.storeKit, app: phone.launch(member) };
}

const leftOver = (phone: Phone) => ({
  saved: phone.disk.size,
  unfinished: phone.storeKit.open.size,
});
const NOTHING = { saved: 0, unfinished: 0 };

describe('buying', () => {
  it('offers both plans at the store’s own prices', async () => {
    expect(await new Phone(world).billing.getOffers()).toEqual(
      Object.entries(PRODUCT_IDS).map(([plan, id]) => ({
        plan,
        productId: id,
        price: `price of ${id}`,
      })),
    );
  });

  it('saves the receipt, sends it, and only then finishes it', async () => {
    const { member, phone, storeKit, app } = await newPhone();
    expect(await app.buy(monthly)).toBe('premium');
    expect(phone.sends).toEqual([true]);
    expect(leftOver(phone)).toEqual(NOTHING);
    expect(storeKit.sold?.latest.appAccountToken).toBe(member.id);
    expect(await statusOf(member)).toBe('active');
  });

  it.each([
    ['cancel', 'cancelled'],
    ['fail', 'failed'],
  ] as const)('tells a %s apart, and changes nothing', async (behaviour, outcome) => {
    const { member, storeKit, app } = await newPhone();
    storeKit.behaviour = behaviour;
    expect(await app.buy(monthly)).toBe(outcome);
    expect(await statusOf(member)).toBe('none');
  });

  it('works with a full disk', async () => {
    const { phone, app } = await newPhone();
    phone.isDiskFull = true;
    expect(await app.buy(monthly)).toBe('premium');
  });

  it('takes no second payment, from the same account or another', async () => {
    const { phone, storeKit, app } = await newPhone();
    phone.network = 'down';
    expect(await app.buy(monthly)).toBe('unconfirmed');
    expect(await app.buy(PRODUCT_IDS.yearly)).toBe('unconfirmed');
    phone.network = 'up';
    expect(await app.buy(monthly)).toBe('owned');
    expect(await phone.launch(await world.server.signUp()).buy(monthly)).toBe('other_account');
    expect(storeKit.charges).toBe(1);
  });

  it('failure 1: a payment that StoreKit calls cancelled is granted by the notification', async () => {
    const { member, storeKit, app } = await newPhone();
    storeKit.behaviour = 'sell_but_say_cancelled';
    expect(await app.buy(monthly)).toBe('cancelled');
    await world.notify(storeKit.sold!, 'SUBSCRIBED/INITIAL_BUY');
    expect(await statusOf(member)).toBe('active');
  });

  it('failure 12: Ask to Buy answers at once, and unlocks on approval', async () => {
    const { member, phone, storeKit, app } = await newPhone();
    phone.billing.onReceipt((receipt) => void app.receive(receipt));
    storeKit.behaviour = 'ask_to_buy';
    expect(await app.buy(monthly)).toBe('pending');
    expect(await statusOf(member)).toBe('none');

    storeKit.announce(await storeKit.charge(member.id));
    await vi.waitFor(() => expect(leftOver(phone)).toEqual(NOTHING), 30_000);
    expect(await statusOf(member)).toBe('active');
  });

  it('failure 13: an old transaction in reply to Buy is recorded and finished', async () => {
    const { member, phone, storeKit, app } = await newPhone();
    await storeKit.charge(member.id);
    world.wait(40 * DAY);
    vi.spyOn(storeKit, 'unfinished').mockResolvedValueOnce([]);
    expect(await app.buy(monthly)).toBe('lapsed');
    expect(await statusOf(member)).toBe('expired');
    expect(leftOver(phone)).toEqual(NOTHING);

    world.wait();
    expect(await app.buy(monthly)).toBe('premium');
  });
});

describe('no purchase is lost', () => {
  it('failure 2: one made in Settings is found when the app comes to the front', async () => {
    const { member, storeKit, app } = await newPhone();
    await storeKit.charge();
    storeKit.open.clear();
    await app.catchUp(FREE);
    expect(await statusOf(member)).toBe('active');
  });

  it('failure 3: one cut short before it was saved is sent at the next launch', async () => {
    const { member, phone, storeKit } = await newPhone();
    await storeKit.charge(member.id);
    vi.spyOn(storeKit, 'entitlements').mockResolvedValue([]);
    await phone.launch(member).catchUp(FREE);
    expect(await statusOf(member)).toBe('active');
    expect(leftOver(phone)).toEqual(NOTHING);
  });

  it('one that only the phone remembers is sent at the next launch', async () => {
    const { member, phone, storeKit, app } = await newPhone();
    phone.network = 'down';
    await app.buy(monthly);
    vi.spyOn(storeKit, 'unfinished').mockRejectedValue(new Error('StoreKit failed'));
    vi.spyOn(storeKit, 'entitlements').mockRejectedValue(new Error('StoreKit failed'));
    phone.network = 'up';
    await phone.launch(member).catchUp(FREE);
    expect(await statusOf(member)).toBe('active');
  });

  it('a lost reply leaves it unfinished, and Retry records it once', async () => {
    const { member, phone, app } = await newPhone();
    phone.network = 'loses replies';
    expect(await app.buy(monthly)).toBe('unconfirmed');
    expect(leftOver(phone)).toEqual({ saved: 1, unfinished: 1 });
    phone.network = 'up';
    expect(await app.retry()).toBe('premium');
    expect(await world.history(member)).toEqual(['active']);
  });

  it('a store outage holds queued scans for an hour, and the receipt for as long as it takes', async () => {
    const { member, phone, app } = await newPhone();
    world.apple.faults.failsWith = 500;
    expect(await app.buy(monthly)).toBe('unconfirmed');
    await expect(app.catchUp(FREE)).rejects.toThrow(ConnectionLost);
    world.wait(HOUR);
    await app.catchUp(FREE);
    expect(leftOver(phone)).toEqual({ saved: 1, unfinished: 1 });

    world.apple.mend();
    await app.catchUp(FREE);
    expect(await statusOf(member)).toBe('active');
  });

  it('an ended session keeps it', async () => {
    const { member, phone, app } = await newPhone();
    await member.post('/auth/logout');
    expect(await app.buy(monthly)).toBe('unconfirmed');
    expect(leftOver(phone)).toEqual({ saved: 1, unfinished: 1 });
  });

  it('another account on the phone neither gets it, finishes it, nor keeps asking', async () => {
    const { member, phone, app } = await newPhone();
    phone.network = 'down';
    await app.buy(monthly);
    phone.network = 'up';
    phone.sends.length = 0;

    const other = await world.server.signUp();
    const othersApp = phone.launch(other);
    await othersApp.catchUp(FREE);
    await othersApp.catchUp(FREE);
    expect(phone.sends).toHaveLength(1);
    expect(leftOver(phone)).toEqual({ saved: 1, unfinished: 1 });
    expect([await statusOf(member), await statusOf(other)]).toEqual(['active', 'none']);
  });

  it('a refunded one is finished, and a refused one is left with the store', async () => {
    const { member, phone, storeKit, app } = await newPhone();
    await storeKit.charge(member.id);
    storeKit.sold!.refund();
    expect(await app.retry()).toBe('lapsed');
    expect(leftOver(phone)).toEqual(NOTHING);

    storeKit.sold = world.apple.sell({ environment: 'Sandbox' });
    expect(await app.buy(monthly)).toBe('refused');
    expect(leftOver(phone)).toEqual({ saved: 0, unfinished: 1 });
  });

  it('a renewal in the other store is looked up before queued scans go', async () => {
    const { member, sold } = await world.playSubscriber();
    world.wait(30 * DAY);
    sold.expiresAt += 30 * DAY;
    await new Phone(world).launch(member).catchUp({ hasPremium: false, autoRenews: true });
    expect(await statusOf(member)).toBe('active');
  });
});

describe('restoring', () => {
  it('brings premium to an account that has lost it', async () => {
    const { member, phone, app } = await newPhone();
    await app.buy(monthly);
    await member.delete('/me');
    const returning = await world.server.signUp();
    expect(await phone.launch(returning).restore()).toBe('owned');
    expect(await statusOf(returning)).toBe('active');
  });

  it('tells apart nothing, a cancelled sign-in, no server, and a purchase elsewhere', async () => {
    const { member, phone, storeKit, app } = await newPhone();
    expect(await app.restore()).toBe('nothing_to_restore');
    phone.network = 'down';
    expect(await app.restore()).toBe('unreachable');
    phone.network = 'up';
    await verify(member, 'google', world.play.sell().token);
    expect(await app.restore()).toBe('owned');
    storeKit.cancelsSignIn = true;
    expect(await app.restore()).toBe('cancelled');
  });
});
