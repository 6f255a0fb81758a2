import { zodResolver } from '@hookform/resolvers/zod';
import type { Product } from '@porescore/core/contract/products';
import {
  MAX_REVIEW_LENGTH,
  reviewDraftSchema,
  type Review,
} from '@porescore/core/contract/reviews';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { mediaUri, type DraftPhoto } from '@/api/community/photos';
import { useSaveReview } from '@/api/community/reviews';
import { useIsOnline } from '@/api/online';
import {
  ActionButton,
  Panel,
  Column,
  FormField,
  IconTile,
  Notice,
  Row,
  Screen,
  Text,
  toast,
} from '@/components/base';
import { HiddenLabel } from '@/components/domain/HiddenLabel';
import { DiscardGuard } from '@/components/state';
import { SendNotice } from '@/components/state/SendNotice';
import { useLeaveWhen } from '@/hooks/useLeaveWhen';
import { CATEGORY_LOOKS, productTitle } from '@/lib/appearance';
import { showFailure } from '@/lib/formErrors';
import { PhotosInput } from './PhotosInput';
import { RatingInput, WorkedInput } from './VerdictInputs';

const resolver = zodResolver(
  reviewDraftSchema.omit({ photoKeys: true }).extend({ photos: z.custom<DraftPhoto[]>() }),
);

interface ReviewFormProps {
  product: Product;
  existing: Review | null;
}

export function ReviewForm({ product, existing }: ReviewFormProps) {
  const form = useForm({
    resolver,
    defaultValues: {
      rating: existing?.rating,
      worked: existing?.worked,
      text: existing?.text ?? '',
      photos: existing?.photos.map(({ key, url }) => ({ key, uri: mediaUri(url) })) ?? [],
    },
  });
  const { control } = form;
  const { length } = useWatch({ control, name: 'text' });
  const save = useSaveReview(product.id, existing?.id);
  const isOnline = useIsOnline();
  useLeaveWhen(save.isSuccess);
  const category = CATEGORY_LOOKS[product.category];

  const submit = form.handleSubmit((review) =>
    save.mutate(review, {
      onSuccess: () => toast.success(existing ? 'Review updated' : 'Review posted'),
      onError: (error) => showFailure(form, error),
    }),
  );

  return (
    <Screen
      title={existing ? 'Edit your review' : 'Write a review'}
      footer={
        <>
          <SendNotice
            control={control}
            onRetry={submit}
            offlineMessage="Your draft stays here. Posting needs a connection."
          />
          <ActionButton
            label={existing ? 'Save changes' : 'Post review'}
            busy={save.isPending}
            disabled={!isOnline}
            onPress={submit}
          />
        </>
      }
    >
      <Row>
        <IconTile icon={category.icon} />
        <Column gap="none" grow>
          <Text variant="strong">{productTitle(product)}</Text>
          <Text variant="caption" color="secondary">
            {product.brand ?? category.label}
          </Text>
        </Column>
      </Row>
      {existing && (
        <Notice message="You have already reviewed this product, so this is that review." />
      )}
      {existing?.hidden && <HiddenLabel />}
      <Panel gap="lg">
        <Controller
          control={control}
          name="rating"
          render={({ field: { value, onChange }, fieldState }) => (
            <RatingInput value={value} onChange={onChange} error={fieldState.error?.message} />
          )}
        />
        <Controller
          control={control}
          name="worked"
          render={({ field: { value, onChange }, fieldState }) => (
            <WorkedInput value={value} onChange={onChange} error={fieldState.error?.message} />
          )}
        />
        <FormField
          multiline
          control={control}
          name="text"
          label="Your review (optional)"
          placeholder="How did your skin get on with it?"
          hint={`${length.toLocaleString('en-GB')} of ${MAX_REVIEW_LENGTH.toLocaleString('en-GB')} characters`}
        />
        <Controller
          control={control}
          name="photos"
          render={({ field }) => <PhotosInput photos={field.value} onChange={field.onChange} />}
        />
      </Panel>
      <Text variant="caption" color="secondary" centered>
        Every member can read your review and see its photos.
      </Text>
      <DiscardGuard active={form.formState.isDirty && !save.isSuccess} />
    </Screen>
  );
}
