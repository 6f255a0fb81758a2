import { premiumEnd, standingOf, type Standing } from '@porescore/core/premium';
import { eq, or, sql } from 'drizzle-orm';
import { users } from '../domain/accounts/tables';
import { listChanges, listSubscriptions } from '../domain/subscriptions/queries';
import type { SubscriptionKey } from '../domain/subscriptions/report';
import type { Db } from '../platform/database';
import { OperatorError } from '../platform/errors';
import { withDatabase } from './with-database';

const describeKey = ({ store, environment, originalTransactionId }: SubscriptionKey) =>
  `${store} ${environment} ${originalTransactionId}`;

function describeStanding(standing: Standing): string {
  if (standing.status === 'none') return 'none';
  const end = new Date(premiumEnd(standing)).toISOString();
  const renewal = standing.autoRenews ? 'renewal on' : 'renewal off';
  return `${standing.status}, ${standing.productId}, to ${end}, ${renewal}`;
}

/** Takes an email or a handle, since a member who signs in with Apple or Google has no email. */
export async function describeSubscriptions(db: Db, who: string, now: Date): Promise<string> {
  const name = who.trim().toLowerCase().replace(/^@/, '');
  const [member] = await db
    .select({ id: users.id })
    .from(users)
    .where(or(eq(users.email, name), eq(sql`lower(${users.handle})`, name)));
  if (!member) throw new OperatorError(`No member has the email or handle ${who}.`);

  const held = (await listSubscriptions(db, member.id)).map(
    (row) => `${describeKey(row)}: ${describeStanding(standingOf(row.record, now))}`,
  );
  const changes = (await listChanges(db, member.id)).map(
    (change) =>
      `${change.createdAt.toISOString()} ${describeKey(change)}: ${describeStanding(change.standing)} (${change.cause})`,
  );
  const section = (title: string, lines: string[]) =>
    [title, ...(lines.length > 0 ? lines : ['nothing'])].join('\n  ');
  return `${section('Now', held)}\n${section('History', changes)}`;
}

export function showSubscription(who: string): Promise<void> {
  return withDatabase(async (db) => console.log(await describeSubscriptions(db, who, new Date())));
}
