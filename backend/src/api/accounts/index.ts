import type { Api } from '../../platform/api';
import { registerOwnAccount } from './own-account';
import { registerPasswordRoutes } from './passwords';

export function registerAccounts(api: Api): void {
  registerPasswordRoutes(api);
  registerOwnAccount(api);
}
