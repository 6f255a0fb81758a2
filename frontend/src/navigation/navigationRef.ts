import { createNavigationContainerRef } from '@react-navigation/native';
import type { AppRoutes } from './types';

/** For code outside any screen. */
export const navigationRef = createNavigationContainerRef<AppRoutes>();

export function openPaywallAtLimit() {
  if (navigationRef.isReady()) navigationRef.navigate('Paywall', { reason: 'limit' });
}
