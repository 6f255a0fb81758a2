import { memo, useState } from 'react';
import type { LabelResult, ReadItem } from '@porescore/core/reading';
import { ActionButton, Panel, Column, Pill, Text } from '@/components/base';
import { isUnread } from '@/lib/labels';
import { IngredientRow } from './IngredientRow';

/** Above any real label, so that only a freak text is shown in parts. */
const ROWS_AT_ONCE = 150;

/** An item and where it is printed. A may-contain item has no position. */
export interface Place {
  item: ReadItem;
  position: number | null;
}

interface ListOptions {
  firstRows?: number;
  canFix: boolean;
  onOpen: (place: Place) => void;
}

function ListCard(props: ListOptions & { title: string; note?: string; places: Place[] }) {
  const { title, note, places, firstRows = ROWS_AT_ONCE, canFix, onOpen } = props;
  const [shown, setShown] = useState(firstRows);
  if (places.length === 0) return null;
  return (
    <Panel
      role="region"
      aria-label={title}
      gap="sm"
      title={title}
      accessory={<Pill label={`${places.length}`} />}
    >
      {note && (
        <Text variant="caption" color="secondary">
          {note}
        </Text>
      )}
      <Column gap="xs">
        {places.slice(0, shown).map((place, index) => (
          <IngredientRow key={index} {...place} canFix={canFix} onPress={() => onOpen(place)} />
        ))}
      </Column>
      {places.length > shown && (
        <ActionButton
          compact
          variant="soft"
          label={`Show ${Math.min(places.length - shown, ROWS_AT_ONCE)} more`}
          onPress={() => setShown(shown + ROWS_AT_ONCE)}
        />
      )}
    </Panel>
  );
}

export const IngredientLists = memo(function IngredientLists(
  props: ListOptions & { reading: LabelResult },
) {
  const { reading, ...options } = props;
  const places = reading.ingredients.map((item, index) => ({ item, position: index + 1 }));
  return (
    <>
      <ListCard
        {...options}
        title="Not assessed"
        note={`These were not recognised, so they cost no points.${options.canFix ? ' Tap one to fix it.' : ''}`}
        places={places.filter(({ item }) => isUnread(item))}
      />
      <ListCard {...options} title="All ingredients" places={places} />
      <ListCard
        {...options}
        title="May contain"
        note="These vary by shade, so they do not count in the score."
        places={reading.mayContain.map((item) => ({ item, position: null }))}
      />
    </>
  );
});
