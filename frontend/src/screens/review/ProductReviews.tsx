import type { ProductCommunity, Review } from '@porescore/core/contract/reviews';
import { countOf } from '@porescore/core/wording';
import { useMe } from '@/api/account';
import { useProductCommunity, useReviews } from '@/api/community/reviews';
import { useIsOnline } from '@/api/online';
import { ActionButton, Panel, Column, Divider, Icon, Row, Text } from '@/components/base';
import { HiddenLabel } from '@/components/domain/HiddenLabel';
import { MemberRow } from '@/components/domain/MemberRow';
import { ReviewContent } from '@/components/domain/ReviewContent';
import { Stars } from '@/components/domain/Stars';
import { ErrorNotice, LoadingView, OfflineBanner } from '@/components/state';
import { timeAgo } from '@/lib/timeAgo';
import { OwnPostActions } from '@/screens/feed/OwnPostActions';
import { ReportButton } from '@/screens/moderation/ReportButton';

export function ProductReviews({ productId }: { productId: string }) {
  const community = useProductCommunity(productId);
  const reviews = useReviews(productId);
  const isOnline = useIsOnline();
  const error = reviews.error ?? community.error;

  function retry() {
    void community.refetch();
    reviews.retry();
  }

  return (
    <Panel title="Reviews" gap="lg">
      {community.data && <Summary {...community.data} />}
      <OfflineBanner
        message={reviews.items ? 'Newer reviews may be missing.' : 'Reviews need a connection.'}
      />
      {reviews.items?.map((review) => (
        <ReviewRow key={review.id} review={review} />
      ))}
      {!reviews.items && reviews.isFetching && <LoadingView label="Loading reviews" />}
      {isOnline && !reviews.isFetching && <ErrorNotice error={error} onRetry={retry} />}
      {reviews.hasMore && !reviews.error && (
        <ActionButton
          compact
          variant="soft"
          label="More reviews"
          busy={reviews.isFetching}
          onPress={reviews.loadMore}
        />
      )}
    </Panel>
  );
}

function Summary({ averageRating, reviewCount, followedUsers }: ProductCommunity) {
  return (
    <Column gap="sm">
      {averageRating === null ? (
        <Text color="secondary">No reviews yet. If you have tried it, write the first.</Text>
      ) : (
        <Row wrap>
          <Text variant="display">{averageRating.toFixed(1)}</Text>
          <Column gap="none">
            <Stars rating={Number(averageRating.toFixed(1))} size={18} />
            <Text variant="caption" color="secondary">
              {countOf(reviewCount, 'review')}
            </Text>
          </Column>
        </Row>
      )}
      <Row gap="sm">
        <Icon name="people-outline" size={18} color="secondary" />
        <Text variant="caption" color="secondary" style={{ flex: 1 }}>
          {followedUsers === 0
            ? 'Nobody you follow uses this'
            : `Used by ${countOf(followedUsers, 'person', 'people')} you follow`}
        </Text>
      </Row>
    </Column>
  );
}

function ReviewRow({ review }: { review: Review }) {
  const isOwn = review.author.id === useMe().id;
  return (
    <Column role="article">
      <Divider />
      <MemberRow member={review.author} detail={timeAgo(review.createdAt)}>
        {isOwn ? (
          <OwnPostActions postId={review.postId} reviewedProductId={review.productId} />
        ) : (
          <ReportButton targetType="review" targetId={review.id} />
        )}
      </MemberRow>
      {review.hidden && <HiddenLabel />}
      <ReviewContent review={review} />
    </Column>
  );
}
