import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

/**
 * Carries events between servers. The adapter never gives back a connection that breaks, which
 * would drain the pool and hang a shutdown, so it listens on connections of its own.
 */
export function createPostgresRelay(pool: pg.Pool, log: FastifyBaseLogger) {
  const errorHandler = (error: Error) => log.warn({ reason: error.message }, 'socket relay failed');
  let listener: pg.Client | undefined;
  let isClosed = false;

  async function connect() {
    // Closed while connecting, the adapter tries again, and would retry any refusal for ever.
    if (isClosed) return new Promise<never>(() => {});
    const client = new pg.Client({ ...pool.options, keepAlive: true }).on('error', errorHandler);
    listener = client;
    await client.connect();
    return Object.assign(client, { release: () => void client.end() });
  }

  const connections = { connect, query: pool.query.bind(pool) } as unknown as pg.Pool;
  return {
    adapter: createAdapter(connections, { errorHandler }),
    async close() {
      isClosed = true;
      await listener?.removeAllListeners('end').end();
    },
  };
}
