import type { Member } from './members';

/** Connect with `{ transports: ['websocket'], auth: { token } }`. Clients send no events. */
export interface ServerEvents {
  'feed:new'(event: { postId: string }): void;
  'follow:new'(follower: Omit<Member, 'avatarUrl'>): void;
}
