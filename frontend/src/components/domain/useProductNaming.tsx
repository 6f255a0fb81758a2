import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  brandSchema,
  requiredProductNameSchema,
  type Product,
} from '@porescore/core/contract/products';
import { nameProduct } from '@/api/products';
import { ActionButton, FormField, Sheet, Text } from '@/components/base';
import { FormFailure } from '@/components/state';
import { showFailure } from '@/lib/formErrors';

const resolver = zodResolver(z.object({ name: requiredProductNameSchema, brand: brandSchema }));

type Finish = (named: Product | null) => void;

function NamingSheet({ product, onFinish }: { product: Product; onFinish: Finish }) {
  const form = useForm({ resolver, defaultValues: { name: '', brand: product.brand ?? '' } });
  const submit = form.handleSubmit(async ({ name, brand }) => {
    const names = { name, brand: brand || null };
    try {
      await nameProduct(product.id, names);
      onFinish({ ...product, ...names });
    } catch (error) {
      showFailure(form, error);
    }
  });
  return (
    <Sheet
      title="Name this product"
      onClose={() => onFinish(null)}
      footer={
        <ActionButton label="Save name" busy={form.formState.isSubmitting} onPress={submit} />
      }
    >
      <Text color="secondary">
        Other members can find a named product and its ingredients. It does not say who added it.
      </Text>
      <FormField
        control={form.control}
        name="name"
        label="Product name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('brand')}
      />
      <FormField
        control={form.control}
        name="brand"
        label="Brand"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <FormFailure control={form.control} onRetry={submit} />
    </Sheet>
  );
}

/** A product needs a name before it is saved, reviewed or shared. Render `namingSheet` once. */
export function useProductNaming(product: Product) {
  const [asking, setAsking] = useState<{ resolve: Finish }>();

  const ensureNamed = async () =>
    product.name === null
      ? new Promise<Product | null>((resolve) => setAsking({ resolve }))
      : product;

  const finish: Finish = (named) => {
    setAsking(undefined);
    asking?.resolve(named);
  };

  return {
    ensureNamed,
    namingSheet: asking && <NamingSheet product={product} onFinish={finish} />,
  };
}
