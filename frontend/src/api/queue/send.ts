import { createProduct, updateProduct } from '@porescore/core/contract/products';
import { correctScan, submitScan, type ScanAllowance } from '@porescore/core/contract/scans';
import {
  deleteShelfItem,
  deleteStep,
  moveStep,
  putShelfItem,
  putStep,
} from '@porescore/core/contract/shelf';
import { Refusal } from '../errors';
import type { Call } from '../http';
import { predictCorrection, predictScan } from './predict';
import {
  currentId,
  mergeProduct,
  takeProduct,
  takeRoutines,
  takeScan,
  takeShelfItem,
  type Records,
} from './records';
import { isLocalId, type Entry } from './writes';

export interface Outcome {
  /** Brings the confirmed records up to date with the server's reply. */
  apply(records: Records): void;
  scanAllowance?: ScanAllowance;
}

/** Sends one write, with the server's ids in place of those that the phone made. */
export async function send(
  call: Call,
  confirmed: Records,
  { id, write, createdAt }: Entry,
  signal: AbortSignal,
): Promise<Outcome> {
  const options = { idempotencyKey: id, signal };

  function serverId(anyId: string): string {
    const current = currentId(confirmed, anyId);
    if (!isLocalId(current)) return current;
    throw new Refusal(422, 'scan_not_saved', 'The scan that this belongs to was not saved.');
  }

  if (write.kind === 'scan') {
    const scan = await call(submitScan, { body: write.body }, options);
    return {
      scanAllowance: scan.scanAllowance,
      apply(records) {
        takeScan(records, scan);
        records.aliases.set(write.scanId, scan.id);
        mergeProduct(records, write.productId, scan.productId);
      },
    };
  }

  if (write.kind === 'keepProduct') {
    const product = await call(createProduct, { body: write.body }, options);
    return {
      apply(records) {
        takeProduct(records, product);
        predictScan(records, write, createdAt, product);
      },
    };
  }

  if (write.kind === 'correct') {
    if (confirmed.unrecorded.has(write.scanId)) {
      return { apply: (records) => predictCorrection(records, write) };
    }
    const input = { params: { id: serverId(write.scanId) }, body: { choices: write.choices } };
    const scan = await call(correctScan, input, options);
    return { scanAllowance: scan.scanAllowance, apply: (records) => takeScan(records, scan) };
  }

  const productId = serverId(write.productId);
  switch (write.kind) {
    case 'name': {
      const body = { brand: write.brand, name: write.name };
      const product = await call(updateProduct, { params: { id: productId }, body }, options);
      return { apply: (records) => takeProduct(records, product, productId) };
    }
    case 'shelve': {
      const body = { status: write.status };
      const item = await call(putShelfItem, { params: { productId }, body }, options);
      return { apply: (records) => takeShelfItem(records, item) };
    }
    case 'unshelve': {
      const routines = await call(deleteShelfItem, { params: { productId } }, options);
      return {
        apply(records) {
          records.shelf.delete(productId);
          takeRoutines(records, routines);
        },
      };
    }
    case 'addStep': {
      const reply = await call(putStep, { params: { slot: write.slot, productId } }, options);
      return {
        apply(records) {
          takeShelfItem(records, reply.item);
          takeRoutines(records, reply);
        },
      };
    }
    case 'moveStep': {
      const input = { params: { slot: write.slot, productId }, body: { position: write.position } };
      const routines = await call(moveStep, input, options);
      return { apply: (records) => takeRoutines(records, routines) };
    }
    case 'removeStep': {
      const routines = await call(deleteStep, { params: { slot: write.slot, productId } }, options);
      return { apply: (records) => takeRoutines(records, routines) };
    }
  }
}
