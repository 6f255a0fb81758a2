import type { Choices } from '@porescore/core/reading';
import { useMe } from '@/api/account';
import { useLabelReader } from '@/api/ingredients';
import { useEditProduct, useProduct } from '@/api/products';
import { IconButton, Screen } from '@/components/base';
import { LoadingState, QueryStates } from '@/components/state';
import { isScanLimit } from '@/lib/formErrors';
import type { ScreenProps } from '@/navigation/types';
import { ProductReviews } from '@/screens/review/ProductReviews';
import { LabelReport } from './LabelReport';

const TITLE = 'Product';

export function ProductScreen({ route, navigation }: ScreenProps<'Product'>) {
  const query = useProduct(route.params.productId);
  const reader = useLabelReader();
  const edit = useEditProduct();
  const { role } = useMe();
  const product = query.data;
  if (!product || !reader) {
    return (
      <Screen title={TITLE}>
        <QueryStates query={query}>{() => <LoadingState />}</QueryStates>
      </Screen>
    );
  }

  const save = async (choices: Choices) => {
    try {
      await edit.mutateAsync({ id: product.id, choices });
      return true;
    } catch (error) {
      if (isScanLimit(error)) return false;
      throw error;
    }
  };

  return (
    <LabelReport
      title={TITLE}
      product={product}
      label={product}
      reader={reader}
      saver={product.canEdit ? { save, isFree: role === 'moderator' } : undefined}
      actions={
        product.canEdit && (
          <IconButton
            icon="create-outline"
            label="Edit product"
            onPress={() => navigation.navigate('EditProduct', { productId: product.id })}
          />
        )
      }
    >
      {product.name !== null && <ProductReviews productId={product.id} />}
    </LabelReport>
  );
}
