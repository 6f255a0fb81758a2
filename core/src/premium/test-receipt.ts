import { PLANS, type Plan } from './plans';

const TEST_STATES = ['active', 'cancelled', 'grace', 'expired', 'refunded'] as const;

export interface TestPurchase {
  plan: Plan;
  state: (typeof TEST_STATES)[number];
}

export function writeTestReceipt({ plan, state }: TestPurchase): string {
  return `local:${plan}:${state}`;
}

/** Reads `local`, an active monthly plan, or `local:PLAN:STATE`. */
export function readTestReceipt(receipt: string): TestPurchase | undefined {
  if (receipt === 'local') return { plan: 'monthly', state: 'active' };
  return PLANS.flatMap((plan) => TEST_STATES.map((state) => ({ plan, state }))).find(
    (purchase) => writeTestReceipt(purchase) === receipt,
  );
}
