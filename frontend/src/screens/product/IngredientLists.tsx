import { memo, useState } from 'react';
import type { LabelResult, ReadItem } from '@porescore/core/reading';
import { Button, Card, Column, Pill, Text } from '@/components/base';
import { isUnread } from '@/lib/labels';
import { IngredientRow } from './IngredientRow';

/** Above any real label, so that only a freak text is shown in parts. */
const ROWS_AT_ONCE = 150;

/** An item and where it is printed. A may-contain item has no position. */
export interface Place {
  item: ReadItem;
  position: number | null;
}

interface RowActions {
  canFix: boolean;
  onOpen: (place: Place) => void;
}

function ListCard(props: RowActions & { title: string; note?: string; places: Place[] }) {
  const { title, note, places, canFix, onOpen } = props;
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  if (places.length === 0) return null;
  return (
    <Card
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
        <Button
          compact
          variant="soft"
          label="Show more"
          onPress={() => setShown(shown + ROWS_AT_ONCE)}
        />
      )}
    </Card>
  );
}

export const IngredientLists = memo(function IngredientLists(
  props: RowActions & { reading: LabelResult },
) {
  const { reading, ...actions } = props;
  const places = reading.ingredients.map((item, index) => ({ item, position: index + 1 }));
  return (
    <>
      <ListCard
        {...actions}
        title="Not assessed"
        note={`These were not recognised, so they cost no points.${actions.canFix ? ' Tap one to fix it.' : ''}`}
        places={places.filter(({ item }) => isUnread(item))}
      />
      <ListCard {...actions} title="All ingredients" places={places} />
      <ListCard
        {...actions}
        title="May contain"
        note="These vary by shade, so they do not count in the score."
        places={reading.mayContain.map((item) => ({ item, position: null }))}
      />
    </>
  );
});
