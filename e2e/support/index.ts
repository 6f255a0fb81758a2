import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { TestMember } from '../../backend/test/support/client';
import { openAs } from './app';
import { startTestServer, type TestServer } from './server';

export { PASSWORD, type TestMember } from '../../backend/test/support/client';
export { expectAccessible } from './accessibility';
export * from './app';
export * from './server';
export { expect };

interface Fixtures {
  /** A new member with a finished profile. Its methods call the API as them. */
  member: TestMember;
  /** Opens the app in another browser, signed in as the given member. */
  secondPhone: (member: TestMember, path?: string) => Promise<Page>;
  failOnPageErrors: void;
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  // The real backend, serving the web build. It runs in this process so that tests can move its clock.
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startTestServer({ testPurchases: true });
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: async ({ server }, use) => {
    await use(server.url);
    server.clock.reset();
  },

  member: async ({ server }, use) => use(await server.signUp()),

  secondPhone: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (member, path) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      await openAs(page, member, path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  failOnPageErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      context.on('weberror', (event) => errors.push(event.error().stack ?? event.error().message));
      await use();
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});
