import type { FC } from 'react';

export const LabelCapture: FC = () => null;
