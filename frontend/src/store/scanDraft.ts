import { create } from 'zustand';
import type { Category } from '@porescore/core/contract/products';
import { onSignOut } from '@/api/session';
import { storage } from '@/device/storage';

export interface ScanDraft {
  text: string;
  /** Which of a kit's lists to score. */
  list: number;
  name: string;
  brand: string;
  category: Category;
}

const EMPTY: ScanDraft = { text: '', list: 0, name: '', brand: '', category: 'skincare' };
const keyOf = (memberId: string) => `member/${memberId}/draft`;

export const useScanDraft = create<ScanDraft>(() => EMPTY);

export function setDraftText(text: string) {
  useScanDraft.setState({ text });
}

export function clearDraft() {
  useScanDraft.setState(EMPTY, true);
}

/** Restores the member's draft and stores each change to it, until the returned function is called. */
export function keepDraftFor(memberId: string): () => void {
  let isKeeping = true;
  // Where storage fails the draft is still on screen, and submitting it reports the failure.
  const unsubscribe = useScanDraft.subscribe(
    (draft) => void storage.set(keyOf(memberId), draft).catch(console.warn),
  );
  storage.get<ScanDraft>(keyOf(memberId)).then((saved) => {
    const isUntouched = useScanDraft.getState() === EMPTY;
    if (saved && isKeeping && isUntouched) useScanDraft.setState(saved);
  }, console.warn);

  return () => {
    isKeeping = false;
    unsubscribe();
    clearDraft();
  };
}

onSignOut((memberId) => storage.remove(keyOf(memberId)));
