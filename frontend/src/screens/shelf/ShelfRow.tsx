import { memo } from 'react';
import { SLOT_NAMES, STATUS_NAMES, type Slot } from '@porescore/core/shelf';
import type { ShelfEntry } from '@/api/shelf';
import { Column, Icon, IconButton, Row, Text, Touchable } from '@/components/base';
import { ProductRow } from '@/components/domain/ProductRow';
import { SLOT_ICONS, STATUS_ICONS, WAITING } from '@/lib/appearance';
import { fixedColors, radii, sizes, spacing, themedStyles, type GlyphName } from '@/theme';
import { changeShelf } from './useShelfChange';

interface ShelfRowProps {
  entry: ShelfEntry;
  addTo?: Slot;
  onOpen: (entry: ShelfEntry) => void;
  onOptions: (productId: string) => void;
}

function Fact({ icon, label }: { icon: GlyphName; label: string }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={15} color="secondary" />
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Row>
  );
}

function StepToggle({ entry: { product, slots }, slot }: { entry: ShelfEntry; slot: Slot }) {
  const styles = useStyles();
  const isStep = slots.includes(slot);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isStep}
      aria-label={`${product.name} in ${SLOT_NAMES[slot]}`}
      style={[styles.toggle, isStep && styles.toggleOn]}
      onPress={() =>
        changeShelf((shelf) =>
          isStep ? shelf.removeStep(slot, product.id) : shelf.addStep(slot, product),
        )
      }
    >
      <Icon name={isStep ? 'checkmark' : 'add'} size={22} color={isStep ? 'onBrand' : 'link'} />
    </Touchable>
  );
}

export const ShelfRow = memo(function ShelfRow(props: ShelfRowProps) {
  const { entry, addTo, onOpen, onOptions } = props;
  const { product, status, slots } = entry;
  const styles = useStyles();
  const control = addTo ? (
    <StepToggle entry={entry} slot={addTo} />
  ) : (
    <IconButton
      icon="ellipsis-horizontal"
      color="secondary"
      label={`Options for ${product.name}`}
      onPress={() => onOptions(product.id)}
    />
  );
  return (
    <Column gap="sm" testID="shelf-item" style={styles.card}>
      <ProductRow
        product={product}
        score={entry.score}
        trailing={control}
        onPress={() => onOpen(entry)}
      />
      <Row wrap style={styles.facts}>
        <Fact icon={STATUS_ICONS[status]} label={STATUS_NAMES[status]} />
        {slots.map((slot) => (
          <Fact key={slot} icon={SLOT_ICONS[slot]} label={SLOT_NAMES[slot]} />
        ))}
        {entry.waiting && <Fact icon="cloud-upload-outline" label={WAITING} />}
      </Row>
    </Column>
  );
});

const useStyles = themedStyles((palette) => ({
  card: {
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
    backgroundColor: palette.card,
    boxShadow: palette.cardShadow,
  },
  facts: {
    rowGap: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  toggle: {
    width: sizes.target,
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: palette.selected,
  },
  toggleOn: { backgroundColor: fixedColors.lavender },
}));
