import { useState } from 'react';
import {
  SHELF_STATUSES,
  SLOT_NAMES,
  SLOTS,
  STATUS_NAMES,
  type ShelfStatus,
  type Slot,
} from '@porescore/core/shelf';
import type { ShelfEntry } from '@/api/shelf';
import { ActionButton, ChoiceChip, Column, Notice, Row, Sheet, Text } from '@/components/base';
import { ProductRow } from '@/components/domain/ProductRow';
import { ErrorNotice } from '@/components/state';
import { SLOT_ICONS, STATUS_ICONS } from '@/lib/appearance';
import { useShelfChange } from './useShelfChange';

interface ShelfItemSheetProps {
  entry: ShelfEntry;
  onClose: () => void;
}

/** Each choice takes effect at once. */
export function ShelfItemSheet({ entry, onClose }: ShelfItemSheetProps) {
  const { product, status, slots } = entry;
  const change = useShelfChange();
  const [question, setQuestion] = useState<'steps' | 'delete' | null>(null);
  const slotNames = slots.map((slot) => SLOT_NAMES[slot]).join(' and ');
  const routines = `your ${slotNames} ${slots.length > 1 ? 'routines' : 'routine'}`;

  function setStatus(next: ShelfStatus) {
    change.mutate((shelf) => shelf.shelve(product, next));
    setQuestion('steps');
  }

  const toggle = (slot: Slot) =>
    change.mutate((shelf) =>
      slots.includes(slot) ? shelf.removeStep(slot, product.id) : shelf.addStep(slot, product),
    );

  const removeSteps = () =>
    change.mutate(async (shelf) => {
      for (const slot of slots) await shelf.removeStep(slot, product.id);
    });

  if (question === 'delete') {
    const deleteItem = () => change.mutate((shelf) => shelf.unshelve(product.id));
    return (
      <Sheet title="Delete from your shelf?" onClose={onClose}>
        <ProductRow product={product} score={entry.score} />
        <Text color="secondary">
          {slots.length > 0 && `It also leaves ${routines}. `}Your scans and reviews stay.
        </Text>
        <ErrorNotice error={change.error} />
        <Column gap="xs">
          <ActionButton label="Delete" variant="danger" onPress={deleteItem} />
          <ActionButton label="Cancel" variant="plain" onPress={() => setQuestion(null)} />
        </Column>
      </Sheet>
    );
  }

  return (
    <Sheet title="On your shelf" onClose={onClose}>
      <ProductRow product={product} score={entry.score} />
      <Column gap="sm">
        <Text variant="label">Status</Text>
        <Row wrap gap="sm" role="radiogroup" aria-label="Status">
          {SHELF_STATUSES.map((option) => (
            <ChoiceChip
              key={option}
              label={STATUS_NAMES[option]}
              icon={STATUS_ICONS[option]}
              selected={option === status}
              onPress={() => setStatus(option)}
            />
          ))}
        </Row>
      </Column>
      {question === 'steps' && status === 'stopped' && slots.length > 0 && (
        <Notice message={`It is still in ${routines}.`}>
          <ActionButton compact variant="outline" label="Remove its steps" onPress={removeSteps} />
          <ActionButton
            compact
            variant="plain"
            label="Keep them"
            onPress={() => setQuestion(null)}
          />
        </Notice>
      )}
      <Column gap="sm">
        <Text variant="label">Routines</Text>
        <Row wrap gap="sm">
          {SLOTS.map((slot) => (
            <ChoiceChip
              key={slot}
              role="checkbox"
              label={`${SLOT_NAMES[slot]} routine`}
              icon={SLOT_ICONS[slot]}
              selected={slots.includes(slot)}
              onPress={() => toggle(slot)}
            />
          ))}
        </Row>
      </Column>
      <ErrorNotice error={change.error} />
      <ActionButton
        label="Delete from shelf"
        variant="danger"
        icon="trash-outline"
        onPress={() => setQuestion('delete')}
      />
    </Sheet>
  );
}
