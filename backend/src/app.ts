import type { FastifyInstance } from 'fastify';
import { registerAccounts } from './api/accounts';
import { registerCommunity } from './api/community';
import { registerHealth } from './api/health';
import { registerIngredients } from './api/ingredients';
import { registerLegalPages } from './api/legal';
import { registerProducts } from './api/products';
import { registerScans } from './api/scans';
import { registerShelf } from './api/shelf';
import { registerSubscriptions } from './api/subscriptions';
import { Api } from './platform/api';
import type { Database } from './platform/database';
import { deleteExpiredRows } from './platform/housekeeping';
import { createHttpServer } from './platform/http';
import { Jobs } from './platform/jobs';
import { readSettings, type Environment } from './platform/settings';
import { Sockets } from './platform/sockets';
import { HOUR, type Clock } from './platform/time';
import { serveWebApp } from './platform/web-app';

const FEATURES: ((api: Api) => void | Promise<void>)[] = [
  registerHealth,
  registerCommunity,
  registerAccounts,
  registerIngredients,
  registerProducts,
  registerScans,
  registerSubscriptions,
  registerLegalPages,
  registerShelf,
];

export interface AppOptions {
  database: Database;
  env: Environment;
  testPurchases?: boolean;
  clock?: Clock;
}

export interface App {
  http: FastifyInstance;
  jobs: Jobs;
  /** What is off or set wrongly, for the operator. */
  notices: string[];
}

export async function createApp(options: AppOptions): Promise<App> {
  const { database, env, testPurchases = false, clock = () => new Date() } = options;
  const settings = readSettings(env);
  const http = await createHttpServer(settings);
  const jobs = new Jobs(database.db, clock, http.log);
  jobs.every('delete expired rows', HOUR, deleteExpiredRows);
  http.addHook('onClose', () => jobs.stop());

  const sockets = await Sockets.open(http, database, clock);

  const notices: string[] = [];
  const notice = (message: string) => void notices.push(message);
  const api = new Api(http, {
    database,
    clock,
    jobs,
    sockets,
    settings,
    env,
    testPurchases,
    notice,
  });
  try {
    for (const register of FEATURES) await register(api);
    await serveWebApp(http);
  } catch (error) {
    // The sockets' connection to PostgreSQL would keep the process from exiting.
    await http.close();
    throw error;
  }
  return { http, jobs, notices };
}
