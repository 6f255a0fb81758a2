import type { Slot } from '@porescore/core/shelf';
import type { RouteTable } from '@/navigation/types';
import { ShelfScreen } from './ShelfScreen';

export type ShelfRoutes = {
  /** With `addTo`, each row offers to join that routine. */
  Shelf: { addTo?: Slot } | undefined;
};

export const shelfRoutes: RouteTable<ShelfRoutes> = {
  Shelf: { screen: ShelfScreen, path: 'shelf', title: 'Shelf' },
};
