import {
  deleteShelfItem,
  deleteStep,
  getRoutines,
  listShelf,
  moveStep,
  putShelfItem,
  putStep,
} from '@porescore/core/contract/shelf';
import {
  hasRoomFor,
  slotFullMessage,
  statusInRoutine,
  withoutStep,
  withStep,
  withStepAt,
  type Routine,
} from '@porescore/core/shelf';
import { deleteItem, listItems, saveItem } from '../../domain/shelf/items';
import { changeRoutine, readRoutines } from '../../domain/shelf/routines';
import type { Api } from '../../platform/api';
import { Refusal } from '../../platform/errors';

export function registerShelf(api: Api): void {
  api.route(listShelf, (call) => listItems(call, call.query.cursor));

  api.route(putShelfItem, (call) =>
    saveItem(call, call.params.productId, (current) => call.body.status ?? current ?? 'in_use'),
  );

  api.route(deleteShelfItem, async (call) => {
    const remove = (routine: Routine) => withoutStep(routine, call.params.productId);
    await changeRoutine(call, 'am', remove);
    const routines = await changeRoutine(call, 'pm', remove);
    await deleteItem(call, call.params.productId);
    return routines;
  });

  api.route(getRoutines, ({ db, member }) => readRoutines(db, member.id));

  api.route(putStep, async (call) => {
    const { slot, productId } = call.params;
    const item = await saveItem(call, productId, statusInRoutine);
    const routines = await changeRoutine(call, slot, (routine) => {
      if (hasRoomFor(routine, productId)) return withStep(routine, productId);
      throw new Refusal(422, 'slot_full', slotFullMessage(slot));
    });
    return { ...routines, item };
  });

  api.route(moveStep, (call) => {
    const { slot, productId } = call.params;
    return changeRoutine(call, slot, (routine) =>
      withStepAt(routine, productId, call.body.position),
    );
  });

  api.route(deleteStep, (call) =>
    changeRoutine(call, call.params.slot, (routine) => withoutStep(routine, call.params.productId)),
  );
}
