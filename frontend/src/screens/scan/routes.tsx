import type { RouteTable } from '@/navigation/types';
import { ProductSearchScreen } from './ProductSearchScreen';
import { ScanResultScreen } from './ScanResultScreen';

export type ScanRoutes = {
  ScanResult: { scanId: string };
  ProductSearch: undefined;
};

export const scanRoutes: RouteTable<ScanRoutes> = {
  ScanResult: { screen: ScanResultScreen, path: 'scans/:scanId', title: 'Scan result' },
  ProductSearch: { screen: ProductSearchScreen, path: 'search', title: 'Search products' },
};
