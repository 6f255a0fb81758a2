import { zodResolver } from '@hookform/resolvers/zod';
import { captionSchema } from '@porescore/core/contract/posts';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import type Svg from 'react-native-svg';
import { z } from 'zod';
import { useShareProduct } from '@/api/community/posts';
import { useIsOnline } from '@/api/online';
import { ActionButton, FormField, Notice, toast } from '@/components/base';
import type { ProductActionProps } from '@/components/domain/productActions';
import { DraftSheet } from '@/components/state/DraftSheet';
import { SendNotice } from '@/components/state/SendNotice';
import { shareOutside } from '@/device/sharing';
import { productTitle } from '@/lib/appearance';
import { showFailure } from '@/lib/formErrors';
import { SharePicture, shareText } from './SharePicture';

interface ShareSheetProps extends Pick<ProductActionProps, 'product' | 'score'> {
  onClose: () => void;
}

const resolver = zodResolver(z.object({ caption: captionSchema }));

export function ShareSheet({ product, score, onClose }: ShareSheetProps) {
  const form = useForm({ resolver, defaultValues: { caption: '' } });
  const post = useShareProduct(product.id);
  const isOnline = useIsOnline();
  const picture = useRef<Svg>(null);
  const [outcome, setOutcome] = useState<'offered' | 'copied' | 'failed'>();

  const submit = form.handleSubmit(({ caption }) =>
    post.mutate(caption, {
      onSuccess() {
        toast.success('Shared with your followers');
        onClose();
      },
      onError: (error) => showFailure(form, error),
    }),
  );

  const sendOutside = () =>
    shareOutside({
      title: productTitle(product),
      text: shareText({ product, score }),
      drawPicture: () => new Promise((resolve) => picture.current?.toDataURL(resolve)),
    }).then(setOutcome, () => setOutcome('failed'));

  const differs = score.poreScore !== product.poreScore;
  return (
    <DraftSheet
      title="Share"
      hasChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <ActionButton
          label="Post to community"
          busy={post.isPending}
          disabled={!isOnline}
          onPress={submit}
        />
      }
    >
      <SharePicture ref={picture} product={product} score={score} />
      <ActionButton
        compact
        variant="outline"
        icon="share-outline"
        label="Send to another app"
        onPress={sendOutside}
      />
      {outcome === 'copied' && (
        <Notice tone="clear" icon="copy-outline" message="Copied. Paste it wherever you like." />
      )}
      {outcome === 'failed' && <Notice tone="high" message="It could not be sent. Try again." />}
      <FormField
        multiline
        control={form.control}
        name="caption"
        label="Caption (optional)"
        hint={
          differs
            ? 'The post shows the score of the shared product record, which differs from your label’s.'
            : 'It goes on your profile and to your followers.'
        }
        style={{ minHeight: 76 }}
      />
      <SendNotice
        control={form.control}
        onRetry={submit}
        offlineMessage="Posting needs a connection."
      />
    </DraftSheet>
  );
}
