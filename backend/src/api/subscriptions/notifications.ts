import { receiveAppleNotification } from '@porescore/core/contract/subscriptions';
import type { StoreChecks } from '../../domain/subscriptions/store-checks';
import type { Stores } from '../../domain/subscriptions/store-settings';
import type { Api } from '../../platform/api';
import { refuseFor, storeUnavailable } from './refusals';

export function serveAppleNotifications(api: Api, { apple }: Stores, checks: StoreChecks): void {
  api.route(receiveAppleNotification, async ({ body, request }) => {
    // Apple sends it again after a 5xx, by when the settings may be mended.
    if (!apple) throw storeUnavailable();
    const news = await apple.readNotification(body.signedPayload).catch(refuseFor(request));
    if (news) await checks.record(news.report, { cause: news.cause });
  });
}
