import { getIngredients } from '@porescore/core/contract/ingredients';
import { readCatalogue } from '../../domain/ingredients/catalogue';
import type { Api } from '../../platform/api';

export function registerIngredients(api: Api): void {
  api.route(getIngredients, async ({ db, request, reply }) => {
    const { table } = await readCatalogue(db);
    const etag = `"${table.version}"`;
    reply.header('etag', etag).header('cache-control', 'no-cache');
    if (request.headers['if-none-match']?.includes(etag)) await reply.status(304).send();
    return table;
  });
}
