import type { Subscription } from '@porescore/core/contract/subscriptions';
import type { Db } from '../../platform/database';

export const readSubscription: (db: Db, userId: string, now: Date) => Promise<Subscription> = async () => ({ status: 'none', productId: null, expiresAt: null });
