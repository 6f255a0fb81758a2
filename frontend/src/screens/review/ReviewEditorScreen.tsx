import type { Product } from '@porescore/core/contract/products';
import type { Review } from '@porescore/core/contract/reviews';
import { useState } from 'react';
import { useProductCommunity } from '@/api/community/reviews';
import { useProduct } from '@/api/products';
import { Screen } from '@/components/base';
import { FailureView, LoadingView } from '@/components/state';
import type { ScreenProps } from '@/navigation/types';
import { ReviewForm } from './ReviewForm';

export function ReviewEditorScreen({ route }: ScreenProps<'ReviewEditor'>) {
  const product = useProduct(route.params.productId);
  const community = useProductCommunity(route.params.productId);
  // Settled once, from a fresh answer: no later one may take the form from under the writer.
  const [subject, setSubject] = useState<{ product: Product; existing: Review | null }>();
  if (!subject && product.data && community.data && !community.isFetching) {
    setSubject({ product: product.data, existing: community.data.ownReview });
  }
  if (subject) return <ReviewForm {...subject} />;

  const error = community.isFetching ? null : (product.error ?? community.error);
  const retry = () => void Promise.all([product.refetch(), community.refetch()]);
  return (
    <Screen title="Review">
      {error ? <FailureView error={error} onRetry={retry} /> : <LoadingView />}
    </Screen>
  );
}
