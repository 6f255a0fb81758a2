import { ActionButton } from '@/components/base';
import { ErrorNotice } from '@/components/state';
import { useSubmitDraft, type DraftErrors } from './useSubmitDraft';

/** Apart from the screen, so that a change of allowance redraws nothing else. */
export function SubmitDraft({ onInvalid }: { onInvalid: (errors: DraftErrors) => void }) {
  const { submit, failure } = useSubmitDraft(onInvalid);
  return (
    <>
      <ErrorNotice error={failure} onRetry={submit} />
      <ActionButton label="Get Pore Score" onPress={submit} />
    </>
  );
}
