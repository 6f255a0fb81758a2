import { isPremium } from '@porescore/core/allowance';
import { getIngredients } from '@porescore/core/contract/ingredients';
import { getIngredientNotes } from '@porescore/core/contract/notes';
import type { IngredientTable } from '@porescore/core/ingredients';
import { readCatalogue } from '../../domain/ingredients/catalogue';
import { collectNotes } from '../../domain/ingredients/notes';
import { readSubscription } from '../../domain/subscriptions/summary';
import type { Api } from '../../platform/api';
import { Refusal } from '../../platform/errors';

const serialised = new WeakMap<IngredientTable, Buffer>();

/** The table runs to megabytes, and anyone may ask for it, so it is serialised only once. */
function jsonOf(table: IngredientTable): Buffer {
  const json = serialised.get(table) ?? Buffer.from(JSON.stringify(table));
  serialised.set(table, json);
  return json;
}

export function registerIngredients(api: Api): void {
  api.route(getIngredients, async ({ db, request, reply }) => {
    const { table } = await readCatalogue(db);
    const etag = `"${table.version}"`;
    reply.header('etag', etag).header('cache-control', 'no-cache');
    if (request.headers['if-none-match']?.includes(etag)) await reply.status(304).send();
    else await reply.type('application/json; charset=utf-8').send(jsonOf(table));
    return table;
  });

  api.route(getIngredientNotes, async (call) => {
    if (!isPremium(await readSubscription(call, call.member.id))) {
      throw new Refusal(402, 'premium_required', 'Ingredient notes are part of Premium.');
    }
    // The app keeps them only while premium lasts, so no other cache may hold a copy.
    call.reply.header('cache-control', 'no-store');
    return collectNotes(await readCatalogue(call.db));
  });
}
