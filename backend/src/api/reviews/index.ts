import {
  createReview,
  getProductCommunity,
  listReviews,
  updateReview,
} from '@porescore/core/contract/reviews';
import { spendPostRate } from '../../domain/posts/publishing';
import { requireProduct } from '../../domain/products/queries';
import { listReviewsOf, readProductCommunity } from '../../domain/reviews/reading';
import { describeReview } from '../../domain/reviews/views';
import { addReview, editReview } from '../../domain/reviews/writing';
import type { Api } from '../../platform/api';

export function registerReviews(api: Api): void {
  api.route(getProductCommunity, async (call) => {
    const product = await requireProduct(call.db, call.params.id, call.member);
    return readProductCommunity(call, product.id);
  });

  api.route(listReviews, async (call) => {
    const product = await requireProduct(call.db, call.params.id, call.member);
    return listReviewsOf(call, product.id, call.query.cursor);
  });

  api.route(createReview, {
    prepare: spendPostRate,
    async handle(call) {
      const { productId, text = '', photoKeys = [], ...verdict } = call.body;
      const review = await addReview(call, productId, { ...verdict, text, photoKeys });
      return describeReview(call, review, call.member);
    },
  });

  api.route(updateReview, async (call) =>
    describeReview(call, await editReview(call, call.params.id, call.body), call.member),
  );
}
