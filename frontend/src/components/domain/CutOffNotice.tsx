import { Notice } from '@/components/base';

export function CutOffNotice({ at }: { at?: 'start' | 'end' }) {
  return (
    <Notice
      tone="caution"
      icon="warning-outline"
      message={`The list looks cut off${at ? ` at the ${at}` : ''}. A partial list can score higher than the whole one.`}
    />
  );
}
