import type { FC } from 'react';

export const LiveUpdates: FC = () => null;
