import type { FC } from 'react';

export const ReportSheet: FC<{
  targetType: 'post' | 'review' | 'user' | 'product';
  targetId: string;
  initialReason?: string;
  onClose: () => void;
}> = () => null;
