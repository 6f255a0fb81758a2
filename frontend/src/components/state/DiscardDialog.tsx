import { ConfirmDialog } from '@/components/base';

export function DiscardDialog(props: { onDiscard: () => void; onKeep: () => void }) {
  return (
    <ConfirmDialog
      destructive
      title="Discard your changes?"
      message="They have not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={props.onDiscard}
      onCancel={props.onKeep}
    />
  );
}
