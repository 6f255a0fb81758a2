import { findNote } from '@porescore/core/contract/notes';
import { useNavigation } from '@react-navigation/native';
import { useNotes } from '@/api/premium/notes';
import { useHasPremium } from '@/api/premium/standing';
import { ActionButton, Column, Notice, Text } from '@/components/base';
import { ErrorNotice, LoadingView } from '@/components/state';

interface IngredientNoteProps {
  ingredientId: string;
  /** Closes whatever holds the note, before another screen opens. */
  onLeave: () => void;
}

export function IngredientNote({ ingredientId, onLeave }: IngredientNoteProps) {
  const navigation = useNavigation();
  if (useHasPremium()) return <Note ingredientId={ingredientId} />;

  function openPaywall() {
    onLeave();
    navigation.navigate('Paywall', { reason: 'note' });
  }
  return (
    <Notice
      icon="lock-closed-outline"
      title="Notes come with Premium"
      message="A note explains what an ingredient is and what it does in a product. Ratings and their sources are always free."
    >
      <ActionButton
        compact
        variant="outline"
        icon="sparkles"
        label="See Premium"
        onPress={openPaywall}
      />
    </Notice>
  );
}

function Note({ ingredientId }: Pick<IngredientNoteProps, 'ingredientId'>) {
  const { data: notes, error, isFetching, refetch } = useNotes();
  if (!notes) {
    return error && !isFetching ? (
      <ErrorNotice error={error} onRetry={() => void refetch()} />
    ) : (
      <LoadingView label="Loading the note" />
    );
  }
  return (
    <Column gap="xs">
      <Text variant="strong" level={2}>
        Note
      </Text>
      <Text>{findNote(notes, ingredientId)}</Text>
    </Column>
  );
}
