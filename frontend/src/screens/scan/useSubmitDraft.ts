import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { flattenError } from 'zod';
import { newProductSchema } from '@porescore/core/contract/products';
import { isAtLimit } from '@/api/allowance';
import { loadLabelReader } from '@/api/ingredients';
import { submitScan } from '@/api/scans';
import { problemWith } from '@/lib/labels';
import { session as photoSession } from '@/screens/camera/session';
import { clearDraft, useScanDraft } from '@/store/scanDraft';

export type DraftErrors = Partial<Record<'text' | 'name' | 'brand', string>>;

const afterPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

interface SubmitListeners {
  onInvalid(errors: DraftErrors): void;
  /** The member is back from a scored result, with an empty draft. */
  onReturnFromScore(): void;
}

/** Scores the draft, which is cleared only once it has a score. */
export function useSubmitDraft({ onInvalid, onReturnFromScore }: SubmitListeners) {
  const navigation = useNavigation();
  const [failure, setFailure] = useState<unknown>();
  const isSubmitting = useRef(false);
  const leftFor = useRef<'paywall' | 'score'>(null);

  function openPaywall() {
    leftFor.current = 'paywall';
    navigation.navigate('Paywall', { reason: 'limit' });
  }

  async function score() {
    const draft = useScanDraft.getState();
    const reading = (await loadLabelReader()).read(draft.text, { list: draft.list });
    const problem = problemWith(reading);
    const scan = newProductSchema.safeParse({
      ingredientsRaw: draft.text,
      category: draft.category,
      name: draft.name.trim() || undefined,
      brand: draft.brand.trim() || undefined,
      choices: reading.listIndex > 0 ? { list: reading.listIndex } : undefined,
    });
    if (problem || !scan.success) {
      const { name, brand } = scan.error ? flattenError(scan.error).fieldErrors : {};
      return onInvalid({ text: problem, name: name?.[0], brand: brand?.[0] });
    }

    const submitted = await submitScan(scan.data);
    if (submitted.outcome === 'limit') return openPaywall();
    const isCutOff = photoSession.store.getState().missing.length > 0;
    navigation.navigate('ScanResult', {
      scanId: submitted.scanId,
      ...(isCutOff && { photo: 'cut-off' }),
    });
    if (reading.poreScore === null) return;
    leftFor.current = 'score';
    // Clearing redraws this screen, which can wait until the score is in view.
    await afterPaint();
    clearDraft();
  }

  function submit() {
    if (isAtLimit()) return openPaywall();
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    void score()
      .then(() => setFailure(undefined), setFailure)
      .finally(() => (isSubmitting.current = false));
  }

  const onReturn = useEffectEvent(() => {
    const from = leftFor.current;
    leftFor.current = null;
    if (from === 'score') onReturnFromScore();
    if (from === 'paywall' && !isAtLimit()) submit();
  });
  useEffect(() => navigation.addListener('focus', () => onReturn()), [navigation]);

  return { submit, failure };
}
