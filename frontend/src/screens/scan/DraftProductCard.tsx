import type { Ref } from 'react';
import type { TextInput } from 'react-native';
import { Panel, Field, Pill } from '@/components/base';
import { CategorySegments } from '@/components/domain/CategorySegments';
import { useScanDraft } from '@/store/scanDraft';
import type { DraftErrors } from './useSubmitDraft';

interface DraftProductCardProps {
  errors: DraftErrors;
  nameRef: Ref<TextInput>;
  brandRef: Ref<TextInput>;
}

export function DraftProductCard({ errors, nameRef, brandRef }: DraftProductCardProps) {
  const category = useScanDraft((draft) => draft.category);
  const name = useScanDraft((draft) => draft.name);
  const brand = useScanDraft((draft) => draft.brand);
  return (
    <Panel title="Product" accessory={<Pill label="Optional" />}>
      <CategorySegments
        value={category}
        onChange={(value) => useScanDraft.setState({ category: value })}
      />
      <Field
        ref={nameRef}
        label="Product name"
        hint="With a name, other members can find the product."
        autoCapitalize="words"
        value={name}
        error={errors.name}
        onChangeText={(value) => useScanDraft.setState({ name: value })}
      />
      <Field
        ref={brandRef}
        label="Brand"
        autoCapitalize="words"
        value={brand}
        error={errors.brand}
        onChangeText={(value) => useScanDraft.setState({ brand: value })}
      />
    </Panel>
  );
}
