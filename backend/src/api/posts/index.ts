import { deletePost, getFeed, listMemberPosts, shareProduct } from '@porescore/core/contract/posts';
import { refuseObjectionable } from '../../domain/moderation/text-filter';
import { readFeed } from '../../domain/posts/feed';
import { listPostsOf, requirePost } from '../../domain/posts/lists';
import {
  deleteOwnPost,
  publishPost,
  requirePostable,
  spendPostRate,
} from '../../domain/posts/publishing';
import type { Api } from '../../platform/api';

export function registerPosts(api: Api): void {
  api.route(getFeed, (call) => readFeed(call, call.query.cursor));
  api.route(listMemberPosts, (call) => listPostsOf(call, call.params.id, call.query.cursor));

  api.route(shareProduct, {
    prepare: spendPostRate,
    async handle(call) {
      const { productId, caption } = call.body;
      refuseObjectionable({ caption });
      await requirePostable(call, productId);
      return requirePost(call, await publishPost(call, { type: 'share', productId, caption }));
    },
  });

  api.route(deletePost, (call) => deleteOwnPost(call, call.params.id));
}
