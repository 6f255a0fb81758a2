import type { Category } from '@porescore/core/contract/products';
import type { Band } from '@porescore/core/score';
import type { ShelfStatus, Slot } from '@porescore/core/shelf';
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

export const STATUS_ICONS: Record<ShelfStatus, GlyphName> = {
  in_use: 'checkmark-circle-outline',
  favourite: 'heart',
  stopped: 'pause-circle-outline',
};

export const SLOT_ICONS: Record<Slot, GlyphName> = { am: 'sunny-outline', pm: 'moon-outline' };

export const WAITING = 'Waiting to sync';

export function productTitle({ name }: { name: string | null }): string {
  return name ?? 'Unnamed product';
}
