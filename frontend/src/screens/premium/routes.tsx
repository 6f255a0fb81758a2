import type { RouteTable } from '@/navigation/types';
import { PaywallScreen } from './PaywallScreen';

export type PremiumRoutes = {
  Paywall: { reason: 'limit' | 'note' | 'settings' };
};

export const premiumRoutes: RouteTable<PremiumRoutes> = {
  Paywall: { screen: PaywallScreen, path: 'premium', title: 'Premium' },
};
