import { API_PREFIX } from '@porescore/core/contract/route';
import { sql } from 'drizzle-orm';
import type { Api } from '../../platform/api';

export function registerHealth({ app, services }: Api): void {
  const checkDatabase = async () => {
    await services.database.db.execute(sql`select 1`);
    return { status: 'ok' };
  };
  const summary = '200 once the server and its database are ready.';
  app.get(`${API_PREFIX}/health`, { schema: { summary } }, checkDatabase);
  app.get('/health', { schema: { hide: true } }, checkDatabase);
}
