import {
  brandSchema,
  getProduct,
  productSchema,
  requiredProductNameSchema,
  searchProducts,
  updateProduct,
  type Product,
  type ProductChange,
  type ProductSummary,
} from '@porescore/core/contract/products';
import { searchWords } from '@porescore/core/products';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { call } from './client';
import { checked, ConnectionLost, NotSaved, Refusal } from './errors';
import { useIsOnline, useOnlineMutation } from './online';
import { queryClient } from './queryCache';
import { currentId } from './queue/records';
import { isLocalId } from './queue/writes';
import { commands, queue, serverIdOf, syncNow, useSyncView } from './sync';

const MAX_RESULTS = 20;

const productQueryKey = (id: string) => ['product', id];

function searchOwnProducts(text: string): ProductSummary[] {
  const wanted = searchWords(text);
  const matches = ({ brand, name }: Product) => {
    const words = searchWords(`${brand ?? ''} ${name}`);
    return wanted.every((start) => words.some((word) => word.startsWith(start)));
  };
  return [...queue().view.records.products.values()]
    .filter((product) => product.name !== null && !product.hidden && matches(product))
    .slice(0, MAX_RESULTS);
}

/** Without the server it searches the products on this phone. */
export function useMatchingProducts(text: string) {
  const q = text.trim();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['product-search', q, isOnline],
    enabled: searchWords(q).length > 0,
    placeholderData: keepPreviousData,
    gcTime: 60_000,
    meta: { persist: false },
    async queryFn({ signal }): Promise<ProductSummary[]> {
      try {
        if (isOnline) return (await call(searchProducts, { query: { q } }, { signal })).items;
      } catch (error) {
        if (!(error instanceof ConnectionLost)) throw error;
      }
      return searchOwnProducts(q);
    },
  });
}

/** The id that a product has now: the server's once it is sent, a shared record's once merged. */
function useCurrentProductId(anyId: string): string {
  return useSyncView(({ records }) => currentId(records, anyId));
}

/** Shelved, scanned and recently opened products show with no network. */
export function useProduct(anyId: string) {
  const id = useCurrentProductId(anyId);
  const own = useSyncView(({ records }) => records.products.get(id));
  const query = useQuery({
    queryKey: productQueryKey(id),
    enabled: !(own && isLocalId(id)),
    async queryFn({ signal }) {
      if (isLocalId(id)) throw new NotSaved('This product was not saved.');
      const request = () => call(getProduct, { params: { id } }, { signal });
      return productSchema.parse(await queue().learnProduct(id, request));
    },
  });
  const isGone = query.error instanceof Refusal && query.error.status === 404;
  const data = own ?? (isGone ? undefined : query.data);
  const error = data ? null : query.error;
  return { data, error, isFetching: query.isFetching, refetch: query.refetch };
}

export function useEditProduct() {
  return useOnlineMutation({
    async mutationFn({ id: anyId, fromScanId, ...change }: ProductChange & { id: string }) {
      const body = { ...change, fromScanId: fromScanId && (await serverIdOf(fromScanId)) };
      const id = await serverIdOf(anyId);
      return queue().learnProduct(id, () => call(updateProduct, { params: { id }, body }));
    },
    onSuccess(product) {
      queryClient.setQueryData(productQueryKey(product.id), productSchema.parse(product));
      // The edit may have cost a scan.
      void syncNow();
    },
  });
}

/** Queued. The old id keeps working if the product turns out to be a shared one. */
export async function nameProduct(
  productId: string,
  { brand, name }: { brand?: string | null; name: string },
): Promise<void> {
  await commands().name(
    productId,
    checked(brandSchema, brand ?? '') || null,
    checked(requiredProductNameSchema, name),
  );
}
