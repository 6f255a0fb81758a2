import { listStores } from '@porescore/core/contract/subscriptions';
import { STORES } from '@porescore/core/premium';
import { StoreChecks } from '../../domain/subscriptions/store-checks';
import { openStores } from '../../domain/subscriptions/store-settings';
import type { Api } from '../../platform/api';
import { MINUTE } from '../../platform/time';
import { serveAppleNotifications } from './notifications';
import { serveReceipts } from './receipts';

export function registerSubscriptions(api: Api): void {
  const { database, env, testPurchases, clock, jobs, notice } = api.services;
  const { stores, notices } = openStores(env, testPurchases, clock);
  notices.forEach((message) => notice(message));

  const checks = new StoreChecks(database.db, stores, clock, api.app.log);
  jobs.every('check subscriptions', MINUTE, ({ signal }) => checks.sweep(signal));

  api.route(listStores, async () => ({ stores: STORES.filter((store) => stores[store]) }));
  serveReceipts(api, stores, checks);
  serveAppleNotifications(api, stores, checks);
}
