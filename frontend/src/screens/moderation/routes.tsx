import type { RouteTable } from '@/navigation/types';
import { ModeratorQueueScreen } from './ModeratorQueueScreen';

export type ModerationRoutes = {
  ModeratorQueue: undefined;
};

export const moderationRoutes: RouteTable<ModerationRoutes> = {
  ModeratorQueue: { screen: ModeratorQueueScreen, path: 'moderation', title: 'Moderator queue' },
};
