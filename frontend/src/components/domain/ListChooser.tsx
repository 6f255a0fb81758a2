import type { LabelResult } from '@porescore/core/reading';
import { countOf } from '@porescore/core/wording';
import { ChoiceChip, Column, Row, Text } from '@/components/base';

interface ListChooserProps {
  reading: LabelResult;
  onChoose: (list: number) => void;
}

/** Shows nothing unless the text holds several lists, as a kit's does. */
export function ListChooser({ reading: { lists, listIndex }, onChoose }: ListChooserProps) {
  if (lists.length < 2) return null;
  return (
    <Column gap="sm">
      <Text variant="label">This label has {lists.length} lists. Choose the one to score.</Text>
      <Row wrap gap="sm" role="radiogroup" aria-label="List to score">
        {lists.map(({ title, itemCount }, index) => (
          <ChoiceChip
            key={index}
            label={`${title ?? `List ${index + 1}`} · ${countOf(itemCount, 'item')}`}
            selected={index === listIndex}
            onPress={() => index !== listIndex && onChoose(index)}
          />
        ))}
      </Row>
    </Column>
  );
}
