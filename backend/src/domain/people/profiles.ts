import type { Profile } from '@porescore/core/contract/people';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/prepared';
import { notFound } from '../../platform/errors';
import { users } from '../accounts/tables';
import { listRecentScans } from '../posts/lists';
import { products } from '../products/tables';
import { productSummaryColumns } from '../products/views';
import { routineSteps, shelfItems } from '../shelf/tables';
import {
  isFollowed,
  seesListedProduct,
  seesMember,
  seesSection,
  VIEWER,
  viewerArguments,
  type Viewer,
} from '../visibility';
import { describeMember, memberColumns } from './members';
import { followTotals } from './tables';
import { followCounts } from './totals';

const FAVOURITES = sql.raw('20');

const userId = sql.placeholder('userId');

const profileHead = prepared('profile_head', (db) =>
  db
    .select({
      ...memberColumns,
      ...followCounts(VIEWER),
      hidden: users.hidden,
      isFollowed: isFollowed(VIEWER),
      seesScans: seesSection(VIEWER, users.scansPublic),
      seesRoutines: seesSection(VIEWER, users.routinePublic),
    })
    .from(users)
    .leftJoin(followTotals, eq(followTotals.userId, users.id))
    .where(and(eq(users.id, userId), seesMember(VIEWER))),
);

const profileProducts = prepared('profile_products', (db) =>
  db
    .select({ list: sql<'am' | 'pm' | 'favourite'>`listed.list`, product: productSummaryColumns })
    .from(
      sql`(
        select slot as list, product_id, position from ${routineSteps} where user_id = ${userId}
        union all
        (select status, product_id, row_number() over (order by added_at desc) from ${shelfItems}
          where user_id = ${userId} and status = 'favourite'
          order by added_at desc limit ${FAVOURITES})
      ) listed`,
    )
    .innerJoin(products, eq(products.id, sql`listed.product_id`))
    .innerJoin(users, eq(users.id, userId))
    .where(seesListedProduct(VIEWER))
    .orderBy(sql`listed.position`),
);

export async function readProfile(viewer: Viewer, id: string): Promise<Profile> {
  const { db, member } = viewer;
  const given = { ...viewerArguments(member), userId: id };
  const [head] = await profileHead(db).execute(given);
  if (!head) throw notFound('member');
  const [listed, scans] = await Promise.all([
    profileProducts(db).execute(given),
    head.seesScans ? listRecentScans(viewer, id) : null,
  ]);
  const productsIn = (list: string) =>
    listed.filter((row) => row.list === list).map((row) => row.product);
  const { hidden, followerCount, followingCount } = head;
  return {
    ...describeMember(viewer, head),
    ...{ hidden, followerCount, followingCount, scans },
    isFollowed: head.isFollowed,
    routines: head.seesRoutines ? { am: productsIn('am'), pm: productsIn('pm') } : null,
    favourites: productsIn('favourite'),
  };
}
