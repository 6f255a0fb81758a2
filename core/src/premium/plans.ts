export const PLANS = ['monthly', 'yearly'] as const;
export type Plan = (typeof PLANS)[number];

/** The same identifiers are registered with both stores. */
export const PRODUCT_IDS: Record<Plan, string> = {
  monthly: 'porescore.premium.monthly',
  yearly: 'porescore.premium.yearly',
};

export function planOf(productId: string | null): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}

export const STORES = ['apple', 'google', 'local'] as const;
export type Store = (typeof STORES)[number];

/** Only `production` purchases cost money. */
export const PURCHASE_ENVIRONMENTS = ['production', 'sandbox', 'test'] as const;
export type PurchaseEnvironment = (typeof PURCHASE_ENVIRONMENTS)[number];

export const MANAGE_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
} as const;
