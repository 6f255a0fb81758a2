import type { LabelResult } from '@porescore/core/reading';
import { describeRating } from '@porescore/core/wording';
import { ActionButton, Notice } from '@/components/base';
import { flaggedLookalike } from '@/lib/labels';
import type { Place } from './IngredientLists';

interface LookalikeNoticesProps {
  reading: LabelResult;
  onOpen: (place: Place) => void;
}

/** An unread word costs no points, so one that resembles a flagged name may flatter the score. */
export function LookalikeNotices({ reading, onOpen }: LookalikeNoticesProps) {
  return reading.ingredients.map((item, index) => {
    const lookalike = flaggedLookalike(item);
    if (!lookalike || item.chosen) return null;
    return (
      <Notice
        key={index}
        tone="caution"
        icon="help-circle-outline"
        title="An unread word resembles a flagged one"
        message={`“${item.text}” is close to ${lookalike.inciName}, ${describeRating(lookalike)}. It is not counted.`}
      >
        <ActionButton
          compact
          variant="outline"
          label="Check this word"
          onPress={() => onOpen({ item, position: index + 1 })}
        />
      </Notice>
    );
  });
}
