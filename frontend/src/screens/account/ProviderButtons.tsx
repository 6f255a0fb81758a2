import type { FC } from 'react';

export const ProviderButtons: FC<{ requireDisclaimer: () => string | null }> = () => null;
