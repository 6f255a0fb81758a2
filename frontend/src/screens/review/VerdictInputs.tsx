import { WORKED_ANSWERS, type Review } from '@porescore/core/contract/reviews';
import { countOf } from '@porescore/core/wording';
import type { ReactNode } from 'react';
import { ChoiceChip, Column, FieldError, Icon, Row, Text, Touchable } from '@/components/base';
import { STAR_VALUES } from '@/components/domain/Stars';
import { spacing } from '@/theme';

const ANSWER_NAMES: Record<Review['worked'], string> = { yes: 'Yes', no: 'No', unsure: 'Unsure' };

interface InputProps<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
  error?: string;
}

function Question(props: { label: string; error?: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <Text aria-hidden variant="label">
        {props.label}
      </Text>
      <Row wrap gap="xs" role="radiogroup" aria-label={props.label}>
        {props.children}
      </Row>
      {props.error && <FieldError message={props.error} />}
    </Column>
  );
}

export function RatingInput({ value = 0, onChange, error }: InputProps<number>) {
  return (
    <Question label="Your rating" error={error}>
      {STAR_VALUES.map((stars) => (
        <Touchable
          key={stars}
          role="radio"
          aria-checked={stars === value}
          aria-label={countOf(stars, 'star')}
          onPress={() => onChange(stars)}
        >
          <Icon name={stars <= value ? 'star' : 'star-outline'} size={34} color="link" />
        </Touchable>
      ))}
    </Question>
  );
}

export function WorkedInput({ value, onChange, error }: InputProps<Review['worked']>) {
  return (
    <Question label="Did it work for you?" error={error}>
      {WORKED_ANSWERS.map((answer) => (
        <ChoiceChip
          key={answer}
          label={ANSWER_NAMES[answer]}
          selected={answer === value}
          style={{ flexGrow: 1, paddingHorizontal: spacing.sm }}
          onPress={() => onChange(answer)}
        />
      ))}
    </Question>
  );
}
