import { eq } from 'drizzle-orm';
import { createApp, type AppOptions } from '../../src/app';
import { users } from '../../src/domain/accounts/tables';
import { createClient, signUpMember } from './client';
import { openTestDatabase } from './databases';

/** Runs with real time until `set` holds it still; `advance` moves it either way. */
function createTestClock() {
  let held: number | undefined;
  let offset = 0;
  return {
    now: () => new Date((held ?? Date.now()) + offset),
    advance: (milliseconds: number) => void (offset += milliseconds),
    set(time: Date) {
      held = time.getTime();
      offset = 0;
    },
    reset() {
      held = undefined;
      offset = 0;
    },
  };
}

/** The real server on a free port and a new database, or on one that `database` shares. */
export async function startTestServer(options: Partial<AppOptions> = {}) {
  const database = options.database ?? (await openTestDatabase());
  const clock = createTestClock();
  const env = { LOG_LEVEL: 'error', ...options.env };
  const app = await createApp({ clock: clock.now, ...options, database, env });
  const url = await app.http.listen({ host: '127.0.0.1', port: Number(options.env?.PORT ?? 0) });
  return {
    ...app,
    url,
    clock,
    database,
    db: database.db,
    visitor: createClient(url),
    signUp: (profile = {}) => signUpMember(url, profile),
    async signUpModerator() {
      const moderator = await signUpMember(url);
      await database.db.update(users).set({ role: 'moderator' }).where(eq(users.id, moderator.id));
      return moderator;
    },
    async close() {
      const closed = app.http.close();
      app.http.server.closeAllConnections();
      await closed;
      if (!options.database) await database.close();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
