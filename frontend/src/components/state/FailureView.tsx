import { messageOf, Refusal } from '@/api/errors';
import { Notice } from '@/components/base';
import { EmptyView } from './EmptyView';
import { RetryButton } from './RetryButton';

interface ErrorProps {
  error: unknown;
  onRetry?: () => void;
}

/** Fills the place of content that could not be loaded. */
export function FailureView({ error, onRetry }: ErrorProps) {
  // A 422 to a read means that the link's id is malformed.
  if (error instanceof Refusal && [404, 422].includes(error.status)) {
    return (
      <EmptyView
        icon="help-circle-outline"
        title="This could not be found"
        message="It may have been removed, or the link may be incomplete."
      />
    );
  }
  return (
    <EmptyView
      icon="cloud-offline-outline"
      title="This could not be loaded"
      message={messageOf(error)}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}

/** Sits by a form whose save failed. Shows nothing while there is no error. */
export function ErrorNotice({ error, onRetry }: ErrorProps) {
  if (!error) return null;
  return (
    <Notice tone="high" message={messageOf(error)}>
      {onRetry && <RetryButton onPress={onRetry} />}
    </Notice>
  );
}
