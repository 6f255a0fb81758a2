import type { FC } from 'react';

export const ProductReviews: FC<{ productId: string }> = () => null;
