import { useDeferredValue, useMemo, type Ref } from 'react';
import type { TextInput } from 'react-native';
import type { Choices } from '@porescore/core/reading';
import { useLabelReader } from '@/api/ingredients';
import { Column, Field } from '@/components/base';
import { useSettled } from '@/hooks/useSettled';
import { describeRecognition, problemWith } from '@/lib/labels';
import { CutOffNotice } from './CutOffNotice';
import { ListChooser } from './ListChooser';

const TYPING_PAUSE_MS = 750;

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
  // A list that is still being typed is cut off at every comma.
  const settled = useSettled(text, TYPING_PAUSE_MS);
  const cutOff = useMemo(() => reader?.outline(settled).cutOff, [reader, settled]);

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
      {warnsOfCutOff && settled === text && reading?.band && (cutOff?.atStart || cutOff?.atEnd) && (
        <CutOffNotice at={cutOff.atStart ? 'start' : 'end'} />
      )}
      {reading && <ListChooser reading={reading} onChoose={onChooseList} />}
    </Column>
  );
}
