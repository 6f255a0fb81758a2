import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { brandSchema, productNameSchema } from '@porescore/core/contract/products';
import { refreshMe } from '@/api/account';
import { loadLabelReader } from '@/api/ingredients';
import { submitScan, useScanAllowance } from '@/api/scans';
import { problemWith } from '@/lib/labels';
import { clearDraft, useScanDraft } from '@/store/scanDraft';

export type DraftErrors = Partial<Record<'text' | 'name' | 'brand', string>>;

const afterPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** Scores the draft, which is cleared only once it has a score. */
export function useSubmitDraft(onInvalid: (errors: DraftErrors) => void) {
  const navigation = useNavigation();
  const atLimit = useScanAllowance().remaining === 0;
  const [failure, setFailure] = useState<unknown>();
  const isSubmitting = useRef(false);
  const awaitsPurchase = useRef(false);

  function openPaywall() {
    awaitsPurchase.current = true;
    navigation.navigate('Paywall', { reason: 'limit' });
  }

  async function score() {
    const draft = useScanDraft.getState();
    const reading = (await loadLabelReader()).read(draft.text, { list: draft.list });
    const name = productNameSchema.safeParse(draft.name);
    const brand = brandSchema.safeParse(draft.brand);
    const problem = problemWith(reading);
    if (problem || !name.success || !brand.success) {
      return onInvalid({
        text: problem,
        name: name.error?.issues[0]?.message,
        brand: brand.error?.issues[0]?.message,
      });
    }

    const submitted = await submitScan({
      ingredientsRaw: draft.text,
      category: draft.category,
      name: name.data || undefined,
      brand: brand.data || undefined,
      choices: reading.listIndex > 0 ? { list: reading.listIndex } : {},
    });
    if (submitted.outcome === 'limit') return openPaywall();
    navigation.navigate('ScanResult', { scanId: submitted.scanId });
    // Clearing redraws this screen, which can wait until the score is in view.
    await afterPaint();
    if (reading.poreScore !== null) clearDraft();
  }

  function submit() {
    if (atLimit) {
      // Premium may have been bought on another device, which the Paywall then shows.
      void Promise.allSettled([refreshMe()]);
      return openPaywall();
    }
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    void score()
      .then(() => setFailure(undefined), setFailure)
      .finally(() => (isSubmitting.current = false));
  }

  const isFocused = useIsFocused();
  const resumeAfterPaywall = useEffectEvent(() => {
    const resumes = awaitsPurchase.current && !atLimit;
    awaitsPurchase.current = false;
    if (resumes) submit();
  });
  useEffect(() => {
    if (isFocused) resumeAfterPaywall();
  }, [isFocused]);

  return { submit, failure };
}
