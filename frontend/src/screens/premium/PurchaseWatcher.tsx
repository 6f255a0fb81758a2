import type { FC } from 'react';

export const PurchaseWatcher: FC = () => null;
