import type { RouteTable } from '@/navigation/types';
import { EditProductScreen } from './EditProductScreen';
import { MethodScreen } from './MethodScreen';
import { ProductScreen } from './ProductScreen';

export type ProductRoutes = {
  Product: { productId: string };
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
