import type { FC } from 'react';

export const AllowanceLine: FC = () => null;
