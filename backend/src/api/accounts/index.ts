import { readProviders } from '../../domain/providers/settings';
import type { Api } from '../../platform/api';
import { registerOwnAccount } from './own-account';
import { registerPasswordRoutes } from './passwords';
import { registerProviderRoutes } from './providers';

export async function registerAccounts(api: Api): Promise<void> {
  const providers = await readProviders(api.services);
  registerPasswordRoutes(api);
  await registerProviderRoutes(api, providers);
  registerOwnAccount(api, providers);
}
