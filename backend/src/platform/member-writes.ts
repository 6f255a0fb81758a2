import { eq } from 'drizzle-orm';
import { users, type User } from '../domain/accounts/tables';
import type { MemberCall, Steps } from './api';
import type { Db } from './database';
import { signedOut } from './errors';
import { identifyWrite, recallReply, rememberReply } from './idempotency';
import { spendRate, type RateLimit } from './rate-limits';
import { MINUTE } from './time';

const WRITES: RateLimit = { name: 'writes', most: 3_000, windowMs: MINUTE };

async function lockMember(db: Db, id: string): Promise<User | undefined> {
  const [member] = await db.select().from(users).where(eq(users.id, id)).for('no key update');
  return member;
}

/**
 * A member's writes run one at a time, across servers, each in a transaction that holds their row.
 * That one lock makes the scan limit, routine positions and Idempotency-Key free of races.
 */
export async function runMemberWrite(
  call: MemberCall,
  steps: Steps<MemberCall, unknown, unknown>,
): Promise<unknown> {
  const {
    db,
    request,
    member: { id },
  } = call;
  await spendRate(db, WRITES, id, call.now);
  const write = identifyWrite(request, id, () =>
    steps.fingerprint ? steps.fingerprint(call) : request.body,
  );
  const beforePreparing = write && steps.prepare && (await recallReply(db, write));
  if (beforePreparing) return beforePreparing.reply;
  const prepared = await steps.prepare?.(call);

  return db.transaction(async (transaction) => {
    const member = await lockMember(transaction, id);
    if (!member) throw signedOut();
    const first = write && (await recallReply(transaction, write));
    if (first) return first.reply;
    const now = call.services.clock();
    const reply = await steps.handle({ ...call, db: transaction, member, now }, prepared);
    const deletedAccount = request.method === 'DELETE' && !(await lockMember(transaction, id));
    if (write && !deletedAccount) await rememberReply(transaction, write, reply, now);
    return reply;
  });
}
