import type { ShelfStatus, Slot } from '@porescore/core/shelf';
import type { IconName } from '@/theme';

export const STATUS_ICONS: Record<ShelfStatus, IconName> = {
  in_use: 'checkmark-circle-outline',
  favourite: 'heart',
  stopped: 'pause-circle-outline',
};

export const SLOT_ICONS: Record<Slot, IconName> = { am: 'sunny-outline', pm: 'moon-outline' };

export const WAITING = 'Waiting to sync';
