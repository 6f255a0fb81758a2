import { createApp } from '../app';
import { openDatabase } from '../platform/database';
import { OperatorError } from '../platform/errors';
import { databaseLocation, readSettings } from '../platform/settings';
import { SECOND } from '../platform/time';
import { seedDemo } from './demo';

const TIME_TO_FINISH_REQUESTS = 10 * SECOND;

interface ServeOptions {
  testPurchases?: boolean;
  memory?: boolean;
  demo?: boolean;
}

function stopRequested(): Promise<unknown> {
  // Kept listening: under npm, Ctrl-C arrives twice, and the second must not cut the shutdown short.
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

export async function serve({ testPurchases, demo, memory = demo }: ServeOptions): Promise<void> {
  const settings = readSettings(process.env);
  const database = await openDatabase(memory ? { kind: 'memory' } : databaseLocation(settings));
  try {
    const { http, jobs, notices } = await createApp({ database, env: process.env, testPurchases });
    try {
      const stopped = stopRequested();
      const address = await http
        .listen({ host: settings.HOST, port: settings.PORT })
        .catch((error: NodeJS.ErrnoException) => {
          if (error.code !== 'EADDRINUSE') throw error;
          throw new OperatorError(`Port ${settings.PORT} is in use. Set PORT to another.`);
        });
      jobs.start();
      if (demo) notices.push(...(await seedDemo(address, database.db)));
      for (const notice of notices) console.log(notice);
      console.log(`Pore Score is at ${address}`);
      await stopped;
    } finally {
      setTimeout(() => http.server.closeAllConnections(), TIME_TO_FINISH_REQUESTS).unref();
      await http.close();
    }
  } finally {
    await database.close();
  }
}
