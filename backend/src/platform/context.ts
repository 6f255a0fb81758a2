import type { User } from '../domain/accounts/tables';
import type { Db } from './database';
import type { Services } from './services';

/** What domain code needs of a request. */
export interface Context {
  /** In a signed-in write, its transaction: use no other handle there. */
  db: Db;
  now: Date;
  services: Services;
}

export interface MemberContext extends Context {
  member: User;
}
