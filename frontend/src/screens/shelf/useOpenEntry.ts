import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ShelfEntry } from '@/api/shelf';

/** Opens the label whose score the row shows: the member's own scan, where there is one. */
export function useOpenEntry(): (entry: ShelfEntry) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ scanId, product }) =>
      scanId
        ? navigation.navigate('ScanResult', { scanId })
        : navigation.navigate('Product', { productId: product.id }),
    [navigation],
  );
}
