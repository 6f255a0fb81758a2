import { SLOT_NAMES, SLOTS, type Slot } from '@porescore/core/shelf';
import { Segments } from '@/components/base';
import { SLOT_ICONS } from '@/lib/appearance';

const OPTIONS = SLOTS.map((value) => ({
  value,
  label: SLOT_NAMES[value],
  icon: SLOT_ICONS[value],
}));

export function SlotSegments(props: { value: Slot; onChange: (value: Slot) => void }) {
  return <Segments label="Time of day" options={OPTIONS} {...props} />;
}
