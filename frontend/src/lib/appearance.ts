import type { Category } from '@porescore/core/contract/products';
import type { Band } from '@porescore/core/score';
import type { GlyphName } from '@/theme';

export const BAND_ICONS: Record<Band, GlyphName> = {
  clear: 'checkmark-circle',
  caution: 'alert-circle',
  high: 'warning',
};

export const CATEGORY_LOOKS: Record<Category, { label: string; icon: GlyphName }> = {
  skincare: { label: 'Skincare', icon: 'water-outline' },
  makeup: { label: 'Makeup', icon: 'brush-outline' },
};

export function productTitle({ name }: { name: string | null }): string {
  return name ?? 'Unnamed product';
}
