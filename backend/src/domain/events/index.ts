import { and, eq, gt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Services } from '../../platform/services';
import { sessions } from '../../platform/tables';
import { users, type User } from '../accounts/tables';
import { nameMember } from '../people/members';
import { follows } from '../people/tables';
import { posts } from '../posts/tables';
import { postedProductId } from '../posts/views';
import { products } from '../products/tables';
import { scans } from '../scans/tables';
import { seesInFeed, seesMember, type Eyes } from '../visibility';

/** Events go to open sessions, each judged by the rule that its next request would meet. */
const LISTENER: Eyes = { id: sessions.userId, isModerator: sql`false` };

export async function announcePost({ database, clock, sockets }: Services, postId: string) {
  const audience = alias(follows, 'audience');
  const listeners = await database.db
    .select({ tokenHash: sessions.tokenHash })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.userId))
    .leftJoin(scans, eq(scans.id, posts.scanId))
    .innerJoin(products, eq(products.id, postedProductId))
    .innerJoin(audience, eq(audience.followeeId, posts.userId))
    .innerJoin(sessions, eq(sessions.userId, audience.followerId))
    .where(and(eq(posts.id, postId), gt(sessions.expiresAt, clock()), seesInFeed(LISTENER)));
  sockets.emit(listeners, 'feed:new', { postId });
}

export async function announceFollow(services: Services, follower: User, followeeId: string) {
  const { database, clock, sockets } = services;
  const listeners = await database.db
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .innerJoin(users, eq(users.id, follower.id))
    .where(
      and(eq(sessions.userId, followeeId), gt(sessions.expiresAt, clock()), seesMember(LISTENER)),
    );
  sockets.emit(listeners, 'follow:new', nameMember(follower));
}
