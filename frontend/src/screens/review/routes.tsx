import type { RouteTable } from '@/navigation/types';
import { ReviewEditorScreen } from './ReviewEditorScreen';

export type ReviewRoutes = {
  ReviewEditor: { productId: string };
};

export const reviewRoutes: RouteTable<ReviewRoutes> = {
  ReviewEditor: { screen: ReviewEditorScreen, path: 'products/:productId/review', title: 'Review' },
};
