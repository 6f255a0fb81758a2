import type { Post } from '@porescore/core/contract/posts';
import { useMe } from '@/api/account';
import { Panel } from '@/components/base';
import { ReportButton } from '@/screens/moderation/ReportButton';
import { OwnPostActions } from './OwnPostActions';
import { PostBody } from './PostBody';

function PostCard({ post }: { post: Post }) {
  const { id, review, author, product } = post;
  const isOwn = author.id === useMe().id;
  const action = isOwn ? (
    <OwnPostActions postId={id} reviewedProductId={review ? product.id : undefined} />
  ) : (
    <ReportButton targetType={review ? 'review' : 'post'} targetId={review?.id ?? id} />
  );
  return (
    <Panel role="article">
      <PostBody post={post} action={action} />
    </Panel>
  );
}

export const renderPost = ({ item }: { item: Post }) => <PostCard post={item} />;
