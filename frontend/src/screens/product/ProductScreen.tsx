import type { Choices } from '@porescore/core/reading';
import { useMe } from '@/api/account';
import { isScanLimit } from '@/api/errors';
import { useLabelReader } from '@/api/ingredients';
import { useEditProduct, useProduct } from '@/api/products';
import { IconButton } from '@/components/base';
import type { ScreenProps } from '@/navigation/types';
import { ProductReviews } from '@/screens/review/ProductReviews';
import { LabelReport } from './LabelReport';
import { PendingLabel } from './PendingLabel';

const TITLE = 'Product';
/** Few, so that the reviews below the list are within reach. */
const FIRST_ROWS = 8;

export function ProductScreen({ route, navigation }: ScreenProps<'Product'>) {
  const query = useProduct(route.params.productId);
  const reader = useLabelReader();
  const edit = useEditProduct();
  const { role } = useMe();
  const product = query.data;
  if (!product || !reader) return <PendingLabel title={TITLE} query={query} />;

  const save = async (choices: Choices) => {
    try {
      await edit.mutateAsync({ id: product.id, choices });
      return true;
    } catch (error) {
      if (isScanLimit(error)) return false;
      throw error;
    }
  };

  const reviews = product.name !== null && <ProductReviews productId={product.id} />;
  const leadsWithReviews = route.params.first === 'reviews';
  return (
    <LabelReport
      title={TITLE}
      product={product}
      label={product}
      reader={reader}
      firstRows={FIRST_ROWS}
      leading={() => leadsWithReviews && reviews}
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
      {!leadsWithReviews && reviews}
    </LabelReport>
  );
}
