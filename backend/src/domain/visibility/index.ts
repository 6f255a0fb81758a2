import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { MemberContext } from '../../platform/context';
import { users, type User } from '../accounts/tables';
import { media } from '../media/tables';
import { blocks, follows } from '../people/tables';
import { posts } from '../posts/tables';
import { products } from '../products/tables';
import { reviews } from '../reviews/tables';

/*
 * Who may see what, for lists, counts, media and socket events alike. Each rule is a condition on
 * the tables that it names, with `users` as the member whose content it is.
 */

export interface Viewer extends MemberContext {
  token: string;
}

/** Who is looking, as SQL: a known member, a prepared query's argument, or another table's row. */
export interface Eyes {
  id: SQLWrapper;
  isModerator: SQLWrapper;
}

export function eyesOf({ id, role }: User): Eyes {
  return { id: sql`${id}::uuid`, isModerator: sql`${role === 'moderator'}::boolean` };
}

/** For prepared queries, which then run with `viewerArguments`. */
export const VIEWER: Eyes = {
  id: sql`${sql.placeholder('viewerId')}::uuid`,
  isModerator: sql`${sql.placeholder('isModerator')}::boolean`,
};

export function viewerArguments({ id, role }: User) {
  return { viewerId: id, isModerator: role === 'moderator' };
}

/** The ids of those whom the viewer has blocked, or who have blocked the viewer. */
export function blockedWith(eyes: Eyes): SQL {
  return sql`(
    select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${eyes.id}
    union select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${eyes.id})`;
}

const isOwn = (eyes: Eyes) => sql`${users.id} = ${eyes.id}`;

export function isFollowed(eyes: Eyes): SQL<boolean> {
  return sql`exists (select from ${follows}
    where ${follows.followerId} = ${eyes.id} and ${follows.followeeId} = ${users.id})`;
}

function unlessHidden(eyes: Eyes, hidden: SQLWrapper): SQL {
  return sql`(not ${hidden} or ${isOwn(eyes)} or ${eyes.isModerator})`;
}

export function seesMember(eyes: Eyes): SQL<boolean> {
  return sql`(${isOwn(eyes)} or (${users.handle} is not null
    and ${unlessHidden(eyes, users.hidden)} and ${users.id} not in ${blockedWith(eyes)}))`;
}

/** Moderators get no exception: followers-only is the member's choice, not a moderation state. */
export function seesSection(eyes: Eyes, isPublic: SQLWrapper): SQL<boolean> {
  return sql`(${isPublic} or ${isOwn(eyes)} or ${isFollowed(eyes)})`;
}

/** A product in someone's posts, routines or favourites. */
export function seesListedProduct(eyes: Eyes): SQL<boolean> {
  return sql`(${isOwn(eyes)}
    or (${products.name} is not null and ${unlessHidden(eyes, products.hidden)}))`;
}

export function seesReview(eyes: Eyes): SQL<boolean> {
  return sql`(${seesMember(eyes)} and ${unlessHidden(eyes, reviews.hidden)})`;
}

export function seesPost(eyes: Eyes): SQL<boolean> {
  return sql`(${seesMember(eyes)} and ${unlessHidden(eyes, posts.hidden)}
    and ${seesListedProduct(eyes)}
    and (${posts.type} <> 'scan' or ${seesSection(eyes, users.scansPublic)}))`;
}

/** The part of `seesInFeed` that depends only on the post and its author. */
export const suitsFeeds = sql<boolean>`(not ${posts.hidden} and not ${users.hidden}
  and (${posts.type} <> 'scan' or ${users.scansPublic}))`;

/** For a follower. Feeds carry public scans only, and nothing hidden even for a moderator. */
export function seesInFeed(eyes: Eyes): SQL<boolean> {
  return sql`(${seesPost(eyes)} and ${suitsFeeds} and not ${products.hidden})`;
}

/** With `reviews` left-joined. A block does not keep a reported picture from a moderator. */
export function seesMedia(eyes: Eyes): SQL<boolean> {
  return sql`case
    when ${media.expiresAt} is not null then ${isOwn(eyes)}
    when ${eyes.isModerator} then true
    when ${media.reviewId} is null then ${seesMember(eyes)}
    else ${seesReview(eyes)} end`;
}
