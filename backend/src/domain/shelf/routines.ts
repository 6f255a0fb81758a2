import type { Routines } from '@porescore/core/contract/shelf';
import type { Routine, Slot } from '@porescore/core/shelf';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { MemberContext } from '../../platform/context';
import type { Db } from '../../platform/database';
import { routineSteps } from './tables';

export async function readRoutines(db: Db, userId: string): Promise<Routines> {
  const steps = await db
    .select()
    .from(routineSteps)
    .where(eq(routineSteps.userId, userId))
    .orderBy(routineSteps.position);
  const routines: Routines = { am: [], pm: [] };
  for (const { slot, id, productId, position } of steps) {
    routines[slot].push({ id, productId, position });
  }
  return routines;
}

/**
 * Applies a rule to one routine and numbers it afresh. The member's write lock keeps another
 * device from coming between the read and the write.
 */
export async function changeRoutine(
  { db, member }: MemberContext,
  slot: Slot,
  change: (routine: Routine) => Routine,
): Promise<Routines> {
  const routines = await readRoutines(db, member.id);
  const stepIds = new Map(routines[slot].map((step) => [step.productId, step.id]));
  const steps = change([...stepIds.keys()]).map((productId, index) => ({
    id: stepIds.get(productId) ?? randomUUID(),
    productId,
    position: index + 1,
  }));
  if (isDeepStrictEqual(steps, routines[slot])) return routines;

  // Updating in place would pass through two steps with one position, which the table forbids.
  await db
    .delete(routineSteps)
    .where(and(eq(routineSteps.userId, member.id), eq(routineSteps.slot, slot)));
  if (steps.length > 0) {
    await db
      .insert(routineSteps)
      .values(steps.map((step) => ({ ...step, userId: member.id, slot })));
  }
  return { ...routines, [slot]: steps };
}
