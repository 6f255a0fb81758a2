import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  MAX_STEPS,
  SHELF_STATUSES,
  SLOT_NAMES,
  SLOTS,
  STATUS_NAMES,
  type ShelfStatus,
} from '@porescore/core/shelf';
import { countOf } from '@porescore/core/wording';
import { useShelf, type ShelfEntry } from '@/api/shelf';
import {
  ActionButton,
  ChoiceChip,
  Column,
  listPadding,
  Row,
  Screen,
  Text,
} from '@/components/base';
import { Disclaimer } from '@/components/domain/Disclaimer';
import { EmptyView, FailureView, LoadingView, OfflineBanner } from '@/components/state';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { ShelfItemSheet } from './ShelfItemSheet';
import { ShelfRow } from './ShelfRow';
import { useOpenEntry } from './useOpenEntry';
import { useRefresh } from './useRefresh';

const FILTERS = [
  { value: null, label: 'All' },
  ...SHELF_STATUSES.map((status) => ({ value: status, label: STATUS_NAMES[status] })),
];

const keyOf = (entry: ShelfEntry) => entry.product.id;

/** The disclaimer comes first, since the end of a long shelf is seldom seen. */
function Preface() {
  return (
    <Column style={styles.preface}>
      <OfflineBanner message="Changes are saved on this phone and sent later." />
      <Disclaimer />
    </Column>
  );
}

export function ShelfScreen({ navigation, route }: ScreenProps<'Shelf'>) {
  const { items, routines, find, isPending, error } = useShelf();
  const refresh = useRefresh();
  const open = useOpenEntry();
  const list = useRef<FlashListRef<ShelfEntry>>(null);
  const [filter, setFilter] = useState<ShelfStatus | null>(null);
  const [optionsFor, setOptionsFor] = useState<string | null>(null);
  const addTo = SLOTS.find((slot) => slot === route.params?.addTo);
  const shown = useMemo(
    () => (filter ? items.filter(({ status }) => status === filter) : items),
    [items, filter],
  );
  const renderItem = useCallback(
    ({ item }: { item: ShelfEntry }) => (
      <ShelfRow entry={item} addTo={addTo} onOpen={open} onOptions={setOptionsFor} />
    ),
    [addTo, open, setOptionsFor],
  );
  const title = addTo ? `Shelf: add to ${SLOT_NAMES[addTo]}` : 'Shelf';

  if (items.length === 0) {
    const scan = () => navigation.popTo('Tabs', { screen: 'Scan' });
    return (
      <Screen title={title}>
        {isPending || refresh.refreshing ? (
          <LoadingView />
        ) : error ? (
          <FailureView error={error} onRetry={refresh.onRefresh} />
        ) : (
          <EmptyView
            icon="albums-outline"
            title="Your shelf is empty"
            message="Scan a product or search for one, then choose Save to shelf."
            action={{ label: 'Scan a product', onPress: scan }}
          />
        )}
      </Screen>
    );
  }

  function showOnly(status: ShelfStatus | null) {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setFilter(status);
  }

  const selected = optionsFor && find(optionsFor);
  return (
    <Screen
      title={title}
      scroll={false}
      footer={
        addTo && (
          <ActionButton
            label={`Done · ${routines[addTo].length} of ${MAX_STEPS} steps`}
            onPress={navigation.goBack}
          />
        )
      }
      actions={
        <Text variant="caption" color="secondary" style={styles.count}>
          {countOf(shown.length, 'product')}
        </Text>
      }
    >
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.filters}>
        <Row gap="sm" role="radiogroup" aria-label="Show" style={styles.chips}>
          {FILTERS.map(({ value, label }) => (
            <ChoiceChip
              key={label}
              label={label}
              selected={value === filter}
              onPress={() => showOnly(value)}
              style={styles.chip}
            />
          ))}
        </Row>
      </ScrollView>
      <FlashList
        ref={list}
        testID="shelf-list"
        data={shown}
        keyExtractor={keyOf}
        renderItem={renderItem}
        contentContainerStyle={listPadding}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyView
            icon="albums-outline"
            title="Nothing with this status"
            message="Change a product’s status from its options."
            action={{ label: 'Show all', onPress: () => setFilter(null) }}
          />
        }
        ListHeaderComponent={Preface}
        {...refresh}
      />
      {selected && <ShelfItemSheet entry={selected} onClose={() => setOptionsFor(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { paddingRight: spacing.sm },
  filters: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  chip: { paddingHorizontal: spacing.md },
  preface: { paddingBottom: spacing.md },
});
