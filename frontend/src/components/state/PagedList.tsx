import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pages } from '@/api/community/cache';
import { useIsOnline } from '@/api/online';
import { Column, listPadding } from '@/components/base';
import { spacing } from '@/theme';
import { ErrorNotice, FailureView } from './FailureView';
import { LoadingView } from './LoadingView';

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'renderItem' | 'onScroll'> {
  pages: Pages<Item>;
  header?: ReactNode;
  empty: ReactNode;
  /** Reloads what the header shows, along with the list. */
  onRefresh?: () => unknown;
  ref?: Ref<FlashListRef<Item>>;
}

const Gap = () => <View style={styles.gap} />;
const idOf = ({ id }: { id: string }) => id;

/** A screen's scrolling list of cards, with pull to refresh and each of its states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { pages, header, empty, onRefresh, ...rest } = props;
  const { items, error, isFetching } = pages;
  const [isPulled, setIsPulled] = useState(false);
  // Offline, the screen's banner has already said why the list is old.
  const failure = useIsOnline() && items && !isFetching ? error : null;

  async function pull() {
    setIsPulled(true);
    await Promise.all([pages.refresh(), onRefresh?.()]);
    setIsPulled(false);
  }

  const placeholder = items ? (
    empty
  ) : error && !isFetching ? (
    <FailureView error={error} onRetry={pages.retry} />
  ) : (
    <LoadingView />
  );

  return (
    <FlashList
      data={items}
      keyExtractor={idOf}
      tabIndex={0}
      contentContainerStyle={listPadding}
      maintainVisibleContentPosition={{ disabled: true }}
      // A sheet opened from a card is a child of this list, which would swallow its first tap.
      keyboardShouldPersistTaps="handled"
      refreshing={isPulled}
      onRefresh={pull}
      onEndReached={pages.loadMore}
      onEndReachedThreshold={1}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          {header}
          {!pages.hasFailedAtEnd && <ErrorNotice error={failure} onRetry={pages.retry} />}
        </Column>
      }
      ListEmptyComponent={<>{placeholder}</>}
      ListFooterComponent={
        <View style={styles.footer}>
          {pages.hasFailedAtEnd && <ErrorNotice error={failure} onRetry={pages.retry} />}
          {pages.hasMore && isFetching && <LoadingView label="Loading more" />}
        </View>
      }
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: spacing.md },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
