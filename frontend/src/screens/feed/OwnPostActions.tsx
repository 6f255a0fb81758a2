import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDeletePost } from '@/api/community/posts';
import { useIsOnline } from '@/api/online';
import { ConfirmDialog, IconButton, Row, toast } from '@/components/base';
import { ErrorNotice } from '@/components/state';
import { spacing } from '@/theme';

interface OwnPostActionsProps {
  postId: string;
  /** Set where the post is a review. */
  reviewedProductId?: string;
}

export function OwnPostActions({ postId, reviewedProductId: productId }: OwnPostActionsProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const deletion = useDeletePost();
  // A list may hand this card another post while the question is open.
  const [asked, setAsked] = useState<{ postId: string; what: string }>();
  const what = productId ? 'review' : 'post';

  function close() {
    setAsked(undefined);
    deletion.reset();
  }

  return (
    <Row gap="none" style={{ marginRight: -spacing.md }}>
      {productId && (
        <IconButton
          icon="create-outline"
          label="Edit review"
          color="secondary"
          disabled={!isOnline}
          onPress={() => navigation.navigate('ReviewEditor', { productId })}
        />
      )}
      <IconButton
        icon="trash-outline"
        label={`Delete ${what}`}
        color="secondary"
        disabled={!isOnline}
        onPress={() => setAsked({ postId, what })}
      />
      {asked && (
        <ConfirmDialog
          destructive
          title={`Delete your ${asked.what}?`}
          message="It is removed for everyone and cannot be brought back."
          confirmLabel="Delete"
          busy={deletion.isPending}
          onCancel={close}
          onConfirm={() =>
            deletion.mutate(asked.postId, {
              onSuccess() {
                toast.success(`Your ${asked.what} was deleted`);
                close();
              },
            })
          }
        >
          <ErrorNotice error={deletion.error} />
        </ConfirmDialog>
      )}
    </Row>
  );
}
