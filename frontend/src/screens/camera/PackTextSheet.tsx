import { useEffect, useState } from 'react';
import { ActionButton, Notice, Sheet, Text } from '@/components/base';
import { LoadingView } from '@/components/state';
import { session } from './session';

interface PackTextSheetProps {
  /** Without it, the sheet reads the rest of the session's photos. */
  text?: string;
  onClose: () => void;
}

/** Everything that the photos say, for a list that was cut in the wrong place. */
export function PackTextSheet({ text: given, onClose }: PackTextSheetProps) {
  const [text, setText] = useState<string | null | undefined>(given);
  useEffect(() => {
    if (given) return;
    const control = new AbortController();
    void session.readWholePack(control.signal).then(setText);
    return () => control.abort();
  }, [given]);

  function putInBox(whole: string) {
    session.write(whole);
    onClose();
  }

  return (
    <Sheet
      title="All the text"
      onClose={onClose}
      footer={
        text ? (
          <ActionButton
            variant="outline"
            label="Put it all in the box"
            onPress={() => putInBox(text)}
          />
        ) : undefined
      }
    >
      {text === undefined && <LoadingView />}
      {text === null && (
        <Notice
          tone="high"
          message="The rest of the text could not be read. Close this and try again."
        />
      )}
      {text ? <Text selectable>{text}</Text> : null}
    </Sheet>
  );
}
