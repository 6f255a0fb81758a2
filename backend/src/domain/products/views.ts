import type { Product, ProductWithReading } from '@porescore/core/contract/products';
import { recognisedIds } from '@porescore/core/allowance';
import type { User } from '../accounts/tables';
import { products, type ProductRow } from './tables';

/** Selecting these gives a `ProductSummary`. */
export const productSummaryColumns = {
  id: products.id,
  name: products.name,
  brand: products.brand,
  category: products.category,
  poreScore: products.poreScore,
  band: products.band,
  flagCount: products.flagCount,
  hidden: products.hidden,
};

/** What `describeProduct` needs, without the large reading. */
export const productColumns = {
  ...productSummaryColumns,
  ingredientsRaw: products.ingredientsRaw,
  choices: products.choices,
  paidList: products.paidList,
  createdBy: products.createdBy,
  createdAt: products.createdAt,
};

export type ProductColumns = Pick<ProductRow, keyof typeof productColumns>;

export function canEditProduct(product: Pick<ProductRow, 'createdBy'>, member: User): boolean {
  return product.createdBy === member.id || member.role === 'moderator';
}

/** Never says who created the product: that would reveal a private scan. */
export function describeProduct(row: ProductColumns, viewer: User): Product {
  const { id, name, brand, category, poreScore, band, flagCount, hidden, ingredientsRaw, choices } =
    row;
  const canEdit = canEditProduct(row, viewer);
  return {
    ...{ id, name, brand, category, poreScore, band, flagCount, hidden, ingredientsRaw, choices },
    canEdit,
    paidList: canEdit ? row.paidList : null,
    createdAt: row.createdAt.toISOString(),
  };
}

export function describeProductWithReading(row: ProductRow, viewer: User): ProductWithReading {
  const { ingredients, mayContain } = row;
  return {
    ...describeProduct(row, viewer),
    ingredients,
    mayContain,
    ingredientIds: recognisedIds(row),
    unmatched: ingredients.filter((item) => item.ingredientId === null).map((item) => item.text),
  };
}
