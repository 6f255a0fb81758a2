import { useState } from 'react';
import type { LabelReader, LabelResult } from '@porescore/core/reading';
import { isFlagged, listDeductions, SCORE_RULES } from '@porescore/core/score';
import { countOf, describeDeduction, describeRating, ordinal } from '@porescore/core/wording';
import { useIngredientTable } from '@/api/ingredients';
import { ActionButton, Column, Pill, Row, Sheet, Text } from '@/components/base';
import { isFixable, isRenamed, toneOf } from '@/lib/labels';
import { IngredientNote } from '@/screens/premium/IngredientNote';
import { EVIDENCE_MEANINGS } from './evidence';
import type { Place } from './IngredientLists';
import { SourceList } from './SourceList';
import type { Corrections } from './useCorrections';
import { WordFixer } from './WordFixer';

function describeEffect({ item, position }: Place, reading: LabelResult): string | undefined {
  if (position === null) return 'Items under “may contain” do not count in the score.';
  if (item.evidence !== 'study' && item.evidence !== 'reported') return;
  if (!isFlagged(item)) return `A rating below ${SCORE_RULES.lowestFlaggedRating} costs no points.`;
  const deduction = listDeductions(reading.ingredients).find((each) => each.position === position);
  return deduction && reading.band ? describeDeduction(deduction) : undefined;
}

function Sources({ ingredientId }: { ingredientId: string }) {
  const table = useIngredientTable();
  const [isOpen, setIsOpen] = useState(false);
  const ids = table?.ingredients.find(({ id }) => id === ingredientId)?.sources ?? [];
  const sources = table?.sources.filter(({ id }) => ids.includes(id)) ?? [];
  if (sources.length === 0) return null;
  return (
    <Column gap="sm">
      <ActionButton
        compact
        variant="outline"
        icon={isOpen ? 'chevron-up' : 'book-outline'}
        label={countOf(sources.length, 'source')}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <SourceList sources={sources} />}
    </Column>
  );
}

interface IngredientSheetProps {
  place: Place;
  reading: LabelResult;
  reader: LabelReader;
  corrections?: Corrections;
  onClose: () => void;
}

export function IngredientSheet({
  place,
  reading,
  reader,
  corrections,
  onClose,
}: IngredientSheetProps) {
  const { item, position } = place;
  const effect = describeEffect(place, reading);

  return (
    <Sheet title={item.inciName ?? item.text} onClose={onClose}>
      <Row wrap gap="sm">
        <Pill
          large
          tone={toneOf(item)}
          icon={isFlagged(item) ? 'flag' : undefined}
          label={describeRating(item)}
        />
        <Pill
          large
          label={position === null ? 'may contain' : `${ordinal(position)} on the list`}
        />
      </Row>
      <Column gap="xs">
        {effect && <Text variant="strong">{effect}</Text>}
        <Text color="secondary">
          {item.evidence
            ? EVIDENCE_MEANINGS[item.evidence].meaning
            : 'This is not a name that Pore Score knows, so it costs no points.'}
        </Text>
        {isRenamed(item) && <Text color="secondary">Printed as “{item.text}”.</Text>}
      </Column>
      {corrections && isFixable(item) && (
        <WordFixer
          item={item}
          reader={reader}
          onChoose={(ingredientId) => {
            onClose();
            corrections.chooseWord(item.text, ingredientId);
          }}
        />
      )}
      {item.ingredientId && (
        <>
          <IngredientNote ingredientId={item.ingredientId} onLeave={onClose} />
          <Sources ingredientId={item.ingredientId} />
        </>
      )}
    </Sheet>
  );
}
