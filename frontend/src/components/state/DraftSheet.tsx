import { useState, type ComponentProps } from 'react';
import { Sheet } from '@/components/base';
import { DiscardDialog } from './DiscardDialog';

interface DraftSheetProps extends ComponentProps<typeof Sheet> {
  hasChanges: boolean;
}

/** A sheet that asks before closing on typed text. */
export function DraftSheet({ hasChanges, onClose, children, ...rest }: DraftSheetProps) {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Sheet onClose={hasChanges ? () => setIsAsking(true) : onClose} {...rest}>
      {children}
      {isAsking && <DiscardDialog onDiscard={onClose} onKeep={() => setIsAsking(false)} />}
    </Sheet>
  );
}
