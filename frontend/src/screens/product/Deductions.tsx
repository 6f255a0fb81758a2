import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { LabelResult } from '@porescore/core/reading';
import { listDeductions } from '@porescore/core/score';
import { describeDeduction, describeRating, ordinal } from '@porescore/core/wording';
import { Panel, Column, Divider, Pill, Row, Text, Touchable } from '@/components/base';
import { isHardToFind, toneOf } from '@/lib/labels';
import { spacing } from '@/theme';
import type { Place } from './IngredientLists';

interface DeductionsProps {
  reading: LabelResult;
  onOpen: (place: Place) => void;
}

export const Deductions = memo(function Deductions({
  reading: { ingredients, poreScore },
  onOpen,
}: DeductionsProps) {
  const deductions = listDeductions(ingredients);
  if (deductions.length === 0) return null;
  const isScored = poreScore !== null;
  const lost = deductions.reduce((sum, { points }) => sum + points, 0);

  return (
    <Panel title={isScored ? 'What lowers the score' : 'Flagged ingredients'}>
      {deductions.map((deduction) => {
        const { item, position, rating, weight, points } = deduction;
        return (
          <Touchable
            key={position}
            aria-label={
              isScored ? `${describeDeduction(deduction)}, ${describeRating(item)}` : undefined
            }
            style={styles.row}
            onPress={() => onOpen({ item, position })}
          >
            <Column gap="none" grow>
              <Text variant="strong">
                {item.inciName}, {ordinal(position)}
              </Text>
              <Text variant="caption" color="secondary">
                {describeRating(item)}
                {isHardToFind(item) && `, printed as “${item.text}”`}
              </Text>
            </Column>
            <Pill
              large
              tone={toneOf(item)}
              label={isScored ? `${rating} × ${weight} = −${points}` : `${rating} of 5`}
            />
          </Touchable>
        );
      })}
      {isScored && (
        <>
          <Divider />
          <Row wrap style={styles.total}>
            <Text color="secondary">Pore Score</Text>
            <Text variant="strong">
              {lost > 100 ? `100 − ${lost}, which stops at 0` : `100 − ${lost} = ${poreScore}`}
            </Text>
          </Row>
        </>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  total: { justifyContent: 'space-between' },
});
