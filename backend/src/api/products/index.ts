import {
  createProduct,
  getProduct,
  searchProducts,
  updateProduct,
} from '@porescore/core/contract/products';
import { readCatalogue } from '../../domain/ingredients/catalogue';
import { rescoreLabels } from '../../domain/labels/rescoring';
import { scoreLabel } from '../../domain/labels/scoring';
import { editProduct } from '../../domain/products/editing';
import { createOrReuseProduct, requireProduct } from '../../domain/products/queries';
import { findProducts } from '../../domain/products/search';
import { describeProductWithReading } from '../../domain/products/views';
import type { Api } from '../../platform/api';
import { MINUTE } from '../../platform/time';

export function registerProducts(api: Api): void {
  api.route(searchProducts, async ({ db, query }) => ({ items: await findProducts(db, query.q) }));

  api.route(getProduct, async ({ db, member, params }) =>
    describeProductWithReading(await requireProduct(db, params.id, member), member),
  );

  api.route(createProduct, async (call) => {
    const label = scoreLabel(await readCatalogue(call.db), call.body);
    return describeProductWithReading(
      await createOrReuseProduct(call, call.body, label),
      call.member,
    );
  });

  api.route(updateProduct, async (call) => {
    const product = await requireProduct(call.db, call.params.id, call.member);
    return describeProductWithReading(await editProduct(call, product, call.body), call.member);
  });

  api.services.jobs.every('rescore labels', MINUTE, async ({ db, signal }) => {
    await rescoreLabels(db, signal);
  });
}
