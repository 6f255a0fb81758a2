import { costsScan, recognisedIds } from '@porescore/core/allowance';
import type { NewProduct, Product } from '@porescore/core/contract/products';
import type { Choices, LabelResult } from '@porescore/core/reading';
import {
  hasRoomFor,
  MAX_SHELF_ITEMS,
  SHELF_FULL_MESSAGE,
  SLOT_NAMES,
  slotFullMessage,
  type ShelfStatus,
  type Slot,
} from '@porescore/core/shelf';
import { scoreOf } from '@/lib/labels';
import { NotSaved } from '../errors';
import type { SyncEngine } from './engine';
import { currentId } from './records';
import { localId } from './writes';

function describeReading(paidList: string[] | null, result: LabelResult) {
  const costs = costsScan(paidList, result);
  return {
    costs,
    score: scoreOf(result),
    paidList: costs ? recognisedIds(result) : paidList,
  };
}

/** What a member can do with no network. Each checks the rules that the server will check. */
export function commandsOf(engine: SyncEngine, newId: () => string) {
  const records = () => engine.view.records;
  const idOf = (anyId: string) => currentId(records(), anyId);
  const nameOf = (id: string) => records().products.get(idOf(id))?.name ?? 'an unnamed product';

  function toShelve(product: Product) {
    const productId = idOf(product.id);
    const { shelf, products } = records();
    if (!shelf.has(productId) && shelf.size >= MAX_SHELF_ITEMS) {
      throw new NotSaved(SHELF_FULL_MESSAGE);
    }
    const name = products.get(productId)?.name ?? product.name;
    return { name, subject: products.has(productId) ? { productId } : { productId, product } };
  }

  return {
    async scan(body: NewProduct, result: LabelResult): Promise<string> {
      const ids = { scanId: localId(newId()), productId: localId(newId()) };
      await engine.add(
        { kind: 'scan', ...ids, body, ...describeReading(null, result) },
        `Scan ${body.name || 'an unnamed product'}`,
      );
      return ids.scanId;
    },

    correct(anyScanId: string, choices: Choices, result: LabelResult) {
      const scanId = idOf(anyScanId);
      const scan = records().scans.get(scanId);
      return engine.add(
        { kind: 'correct', scanId, choices, ...describeReading(scan?.paidList ?? null, result) },
        `Correct the scan of ${nameOf(scan?.productId ?? '')}`,
      );
    },

    name: (id: string, brand: string | null, name: string) =>
      engine.add({ kind: 'name', productId: idOf(id), brand, name }, `Name ${name}`),

    async shelve(product: Product, status?: ShelfStatus) {
      const { name, subject } = toShelve(product);
      await engine.add({ kind: 'shelve', ...subject, status }, `Save ${name} to your shelf`);
    },

    unshelve: (id: string) =>
      engine.add({ kind: 'unshelve', productId: idOf(id) }, `Delete ${nameOf(id)} from your shelf`),

    async addStep(slot: Slot, product: Product) {
      const { name, subject } = toShelve(product);
      if (!hasRoomFor(records().routines[slot], subject.productId)) {
        throw new NotSaved(slotFullMessage(slot));
      }
      await engine.add({ kind: 'addStep', ...subject, slot }, `Add ${name} to ${SLOT_NAMES[slot]}`);
    },

    moveStep: (slot: Slot, id: string, position: number) =>
      engine.add(
        { kind: 'moveStep', productId: idOf(id), slot, position },
        `Move ${nameOf(id)} in ${SLOT_NAMES[slot]}`,
      ),

    removeStep: (slot: Slot, id: string) =>
      engine.add(
        { kind: 'removeStep', productId: idOf(id), slot },
        `Remove ${nameOf(id)} from ${SLOT_NAMES[slot]}`,
      ),
  };
}

export type Commands = ReturnType<typeof commandsOf>;
