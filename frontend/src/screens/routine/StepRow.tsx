import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Sortable from 'react-native-sortables';
import type { ShelfEntry } from '@/api/shelf';
import { Icon, IconButton, Row, Text } from '@/components/base';
import { ProductRow } from '@/components/domain/ProductRow';
import { WAITING } from '@/lib/appearance';
import { fixedColors, radii, spacing, themedStyles } from '@/theme';

interface StepRowProps {
  entry: ShelfEntry;
  position: number;
  onOpen: () => void;
  onOptions: () => void;
  /** Resolves to whether the step was removed. */
  onRemove: () => Promise<boolean>;
}

export function StepRow({ entry, position, onOpen, onOptions, onRemove }: StepRowProps) {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const stopped = entry.status === 'stopped' ? 'Stopped' : undefined;
  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.swipeable}
      rightThreshold={96}
      onSwipeableOpen={async () => (await onRemove()) || swipeable.current?.close()}
      renderRightActions={() => (
        <Row aria-hidden gap="sm" grow style={styles.remove}>
          <Icon name="trash-outline" color="high" />
          <Text variant="label" color="high">
            Remove
          </Text>
        </Row>
      )}
    >
      <Row gap="none" testID="routine-step" style={styles.row}>
        <Sortable.Touchable onTap={onOpen} style={styles.body}>
          <ProductRow
            product={entry.product}
            score={entry.score}
            detail={stopped}
            leading={
              <Row gap="sm">
                <Icon name="reorder-two-outline" color="secondary" />
                <View style={styles.number}>
                  <Text variant="label" color="onBrand" centered>
                    {position}
                  </Text>
                </View>
              </Row>
            }
          />
        </Sortable.Touchable>
        {entry.waiting && (
          <View accessible role="img" aria-label={WAITING}>
            <Icon name="cloud-upload-outline" size={18} color="secondary" />
          </View>
        )}
        <IconButton
          icon="ellipsis-horizontal"
          color="secondary"
          label={`Options for step ${position}, ${entry.product.name}`}
          onPress={onOptions}
        />
      </Row>
    </Swipeable>
  );
}

const useStyles = themedStyles((palette) => ({
  swipeable: { borderRadius: radii.row, boxShadow: palette.cardShadow },
  row: { paddingRight: spacing.xs, borderRadius: radii.row, backgroundColor: palette.card },
  body: { flex: 1, padding: spacing.md, paddingRight: spacing.xs },
  number: {
    minWidth: 28,
    minHeight: 28,
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: fixedColors.lavender,
  },
  remove: {
    justifyContent: 'flex-end',
    paddingRight: spacing.gutter,
    borderRadius: radii.row,
    backgroundColor: palette.tones.high.tint,
  },
}));
