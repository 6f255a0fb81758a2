import { z } from 'zod';
import { MAX_STEPS, SHELF_STATUSES, SLOTS } from '../shelf';
import { idSchema, instantSchema, pageOf } from './common';
import { productSchema } from './products';
import { defineRoute } from './route';
import { scanSchema } from './scans';

export const SHELF_PAGE_SIZE = 200;

export const ownScanSchema = scanSchema.omit({ product: true });
export type OwnScan = z.infer<typeof ownScanSchema>;

const shelfItemSchema = z.object({
  id: idSchema,
  productId: idSchema,
  status: z.enum(SHELF_STATUSES),
  addedAt: instantSchema,
  product: productSchema,
  /** The member's own scan of the product. Where there is one, its score is the item's. */
  scan: ownScanSchema.nullable(),
});
export type ShelfItem = z.infer<typeof shelfItemSchema>;

const stepsSchema = z.array(z.object({ id: idSchema, productId: idSchema, position: z.int() }));
const routinesSchema = z.object({ am: stepsSchema, pm: stepsSchema });
export type Routines = z.infer<typeof routinesSchema>;

/** Routines compare ids as text, where the database would ignore case. */
const itemParams = z.object({ productId: idSchema.toLowerCase() });
const stepParams = itemParams.extend({ slot: z.enum(SLOTS) });

export const listShelf = defineRoute({
  method: 'GET',
  path: '/shelf',
  summary: `The member’s shelf, ${SHELF_PAGE_SIZE} items a page.`,
  access: 'member',
  query: z.object({ cursor: idSchema.optional() }),
  reply: pageOf(shelfItemSchema),
});

export const putShelfItem = defineRoute({
  method: 'PUT',
  path: '/shelf/:productId',
  summary:
    'Save a product or change its status; a new item is in use. 422 `product_unnamed`, `shelf_full`.',
  access: 'member',
  params: itemParams,
  body: z.object({ status: z.enum(SHELF_STATUSES).optional() }),
  reply: shelfItemSchema,
});

export const deleteShelfItem = defineRoute({
  method: 'DELETE',
  path: '/shelf/:productId',
  summary: 'Take a product off the shelf and out of both routines, if it is there.',
  access: 'member',
  params: itemParams,
  reply: routinesSchema,
});

export const getRoutines = defineRoute({
  method: 'GET',
  path: '/routines',
  summary: 'The member’s AM and PM steps. Positions count from 1, with no gaps.',
  access: 'member',
  reply: routinesSchema,
});

export const putStep = defineRoute({
  method: 'PUT',
  path: '/routines/:slot/steps/:productId',
  summary:
    'Shelve a product and add it as the last step, unless it is a step already. 422 `slot_full`.',
  access: 'member',
  params: stepParams,
  reply: routinesSchema.extend({ item: shelfItemSchema }),
});

export const moveStep = defineRoute({
  method: 'PATCH',
  path: '/routines/:slot/steps/:productId',
  summary: 'Move a step, if it is still there. A position past the end means last.',
  access: 'member',
  params: stepParams,
  body: z.object({ position: z.int().min(1).max(MAX_STEPS) }),
  reply: routinesSchema,
});

export const deleteStep = defineRoute({
  method: 'DELETE',
  path: '/routines/:slot/steps/:productId',
  summary: 'Remove a step, if it is there. The product stays on the shelf.',
  access: 'member',
  params: stepParams,
  reply: routinesSchema,
});
