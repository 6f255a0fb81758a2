import type { ShelfStatus, Slot } from '@porescore/core/shelf';
import type { GlyphName } from '@/theme';

export const STATUS_ICONS: Record<ShelfStatus, GlyphName> = {
  in_use: 'checkmark-circle-outline',
  favourite: 'heart',
  stopped: 'pause-circle-outline',
};

export const SLOT_ICONS: Record<Slot, GlyphName> = { am: 'sunny-outline', pm: 'moon-outline' };

export const WAITING = 'Waiting to sync';
