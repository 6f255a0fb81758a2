import type { RouteTable } from '@/navigation/types';
import { ProductSearchScreen } from './ProductSearchScreen';
import { ScanResultScreen } from './ScanResultScreen';

export type ScanRoutes = {
  /** `photo` is what the camera saw, which the tidied text of its list no longer shows. */
  ScanResult: { scanId: string; photo?: 'cut-off' };
  ProductSearch: undefined;
};

export const scanRoutes: RouteTable<ScanRoutes> = {
  ScanResult: { screen: ScanResultScreen, path: 'scans/:scanId', title: 'Scan result' },
  ProductSearch: { screen: ProductSearchScreen, path: 'search', title: 'Search products' },
};
