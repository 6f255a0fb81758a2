import type { TargetType } from '@porescore/core/contract/moderation';

export const TARGET_NAMES: Record<TargetType, string> = {
  post: 'post',
  review: 'review',
  user: 'member',
  product: 'product',
};
