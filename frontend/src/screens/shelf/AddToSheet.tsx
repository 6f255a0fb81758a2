import { useState } from 'react';
import type { Score } from '@porescore/core/contract/labels';
import type { Product } from '@porescore/core/contract/products';
import { hasRoomFor, SLOT_NAMES, slotFullMessage, SLOTS, type Slot } from '@porescore/core/shelf';
import { NotSaved } from '@/api/errors';
import { useShelf } from '@/api/shelf';
import { ActionButton, ChoiceChip, Column, Row, Sheet, Text, toast } from '@/components/base';
import { ProductRow } from '@/components/domain/ProductRow';
import { ErrorNotice } from '@/components/state';
import { SLOT_ICONS } from '@/lib/appearance';
import { useShelfChange } from './useShelfChange';

interface AddToSheetProps {
  product: Product;
  score: Score;
  onClose: () => void;
}

export function AddToSheet({ product, score, onClose }: AddToSheetProps) {
  const { find, routines } = useShelf();
  const change = useShelfChange();
  const [chosen, setChosen] = useState<Slot[]>([]);
  const entry = find(product.id);

  function toggle(slot: Slot) {
    change.reset();
    setChosen(SLOTS.filter((other) => chosen.includes(other) !== (other === slot)));
  }

  function isFull(slot: Slot) {
    const steps = routines[slot].map((step) => step.product.id);
    return !hasRoomFor(steps, entry?.product.id ?? product.id);
  }

  const add = () =>
    change.mutate(async (shelf) => {
      if (chosen.length === 0) throw new NotSaved('Choose AM, PM or both.');
      const full = chosen.find(isFull);
      if (full) throw new NotSaved(slotFullMessage(full));
      for (const slot of chosen) await shelf.addStep(slot, product);
      toast.success(`Added to ${chosen.map((slot) => SLOT_NAMES[slot]).join(' and ')}`);
      onClose();
    });

  return (
    <Sheet
      title="Add to routine"
      onClose={onClose}
      footer={<ActionButton label="Add" busy={change.isPending} onPress={add} />}
    >
      <ProductRow product={product} score={score} />
      <Column gap="sm">
        <Text variant="label">When do you use it?</Text>
        <Row wrap gap="sm">
          {SLOTS.map((slot) => {
            const isStep = entry?.slots.includes(slot) ?? false;
            return (
              <ChoiceChip
                key={slot}
                role="checkbox"
                label={isStep ? `Already in ${SLOT_NAMES[slot]}` : `${SLOT_NAMES[slot]} routine`}
                icon={SLOT_ICONS[slot]}
                selected={isStep || chosen.includes(slot)}
                disabled={isStep}
                onPress={() => toggle(slot)}
              />
            );
          })}
        </Row>
        <Text variant="caption" color="secondary">
          You can choose both.{!entry && ' It goes on your shelf too.'}
        </Text>
      </Column>
      <ErrorNotice error={change.error} />
    </Sheet>
  );
}
