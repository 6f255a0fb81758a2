import { z } from 'zod';
import { idParams, idSchema, instantSchema, lineSchema } from './common';
import { choicesSchema, labelSchema, labelTextSchema, readingSchema, scoreSchema } from './labels';
import { defineRoute } from './route';

export const CATEGORIES = ['skincare', 'makeup'] as const;
export type Category = (typeof CATEGORIES)[number];

export const brandSchema = lineSchema('A brand', 100);
const productNameSchema = lineSchema('A product name', 200);
export const requiredProductNameSchema = productNameSchema.min(1, 'Enter the product’s name.');

export const productSummarySchema = scoreSchema.extend({
  id: idSchema,
  /** Null for an unnamed product, which only its creator sees. */
  name: z.string().nullable(),
  brand: z.string().nullable(),
  category: z.enum(CATEGORIES),
  hidden: z.boolean(),
});
export type ProductSummary = z.infer<typeof productSummarySchema>;

export const productSchema = productSummarySchema.extend({
  ...labelSchema.shape,
  canEdit: z.boolean(),
  createdAt: instantSchema,
});
export type Product = z.infer<typeof productSchema>;

const productWithReadingSchema = productSchema.extend({
  ...readingSchema.shape,
  ingredientIds: z.array(z.string()),
  unmatched: z.array(z.string()),
});
export type ProductWithReading = z.infer<typeof productWithReadingSchema>;

export const newProductSchema = z.object({
  ingredientsRaw: labelTextSchema,
  category: z.enum(CATEGORIES),
  brand: brandSchema.nullish(),
  name: productNameSchema.nullish(),
  choices: choicesSchema.optional(),
});
export type NewProduct = z.infer<typeof newProductSchema>;

export const searchProducts = defineRoute({
  method: 'GET',
  path: '/products',
  summary: 'Up to 20 shared products with a word that starts with each word of `q`.',
  access: 'member',
  query: z.object({ q: lineSchema('A search', 300) }),
  reply: z.object({ items: z.array(productSummarySchema) }),
});

export const getProduct = defineRoute({
  method: 'GET',
  path: '/products/:id',
  summary: 'One product with its ingredients.',
  access: 'member',
  params: idParams,
  reply: productWithReadingSchema,
});

export const createProduct = defineRoute({
  method: 'POST',
  path: '/products',
  summary: 'Create a product, or get the unchanged record with the same brand and name.',
  access: 'member',
  body: newProductSchema,
  reply: productWithReadingSchema,
  status: 201,
});

export const productChangeSchema = z
  .object({
    name: requiredProductNameSchema,
    brand: brandSchema.nullable(),
    category: z.enum(CATEGORIES),
    ingredientsRaw: labelTextSchema,
    choices: choicesSchema,
    /** Takes the label of the member's own scan of this product, which is already paid for. */
    fromScanId: idSchema,
  })
  .partial();
export type ProductChange = z.infer<typeof productChangeSchema>;

export const updateProduct = defineRoute({
  method: 'PATCH',
  path: '/products/:id',
  summary:
    'Edit a product as its creator or a moderator. Naming an unnamed one may answer with the shared record that it joined. 402 `scan_limit`, 409 `product_exists`.',
  access: 'member',
  params: idParams,
  body: productChangeSchema,
  reply: productWithReadingSchema,
});
