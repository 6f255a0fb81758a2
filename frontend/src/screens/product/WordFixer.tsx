import { useDeferredValue, useMemo, useState } from 'react';
import type { LabelReader, ReadItem } from '@porescore/core/reading';
import { isFlagged } from '@porescore/core/score';
import { describeRating } from '@porescore/core/wording';
import { ActionButton, Column, Field, MenuRow, Text } from '@/components/base';

const MOST_NAMES = 6;

interface WordFixerProps {
  item: ReadItem;
  reader: LabelReader;
  /** Null leaves the word not assessed; undefined hands it back to the reader. */
  onChoose: (ingredientId: string | null | undefined) => void;
}

export function WordFixer({ item, reader, onChoose }: WordFixerProps) {
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const names = useMemo(() => {
    const found = query ? reader.searchNames(query, MOST_NAMES) : item.suggestions;
    return found.filter(({ id }) => id !== item.ingredientId);
  }, [query, reader, item]);

  return (
    <Column gap="sm">
      <Text variant="strong" level={2}>
        What does the pack say?
      </Text>
      <Field
        hideLabel
        label="Search ingredient names"
        placeholder="Search ingredient names"
        icon="search-outline"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        hint={
          query && names.length === 0 ? 'No name matches. Try the first few letters.' : undefined
        }
        onChangeText={setText}
      />
      {names.map((name) => (
        <MenuRow
          key={name.id}
          icon={isFlagged(name) ? 'flag' : 'flask-outline'}
          label={name.inciName}
          detail={describeRating(name)}
          onPress={() => onChoose(name.id)}
        />
      ))}
      {item.chosen && (
        <ActionButton
          variant="soft"
          icon="arrow-undo-outline"
          label="Undo my change"
          onPress={() => onChoose(undefined)}
        />
      )}
      {item.corrected && !item.chosen && (
        <ActionButton
          variant="soft"
          icon="arrow-undo-outline"
          label="Undo the repair"
          onPress={() => onChoose(null)}
        />
      )}
    </Column>
  );
}
