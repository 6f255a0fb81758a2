import type { Database } from './database';
import type { Jobs } from './jobs';
import type { Environment, Settings } from './settings';
import type { Sockets } from './sockets';
import type { Clock } from './time';

/** What a feature is given when the server starts. */
export interface Services {
  database: Database;
  clock: Clock;
  jobs: Jobs;
  sockets: Sockets;
  settings: Settings;
  /** For a feature's own settings. */
  env: Environment;
  testPurchases: boolean;
  /** Tells the operator, at start-up, of something that is off or set wrongly. */
  notice(message: string): void;
}
