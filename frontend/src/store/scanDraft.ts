import { create } from 'zustand';
import type { Category } from '@porescore/core/contract/products';

export interface ScanDraft {
  text: string;
  /** Which of a kit's lists to score. */
  list: number;
  name: string;
  brand: string;
  category: Category;
}

const EMPTY: ScanDraft = { text: '', list: 0, name: '', brand: '', category: 'skincare' };

export const useScanDraft = create<ScanDraft>(() => EMPTY);

export function setDraftText(text: string) {
  useScanDraft.setState({ text });
}
