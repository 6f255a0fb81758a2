import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useController, useForm } from 'react-hook-form';
import { costsScan } from '@porescore/core/allowance';
import { productChangeSchema, type Product } from '@porescore/core/contract/products';
import type { LabelReader } from '@porescore/core/reading';
import { useMe } from '@/api/account';
import { isScanLimit } from '@/api/errors';
import { useLabelReader } from '@/api/ingredients';
import { useEditProduct, useProduct } from '@/api/products';
import { useScanAllowance } from '@/api/allowance';
import { ActionButton, Panel, FormField, Notice, Screen, toast } from '@/components/base';
import { CategorySegments } from '@/components/domain/CategorySegments';
import { LabelInput } from '@/components/domain/LabelInput';
import { DiscardGuard, EmptyView, FormFailure, OfflineBanner } from '@/components/state';
import { useLeaveWhen } from '@/hooks/useLeaveWhen';
import { showFailure } from '@/lib/formErrors';
import { problemWith } from '@/lib/labels';
import type { ScreenProps } from '@/navigation/types';
import { PendingLabel } from './PendingLabel';

const TITLE = 'Edit product';
const resolver = zodResolver(productChangeSchema.omit({ fromScanId: true }).required());

function ProductForm({ product, reader }: { product: Product; reader: LabelReader }) {
  const navigation = useNavigation();
  const { mutate, isPending, isSuccess } = useEditProduct();
  const form = useForm({
    resolver,
    defaultValues: {
      name: product.name ?? '',
      brand: product.brand ?? '',
      category: product.category,
      ingredientsRaw: product.ingredientsRaw,
      choices: product.choices,
    },
  });
  const { control } = form;
  const { field: category } = useController({ control, name: 'category' });
  const { field: choices } = useController({ control, name: 'choices' });
  const {
    field: { ref: textRef, value: text, onChange: setText },
    fieldState: textState,
  } = useController({ control, name: 'ingredientsRaw' });

  const { role } = useMe();
  const { remaining } = useScanAllowance();
  const typed = useDeferredValue(text);
  const usesScan =
    remaining !== null &&
    role !== 'moderator' &&
    textState.isDirty &&
    costsScan(product.paidList, reader.read(typed, choices.value));

  useLeaveWhen(isSuccess);

  const submit = form.handleSubmit((change) => {
    const message = problemWith(reader.read(change.ingredientsRaw, change.choices));
    if (message) return form.setError('ingredientsRaw', { message }, { shouldFocus: true });
    mutate(
      { ...change, id: product.id, brand: change.brand || null },
      {
        onSuccess: () => toast.success('Product saved'),
        onError: (error) =>
          isScanLimit(error)
            ? navigation.navigate('Paywall', { reason: 'limit' })
            : showFailure(form, error),
      },
    );
  });

  return (
    <Screen
      title={TITLE}
      footer={
        <>
          <FormFailure control={control} onRetry={submit} />
          {usesScan && (
            <Notice message="This is a new list to score, so saving it counts as a scan." />
          )}
          <ActionButton label="Save changes" busy={isPending} onPress={submit} />
        </>
      }
    >
      <OfflineBanner message="A product is shared, so changing it needs a connection." />
      <Panel>
        <CategorySegments value={category.value} onChange={category.onChange} />
        <FormField control={control} name="name" label="Product name" autoCapitalize="words" />
        <FormField control={control} name="brand" label="Brand" autoCapitalize="words" />
        <LabelInput
          ref={textRef}
          text={text}
          choices={choices.value}
          error={textState.error?.message}
          onChangeText={setText}
          onChooseList={(list) => choices.onChange({ ...choices.value, list })}
        />
      </Panel>
      <DiscardGuard active={form.formState.isDirty && !isSuccess} />
    </Screen>
  );
}

export function EditProductScreen({ route }: ScreenProps<'EditProduct'>) {
  const query = useProduct(route.params.productId);
  const reader = useLabelReader();
  if (!query.data || !reader) return <PendingLabel title={TITLE} query={query} />;
  if (query.data.canEdit) return <ProductForm product={query.data} reader={reader} />;
  return (
    <Screen title={TITLE}>
      <EmptyView
        icon="lock-closed-outline"
        title="You cannot edit this product"
        message="Only the member who added it, or a moderator, can. If it is wrong, report it from its page."
      />
    </Screen>
  );
}
