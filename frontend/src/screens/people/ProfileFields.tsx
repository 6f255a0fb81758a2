import { SKIN_CONCERNS } from '@porescore/core/contract/account';
import { useController, useWatch } from 'react-hook-form';
import { useMe } from '@/api/account';
import { mediaUri } from '@/api/community/photos';
import {
  Avatar,
  ActionButton,
  Panel,
  ChoiceChip,
  Column,
  FieldError,
  FormField,
  Row,
  Text,
} from '@/components/base';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import type { ProfileForm } from './useProfileForm';

const AVATAR_SIDE = 512;

const CONCERN_NAMES: Record<(typeof SKIN_CONCERNS)[number], string> = {
  acne: 'Acne',
  blackheads: 'Blackheads',
  clogged_pores: 'Clogged pores',
  oiliness: 'Oiliness',
  dryness: 'Dryness',
  redness: 'Redness',
  sensitivity: 'Sensitivity',
  dark_marks: 'Dark marks',
};

export function ProfileFields({ form }: { form: ProfileForm }) {
  return (
    <>
      <Panel gap="lg">
        <AvatarInput form={form} />
        <FormField
          control={form.control}
          name="handle"
          label="Handle"
          hint="Friends find you by it. 3 to 20 letters, digits or underscores."
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('displayName')}
        />
        <FormField
          control={form.control}
          name="displayName"
          label="Display name"
          autoComplete="name"
          enterKeyHint="done"
        />
      </Panel>
      <ConcernsInput form={form} />
    </>
  );
}

function AvatarInput({ form: { control } }: { form: ProfileForm }) {
  const { avatarUrl } = useMe();
  const name = useWatch({ control, name: 'displayName' });
  const { value, onChange } = useController({ control, name: 'avatar' }).field;
  const { pick, isPicking, error } = usePhotoPicker(([uri]) => onChange({ uri }));
  const saved = avatarUrl ? { uri: mediaUri(avatarUrl) } : null;
  const shown = value === undefined ? saved : value;
  return (
    <Column gap="sm">
      <Row gap="lg">
        <Avatar name={name || '@'} source={shown} size={72} />
        <Row wrap grow gap="xs">
          <ActionButton
            compact
            variant="soft"
            label={shown ? 'Change photo' : 'Add a photo'}
            busy={isPicking}
            onPress={() => pick({ limit: 1, longestSide: AVATAR_SIDE, square: true })}
          />
          {shown && (
            <ActionButton
              compact
              variant="plain"
              label="Remove"
              aria-label="Remove photo"
              onPress={() => onChange(null)}
            />
          )}
        </Row>
      </Row>
      {error && <FieldError message={error} />}
    </Column>
  );
}

function ConcernsInput({ form: { control } }: { form: ProfileForm }) {
  const { value, onChange } = useController({ control, name: 'concerns' }).field;
  return (
    <Panel title="Skin concerns">
      <Text variant="caption" color="secondary">
        Optional. Other members never see these, and they do not change any score.
      </Text>
      <Row wrap gap="sm" role="group" aria-label="Skin concerns">
        {SKIN_CONCERNS.map((concern) => {
          const selected = value.includes(concern);
          return (
            <ChoiceChip
              key={concern}
              role="checkbox"
              label={CONCERN_NAMES[concern]}
              selected={selected}
              onPress={() =>
                onChange(selected ? value.filter((each) => each !== concern) : [...value, concern])
              }
            />
          );
        })}
      </Row>
    </Panel>
  );
}
