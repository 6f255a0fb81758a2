import type { Post } from '@porescore/core/contract/posts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Column, Divider, Text } from '@/components/base';
import { HiddenLabel } from '@/components/domain/HiddenLabel';
import { MemberRow } from '@/components/domain/MemberRow';
import { ProductRow } from '@/components/domain/ProductRow';
import { ReviewContent } from '@/components/domain/ReviewContent';
import { timeAgo } from '@/lib/timeAgo';

const VERBS: Record<Post['type'], string> = {
  review: 'reviewed',
  share: 'shared',
  scan: 'scanned',
};

/** What a post says, in a feed or in a report. `action` sits beside its author. */
export function PostBody({ post, action }: { post: Post; action?: ReactNode }) {
  const navigation = useNavigation();
  const { author, product, review, caption } = post;
  const opinion = review ? (
    <ReviewContent review={review} />
  ) : (
    caption !== '' && <Text>{caption}</Text>
  );
  return (
    <Column>
      <MemberRow member={author} detail={`${VERBS[post.type]} ${timeAgo(post.createdAt)}`}>
        {action}
      </MemberRow>
      {post.hidden && <HiddenLabel />}
      <ProductRow
        product={product}
        score={post.scan ?? product}
        onPress={() => navigation.navigate('Product', { productId: product.id })}
      />
      {opinion && <Divider />}
      {opinion}
    </Column>
  );
}
