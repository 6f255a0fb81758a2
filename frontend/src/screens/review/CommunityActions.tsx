import type { FC } from 'react';
import type { ProductActionProps } from '@/components/domain/productActions';

export const CommunityActions: FC<ProductActionProps> = () => null;
