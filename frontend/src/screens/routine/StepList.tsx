import { useState } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';
import { SLOT_NAMES, type Slot } from '@porescore/core/shelf';
import { useShelf, type ShelfEntry } from '@/api/shelf';
import { toast } from '@/components/base';
import { spacing } from '@/theme';
import { useOpenEntry } from '@/screens/shelf/useOpenEntry';
import { changeShelf } from '@/screens/shelf/useShelfChange';
import { StepRow } from './StepRow';
import { StepSheet } from './StepSheet';

interface StepListProps {
  slot: Slot;
  scrollRef: AnimatedRef<ScrollView>;
}

export function StepList({ slot, scrollRef }: StepListProps) {
  const { routines, find } = useShelf();
  const steps = routines[slot];
  const open = useOpenEntry();
  const [optionsFor, setOptionsFor] = useState<string | null>(null);
  // The grid keeps a dragged order of its own, so it starts afresh when that could not be saved.
  const [failedMoves, setFailedMoves] = useState(0);
  const selected = optionsFor && find(optionsFor);

  async function move({ key, fromIndex, toIndex }: SortableGridDragEndParams<ShelfEntry>) {
    if (fromIndex === toIndex) return;
    const isMoved = await changeShelf((shelf) => shelf.moveStep(slot, key, toIndex + 1));
    if (!isMoved) setFailedMoves((count) => count + 1);
  }

  const remove = (productId: string) =>
    changeShelf(async (shelf) => {
      await shelf.removeStep(slot, productId);
      toast.success(`Removed from ${SLOT_NAMES[slot]}. It stays on your shelf.`);
    });

  return (
    <>
      <Sortable.Grid
        key={`${slot}-${failedMoves}`}
        data={steps}
        keyExtractor={(entry) => entry.product.id}
        rowGap={spacing.md}
        scrollableRef={scrollRef}
        overDrag="vertical"
        enableActiveItemSnap={false}
        activeItemScale={1.03}
        inactiveItemOpacity={0.8}
        itemEntering={null}
        itemExiting={null}
        onDragEnd={move}
        renderItem={({ item, index }) => (
          <StepRow
            entry={item}
            position={index + 1}
            onOpen={() => open(item)}
            onOptions={() => setOptionsFor(item.product.id)}
            onRemove={() => remove(item.product.id)}
          />
        )}
      />
      {selected && steps.includes(selected) && (
        <StepSheet slot={slot} steps={steps} entry={selected} onClose={() => setOptionsFor(null)} />
      )}
    </>
  );
}
