import type { RouteTable } from '@/navigation/types';
import { EditProductScreen } from './EditProductScreen';
import { MethodScreen } from './MethodScreen';
import { ProductScreen } from './ProductScreen';

export type ProductRoutes = {
  /** `first` puts the reviews above the ingredients, for a member who has just read those. */
  Product: { productId: string; first?: 'reviews' };
  EditProduct: { productId: string };
  Method: undefined;
};

export const productRoutes: RouteTable<ProductRoutes> = {
  Product: { screen: ProductScreen, path: 'products/:productId', title: 'Product' },
  EditProduct: {
    screen: EditProductScreen,
    path: 'products/:productId/edit',
    title: 'Edit product',
  },
  Method: { screen: MethodScreen, path: 'how-the-score-works', title: 'How the score works' },
};
