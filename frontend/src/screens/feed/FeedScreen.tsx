import type { Post } from '@porescore/core/contract/posts';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFeed } from '@/api/community/posts';
import { useIsOnline } from '@/api/online';
import { ActionButton, IconButton, Screen } from '@/components/base';
import { Disclaimer } from '@/components/domain/Disclaimer';
import { EmptyView, OfflineBanner } from '@/components/state';
import { PagedList } from '@/components/state/PagedList';
import { RefreshButton } from '@/components/state/RefreshButton';
import { spacing } from '@/theme';
import { useHasNewPosts } from './newPosts';
import { renderPost } from './PostCard';

const NEAR_TOP = 80;

export function FeedScreen() {
  const navigation = useNavigation();
  const feed = useFeed();
  const list = useRef<FlashListRef<Post>>(null);
  const [isAtTop, setIsAtTop] = useState(true);
  const hasNewPosts = useHasNewPosts();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const findPeople = () => navigation.navigate('FindPeople');
  const scrollToTop = () => list.current?.scrollToOffset({ offset: 0, animated: true });

  // New posts come in only at the top, so that nothing moves under someone who is reading.
  useEffect(() => {
    if (!hasNewPosts || !isAtTop || !isFocused || feed.isFetching) return;
    useHasNewPosts.setState(false);
    void feed.refresh();
  }, [hasNewPosts, isAtTop, isFocused, feed]);

  function refresh() {
    scrollToTop();
    void feed.refresh();
  }

  return (
    <Screen
      title="Feed"
      scroll={false}
      actions={
        <>
          <RefreshButton busy={feed.isFetching} onPress={refresh} />
          <IconButton icon="person-add-outline" label="Search for people" onPress={findPeople} />
        </>
      }
    >
      {!isOnline && (
        <View style={styles.banner}>
          <OfflineBanner message="These are the latest saved posts. Posting, following and reporting need a connection." />
        </View>
      )}
      <PagedList
        ref={list}
        pages={feed}
        renderItem={renderPost}
        onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y < NEAR_TOP)}
        header={!!feed.items?.length && <Disclaimer />}
        empty={
          <View style={styles.empty}>
            <EmptyView
              icon="people-outline"
              title="Follow people to see their finds"
              message="Their reviews, shares and public scans will appear here."
              action={{ label: 'Find people', onPress: findPeople }}
            />
          </View>
        }
      />
      {hasNewPosts && !isAtTop && isOnline && (
        <ActionButton
          compact
          icon="arrow-up"
          label="New posts"
          style={styles.news}
          onPress={scrollToTop}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  empty: { minHeight: 480 },
  news: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
});
