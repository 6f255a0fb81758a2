import { getStringAsync } from 'expo-clipboard';
import { useMemo, useState, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { ActionButton, Panel, ConfirmDialog, toast } from '@/components/base';
import { LabelInput } from '@/components/domain/LabelInput';
import { usePhotoSession } from '@/screens/camera/session';
import { clearDraft, setDraftText, useScanDraft } from '@/store/scanDraft';

async function paste() {
  const text = await getStringAsync().catch(() => '');
  if (text.trim()) setDraftText(text);
  else toast.info('Nothing could be pasted. Copy the list, then paste it into the box.');
}

export function DraftLabelCard({ error, inputRef }: { error?: string; inputRef: Ref<TextInput> }) {
  const text = useScanDraft((draft) => draft.text);
  const list = useScanDraft((draft) => draft.list);
  const choices = useMemo(() => ({ list }), [list]);
  const { missing } = usePhotoSession();
  const [isClearing, setIsClearing] = useState(false);

  const action = text ? (
    <ActionButton
      compact
      variant="soft"
      icon="close"
      label="Start again"
      onPress={() => setIsClearing(true)}
    />
  ) : (
    <ActionButton compact variant="soft" icon="clipboard-outline" label="Paste" onPress={paste} />
  );

  return (
    <Panel title="Ingredients" accessory={action}>
      <LabelInput
        hideLabel
        ref={inputRef}
        text={text}
        choices={choices}
        error={error}
        warnsOfCutOff={missing.length === 0}
        onChangeText={setDraftText}
        onChooseList={(chosen) => useScanDraft.setState({ list: chosen })}
      />
      <ConfirmDialog
        destructive
        visible={isClearing}
        title="Start again?"
        message="This clears the ingredient list, the name and the brand."
        confirmLabel="Clear"
        onCancel={() => setIsClearing(false)}
        onConfirm={() => {
          clearDraft();
          setIsClearing(false);
        }}
      />
    </Panel>
  );
}
