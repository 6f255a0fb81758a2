import { and, eq, gt, inArray, isNull, lte, or } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Context, MemberContext } from '../../platform/context';
import { fieldRefusal } from '../../platform/errors';
import type { JobRun } from '../../platform/jobs';
import { after, DAY } from '../../platform/time';
import { users, type User } from '../accounts/tables';
import { reviews } from '../reviews/tables';
import { eyesOf, seesMedia } from '../visibility';
import { media } from './tables';

export async function storeUpload({ db, now, member }: MemberContext, jpeg: Buffer) {
  const key = randomUUID();
  await db.insert(media).values({ key, userId: member.id, jpeg, expiresAt: after(now, DAY) });
  return key;
}

/** Makes `keys` the pictures of a review, or else the avatar, and deletes those that they replace. */
export async function replaceMedia(
  { db, now, member }: MemberContext,
  previous: string[],
  keys: string[],
  reviewId?: string,
): Promise<void> {
  const added = keys.filter((key) => !previous.includes(key));
  const attached = await db
    .update(media)
    .set({ reviewId, expiresAt: null })
    .where(and(inArray(media.key, added), eq(media.userId, member.id), gt(media.expiresAt, now)))
    .returning({ key: media.key });
  if (attached.length < added.length) {
    throw fieldRefusal(
      422,
      'upload_expired',
      reviewId ? 'photoKeys' : 'avatarKey',
      'A photo is no longer on the server. Upload it again.',
    );
  }
  const dropped = previous.filter((key) => !keys.includes(key));
  await db.delete(media).where(inArray(media.key, dropped));
}

export async function readVisibleMedia({ db, now }: Context, key: string, viewer: User) {
  const [picture] = await db
    .select({ jpeg: media.jpeg })
    .from(media)
    .innerJoin(users, eq(users.id, media.userId))
    .leftJoin(reviews, eq(reviews.id, media.reviewId))
    .where(
      and(
        eq(media.key, key),
        or(isNull(media.expiresAt), gt(media.expiresAt, now)),
        seesMedia(eyesOf(viewer)),
      ),
    );
  return picture?.jpeg;
}

export async function deleteExpiredUploads({ db, now }: JobRun): Promise<void> {
  await db.delete(media).where(lte(media.expiresAt, now));
}
