import { describe, expect, it } from 'vitest';
import { openStores } from '../../src/domain/subscriptions/store-settings';
import { MINUTE } from '../../src/platform/time';
import { statusOf, verify, World } from './world';

const world = new World();

describe('test receipts', () => {
  it('act out each state', async () => {
    const member = await world.server.signUp();
    expect((await verify(member, 'local', 'local')).body).toMatchObject({
      status: 'active',
      environment: 'test',
    });
    for (const [state, status] of [
      ['grace', 'grace'],
      ['expired', 'expired'],
      ['cancelled', 'active'],
      ['refunded', 'expired'],
    ]) {
      await verify(member, 'local', `local:yearly:${state}`);
      expect(await statusOf(member)).toBe(status);
    }
    expect((await verify(member, 'local', 'anything')).status).toBe(422);
  });

  it('are refused without the switch, and those taken under it stop counting', async () => {
    const member = await world.server.signUp();
    await verify(member, 'local', 'local');
    await world.withServer({ testPurchases: false }, async (server) => {
      const there = world.on(server, member);
      const { status, body } = await verify(there, 'local', 'local');
      expect([status, body.error.code]).toEqual([422, 'store_off']);
      expect(await statusOf(there)).toBe('none');
      expect((await there.get('/ingredients/notes')).status).toBe(402);
    });
  });
});

describe('start-up', () => {
  const noticesFor = (changes: Record<string, string>, testPurchases = true) =>
    openStores({ ...world.apple.env, ...world.play.env, ...changes }, testPurchases, world.now)
      .notices;

  it('names every missing setting, and opens no store', () => {
    expect(openStores({}, false, world.now)).toEqual({
      stores: {},
      notices: [
        'App Store purchases are off: APP_STORE_BUNDLE_ID is not set; APP_STORE_APP_ID is not set; APP_STORE_ISSUER_ID is not set; APP_STORE_KEY_ID is not set; APP_STORE_KEY_FILE is not set.',
        'Google Play purchases are off: PLAY_PACKAGE_NAME is not set; PLAY_SERVICE_ACCOUNT_FILE is not set.',
      ],
    });
  });

  it('names only the setting that is bad', () => {
    expect(noticesFor({})).toEqual([expect.stringContaining('Test purchases are on')]);
    for (const [name, value] of [
      ['APP_STORE_BUNDLE_ID', 'Pore Score'],
      ['APP_STORE_APP_ID', 'id123'],
      ['APP_STORE_ISSUER_ID', 'TESTKEY123'],
      ['APP_STORE_KEY_FILE', `${world.folder}/absent.p8`],
      ['APP_STORE_KEY_FILE', world.apple.env.APP_STORE_TEST_ROOT_FILE],
      ['APP_STORE_API_URL', 'nowhere'],
      ['PLAY_PACKAGE_NAME', 'com/example'],
      ['PLAY_SERVICE_ACCOUNT_FILE', world.apple.env.APP_STORE_KEY_FILE],
      ['SANDBOX_PURCHASES', 'perhaps'],
    ] as const) {
      expect(noticesFor({ [name]: value })[0]).toMatch(new RegExp(`off: ${name} must [^;]+$`));
    }
  });

  it('will not trust a test root in production, and asks Apple to send again', async () => {
    await world.withServer({ testPurchases: false }, async (server) => {
      expect(server.notices).toContain(
        'App Store purchases are off: APP_STORE_TEST_ROOT_FILE is allowed only with --test-purchases.',
      );
      expect((await server.visitor.get('/subscriptions/stores')).body.stores).toEqual(['google']);
      const notification = await world.apple.sell().notification('SUBSCRIBED');
      expect((await world.deliver(notification, server)).status).toBe(503);
    });
  });
});

describe('sending receipts', () => {
  it('needs a session, a known store and a receipt of a sane size', async () => {
    const member = await world.server.signUp();
    const body = { store: 'local', receipt: 'local' };
    expect((await world.server.visitor.post('/subscriptions/verify', body)).status).toBe(401);
    expect((await verify(member, 'amazon', 'local')).status).toBe(422);
    expect((await verify(member, 'apple', '')).status).toBe(422);
    expect((await verify(member, 'apple', 'a'.repeat(20_001))).body.error.code).toBe(
      'invalid_input',
    );
  });

  it('is limited to 30 a minute for each member', async () => {
    const member = await world.server.signUp();
    const send = async () => (await verify(member, 'local', 'local')).status;
    expect(await Promise.all(Array.from({ length: 30 }, send))).toEqual(Array(30).fill(200));
    expect(await send()).toBe(429);
    world.wait(MINUTE);
    expect(await send()).toBe(200);
  });
});

describe('the public pages', () => {
  const PATHS = ['/terms', '/privacy', '/support', '/delete-account'];
  const read = (url: string) =>
    Promise.all(PATHS.map(async (path) => (await fetch(url + path)).text()));

  it('name the operator, as text', async () => {
    const env = { OPERATOR_NAME: '<i>Skin & Co</i>', OPERATOR_EMAIL: 'help"@example.com' };
    await world.withServer({ env }, async ({ url, notices }) => {
      const pages = await read(url);
      expect(pages[0]).toContain('run by &#60;i&#62;Skin &#38; Co&#60;/i&#62;.');
      for (const page of pages) expect(page).toContain('href="mailto:help&#34;@example.com"');
      expect(notices.join()).not.toContain('OPERATOR');
    });
  });

  it('are served with no operator set, which start-up points out', async () => {
    expect(world.server.notices.join()).toContain(
      'OPERATOR_NAME is not set; OPERATOR_EMAIL is not',
    );
    for (const page of await read(world.server.url)) {
      expect(page).toContain('the operator of this server');
    }
  });
});
