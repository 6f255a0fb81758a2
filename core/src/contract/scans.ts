import { z } from 'zod';
import { idParams, idSchema, instantSchema, pageOf, pageQuery } from './common';
import { choicesSchema, labelSchema, readingSchema } from './labels';
import { newProductSchema, productSchema } from './products';
import { defineRoute } from './route';

export const scanAllowanceSchema = z.object({
  /** Null while premium lifts the limit. */
  remaining: z.int().nullable(),
  /** When `remaining` next goes up. */
  nextAt: instantSchema.nullable(),
  /** The latest counted scans, from which a phone works out the allowance offline. */
  countedAt: z.array(instantSchema),
});
export type ScanAllowance = z.infer<typeof scanAllowanceSchema>;

/** The score is that of the scanned label, which may differ from the product's. */
export const scanSchema = labelSchema.extend({
  id: idSchema,
  productId: idSchema,
  createdAt: instantSchema,
  product: productSchema,
});
export type Scan = z.infer<typeof scanSchema>;

const scanWithReadingSchema = scanSchema.extend(readingSchema.shape);
const scanWithAllowanceSchema = scanWithReadingSchema.extend({
  scanAllowance: scanAllowanceSchema,
});

export const submitScan = defineRoute({
  method: 'POST',
  path: '/scans',
  summary: 'Score a label, creating or reusing its product. 402 `scan_limit`.',
  access: 'member',
  body: newProductSchema,
  reply: scanWithAllowanceSchema,
  status: 201,
});

export const correctScan = defineRoute({
  method: 'PATCH',
  path: '/scans/:id',
  summary: 'Replace the corrections and chosen list of one’s own scan. 402 `scan_limit`.',
  access: 'member',
  params: idParams,
  body: z.object({ choices: choicesSchema }),
  reply: scanWithAllowanceSchema,
});

export const getScan = defineRoute({
  method: 'GET',
  path: '/scans/:id',
  summary: 'One of the member’s own scans.',
  access: 'member',
  params: idParams,
  reply: scanWithReadingSchema,
});

export const listScans = defineRoute({
  method: 'GET',
  path: '/scans',
  summary: 'The member’s own scans, newest first, 20 a page.',
  access: 'member',
  query: pageQuery,
  reply: pageOf(scanSchema),
});
