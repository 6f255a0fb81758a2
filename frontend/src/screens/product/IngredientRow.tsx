import { StyleSheet } from 'react-native';
import type { ReadItem } from '@porescore/core/reading';
import { isFlagged } from '@porescore/core/score';
import { describeRating } from '@porescore/core/wording';
import { Column, Icon, Text, Touchable } from '@/components/base';
import { isFixable, isHardToFind, toneOf } from '@/lib/labels';
import { radii, spacing, useTints } from '@/theme';

function describeOrigin({ corrected, chosen }: ReadItem): string {
  if (!corrected) return 'printed as';
  return chosen ? 'corrected from' : 'repaired from';
}

interface IngredientRowProps {
  item: ReadItem;
  position: number | null;
  canFix: boolean;
  onPress: () => void;
}

export function IngredientRow({ item, position, canFix, onPress }: IngredientRowProps) {
  const tints = useTints();
  const tone = toneOf(item);
  const flagged = isFlagged(item);
  return (
    <Touchable style={[styles.row, flagged && tints[tone]]} onPress={onPress}>
      {position !== null && (
        <Text variant="label" color={tone} style={styles.position}>
          {position}
        </Text>
      )}
      <Column gap="none" grow>
        <Text variant={flagged ? 'strong' : 'body'} numberOfLines={3}>
          {item.inciName ?? item.text}
        </Text>
        <Text variant="caption" color={tone}>
          {describeRating(item)}
        </Text>
        {(item.corrected || isHardToFind(item)) && (
          <Text variant="caption" color={item.corrected && !flagged ? 'link' : tone}>
            {describeOrigin(item)} “{item.text}”
          </Text>
        )}
      </Column>
      {canFix && isFixable(item) && <Icon name="create-outline" size={18} color="link" />}
      {flagged && <Icon name="flag" size={16} color={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  position: { minWidth: 22, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
