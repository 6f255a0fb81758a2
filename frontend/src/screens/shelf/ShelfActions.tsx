import type { FC } from 'react';
import type { ProductActionProps } from '@/components/domain/productActions';

export const ShelfActions: FC<ProductActionProps> = () => null;
