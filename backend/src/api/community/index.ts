import type { Api } from '../../platform/api';
import { registerMedia } from '../media';
import { registerModeration } from '../moderation';
import { registerPeople } from '../people';
import { registerPosts } from '../posts';
import { registerReviews } from '../reviews';

export async function registerCommunity(api: Api): Promise<void> {
  await registerMedia(api);
  registerPeople(api);
  registerPosts(api);
  registerReviews(api);
  registerModeration(api);
}
