import type { RouteTable } from '@/navigation/types';
import { ShelfScreen } from './ShelfScreen';

export type ShelfRoutes = {
  Shelf: undefined;
};

export const shelfRoutes: RouteTable<ShelfRoutes> = {
  Shelf: { screen: ShelfScreen, path: 'shelf', title: 'Shelf' },
};
