import { StyleSheet } from 'react-native';
import { SLOT_NAMES, type Slot } from '@porescore/core/shelf';
import type { ShelfEntry } from '@/api/shelf';
import { ActionButton, Row, Sheet } from '@/components/base';
import { ProductRow } from '@/components/domain/ProductRow';
import { ErrorNotice } from '@/components/state';
import { spacing } from '@/theme';
import { useOpenEntry } from '@/screens/shelf/useOpenEntry';
import { useShelfChange } from '@/screens/shelf/useShelfChange';

interface StepSheetProps {
  slot: Slot;
  steps: ShelfEntry[];
  entry: ShelfEntry;
  onClose: () => void;
}

/** All that the row's gestures do, as buttons. */
export function StepSheet({ slot, steps, entry, onClose }: StepSheetProps) {
  const change = useShelfChange();
  const open = useOpenEntry();
  const { product } = entry;
  const position = steps.indexOf(entry) + 1;
  const moveTo = (to: number) => change.mutate((shelf) => shelf.moveStep(slot, product.id, to));
  return (
    <Sheet title={`Step ${position} of ${steps.length}`} onClose={onClose}>
      <ProductRow
        product={product}
        score={entry.score}
        onPress={() => {
          onClose();
          open(entry);
        }}
      />
      <Row gap="sm">
        <ActionButton
          label="Move up"
          icon="arrow-up"
          variant="soft"
          style={styles.half}
          disabled={position === 1}
          onPress={() => moveTo(position - 1)}
        />
        <ActionButton
          label="Move down"
          icon="arrow-down"
          variant="soft"
          style={styles.half}
          disabled={position === steps.length}
          onPress={() => moveTo(position + 1)}
        />
      </Row>
      <ErrorNotice error={change.error} />
      <ActionButton
        label={`Remove from ${SLOT_NAMES[slot]}`}
        icon="trash-outline"
        variant="danger"
        onPress={() => change.mutate((shelf) => shelf.removeStep(slot, product.id).then(onClose))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ half: { flex: 1, paddingHorizontal: spacing.sm } });
