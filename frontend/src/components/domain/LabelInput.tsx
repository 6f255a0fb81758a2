import { useDeferredValue, useMemo, type Ref } from 'react';
import type { TextInput } from 'react-native';
import type { Choices } from '@porescore/core/reading';
import { useLabelReader } from '@/api/ingredients';
import { Column, Field, Notice } from '@/components/base';
import { describeRecognition, problemWith } from '@/lib/labels';
import { ListChooser } from './ListChooser';

interface LabelInputProps {
  text: string;
  choices: Choices;
  error?: string;
  hideLabel?: boolean;
  /** Off where the camera's card already says what a photo missed. */
  warnsOfCutOff?: boolean;
  onChangeText: (text: string) => void;
  onChooseList: (list: number) => void;
  ref?: Ref<TextInput>;
}

/** The box for an ingredient list, which says how much of it is recognised as it is typed. */
export function LabelInput(props: LabelInputProps) {
  const { text, choices, error, warnsOfCutOff = true, onChooseList, ...field } = props;
  const reader = useLabelReader();
  const typed = useDeferredValue(text);
  const reading = useMemo(() => reader?.read(typed, choices), [reader, typed, choices]);
  const cutOff = useMemo(() => reader?.outline(typed).cutOff, [reader, typed]);

  const reason = reading?.noScoreReason;
  // Half-typed text is often no list yet, so only these two are pointed out before a submit.
  const isHopeless = reason === 'too_long' || reason === 'unread_script';
  const hasItems = !!reading?.ingredients.length;

  return (
    <Column>
      <Field
        multiline
        label="Ingredient list"
        placeholder="Type or paste the list here"
        autoCorrect={false}
        spellCheck={false}
        value={text}
        error={error ?? (reading && isHopeless ? problemWith(reading) : undefined)}
        hint={
          hasItems
            ? describeRecognition(reading)
            : 'Keep the printed order, since it affects the score.'
        }
        style={{ height: 148 }}
        {...field}
      />
      {warnsOfCutOff && reading?.band && (cutOff?.atStart || cutOff?.atEnd) && (
        <Notice
          tone="caution"
          message={`The list looks cut off at the ${cutOff.atStart ? 'start' : 'end'}. A partial list can score higher than the whole one.`}
        />
      )}
      {reading && <ListChooser reading={reading} onChoose={onChooseList} />}
    </Column>
  );
}
