import type { Billing } from './types';

export const notOffered: Billing = {
  kind: 'not_offered',
  getOffers: async () => [],
  purchase: () => Promise.reject(new Error('Premium is not sold here.')),
  restore: async () => [],
  owned: async () => [],
  unfinished: async () => [],
  finish: async () => {},
  onReceipt: () => () => {},
};
