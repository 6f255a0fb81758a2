import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import type { AppOptions } from '../../src/app';
import { listChanges } from '../../src/domain/subscriptions/queries';
import { SECOND } from '../../src/platform/time';
import { createClient, type TestMember } from '../support/client';
import { startTestServer, type TestServer } from '../support/server';
import type { AppleSubscription } from './stores/apple-subscription';
import { startFakeAppStore, type FakeAppStore } from './stores/fake-app-store';
import { startFakePlayStore, type FakePlayStore } from './stores/fake-play-store';

export const subscriptionOf = async (member: TestMember) =>
  (await member.get('/me')).body.subscription;

export const statusOf = async (member: TestMember) => (await subscriptionOf(member)).status;

export const verify = (member: TestMember, store: string, receipt: string) =>
  member.post('/subscriptions/verify', { store, receipt });

/** The real server and two fake stores on one clock, which moves only when a test moves it. */
export class World {
  server!: TestServer;
  apple!: FakeAppStore;
  play!: FakePlayStore;
  folder!: string;
  private time = Date.parse('2027-03-01T12:00:00Z');

  constructor() {
    beforeAll(async () => {
      this.folder = await mkdtemp(join(tmpdir(), 'porescore-stores-'));
      this.apple = await startFakeAppStore(this.folder, this.now);
      this.play = await startFakePlayStore(this.folder, this.now);
      this.server = await this.startServer();
    });
    beforeEach(() => {
      this.apple.mend();
      this.play.mend();
    });
    afterAll(async () => {
      await Promise.all([this.server.close(), this.apple.close(), this.play.close()]);
      await rm(this.folder, { recursive: true });
    });
  }

  readonly now = () => new Date(this.time);

  wait(milliseconds = SECOND): void {
    this.time += milliseconds;
  }

  /** After the first, a server shares the first one's database. */
  startServer(options: Partial<AppOptions> = {}) {
    return startTestServer({
      database: this.server?.database,
      clock: this.now,
      testPurchases: true,
      ...options,
      env: { LOG_LEVEL: 'silent', ...this.apple.env, ...this.play.env, ...options.env },
    });
  }

  async withServer(options: Partial<AppOptions>, work: (server: TestServer) => Promise<void>) {
    const server = await this.startServer(options);
    await work(server).finally(() => server.close());
  }

  /** The same member, calling another server. */
  on(server: TestServer, member: TestMember): TestMember {
    return { ...member, ...createClient(server.url, member.token) };
  }

  deliver(signedPayload: string, server = this.server) {
    return server.visitor.post('/subscriptions/apple/notifications', { signedPayload });
  }

  /** Signs a notification a second from now, and delivers it. */
  async notify(sold: AppleSubscription, ...what: Parameters<AppleSubscription['notification']>) {
    this.wait();
    const { status, text } = await this.deliver(await sold.notification(...what));
    if (status !== 204) throw new Error(`The notification was refused: ${text}`);
  }

  sweep() {
    return this.server.jobs.runDue();
  }

  async history({ id }: TestMember): Promise<string[]> {
    return (await listChanges(this.server.db, id)).map(({ standing }) => standing.status);
  }

  async appleSubscriber() {
    const member = await this.server.signUp();
    const sold = this.apple.sell({ buyerId: member.id });
    const receipt = await sold.receipt();
    await verify(member, 'apple', receipt);
    return { member, sold, receipt };
  }

  async playSubscriber() {
    const member = await this.server.signUp();
    const sold = this.play.sell({ buyerId: member.id });
    await verify(member, 'google', sold.token);
    return { member, sold };
  }
}
