export const SHELF_STATUSES = ['in_use', 'favourite', 'stopped'] as const;
export type ShelfStatus = (typeof SHELF_STATUSES)[number];

export const SLOTS = ['am', 'pm'] as const;
export type Slot = (typeof SLOTS)[number];

export const MAX_STEPS = 15;
export const MAX_SHELF_ITEMS = 2_000;

export const STATUS_NAMES: Record<ShelfStatus, string> = {
  in_use: 'In use',
  favourite: 'Favourite',
  stopped: 'Stopped',
};

export const SLOT_NAMES: Record<Slot, string> = { am: 'AM', pm: 'PM' };

export const SHELF_FULL_MESSAGE = `Your shelf holds at most ${MAX_SHELF_ITEMS.toLocaleString('en-US')} products. Delete one to make room.`;

export function slotFullMessage(slot: Slot): string {
  return `Your ${SLOT_NAMES[slot]} routine holds at most ${MAX_STEPS} steps. Remove one to make room.`;
}

/** Product ids in order. A step's position is its index plus one, so there is never a gap. */
export type Routine = readonly string[];

export function hasRoomFor(routine: Routine, productId: string): boolean {
  return routine.includes(productId) || routine.length < MAX_STEPS;
}

/** Adds a last step, unless the product is a step already or the routine is full. */
export function withStep(routine: Routine, productId: string): Routine {
  const isAdded = !routine.includes(productId) && hasRoomFor(routine, productId);
  return isAdded ? [...routine, productId] : routine;
}

export function withoutStep(routine: Routine, productId: string): Routine {
  return routine.filter((step) => step !== productId);
}

/** A position past the end means last, since another device may have shortened the routine. */
export function withStepAt(routine: Routine, productId: string, position: number): Routine {
  if (!routine.includes(productId)) return routine;
  const others = withoutStep(routine, productId);
  return [...others.slice(0, position - 1), productId, ...others.slice(position - 1)];
}

/** For two records that turn out to be one product: the earlier step stays. */
export function withStepsMerged(routine: Routine, fromId: string, intoId: string): Routine {
  return [...new Set(routine.map((step) => (step === fromId ? intoId : step)))];
}

/** A product that joins a routine is being used, so it cannot stay stopped. */
export function statusInRoutine(status: ShelfStatus | undefined): ShelfStatus {
  return status === 'favourite' ? status : 'in_use';
}

interface OwnScan {
  productId: string;
  poreScore: number | null;
  createdAt: string;
}

/** The scan whose label stands for each product on a shelf: the latest, with a score if any has. */
export function scansByProduct<Scan extends OwnScan>(scans: Iterable<Scan>): Map<string, Scan> {
  const chosen = new Map<string, Scan>();
  const rank = (scan: Scan) => `${Number(scan.poreScore !== null)}${scan.createdAt}`;
  for (const scan of scans) {
    const rival = chosen.get(scan.productId);
    if (!rival || rank(scan) >= rank(rival)) chosen.set(scan.productId, scan);
  }
  return chosen;
}
