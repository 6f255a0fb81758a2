import { SHELF_STATUSES } from '@porescore/core/shelf';
import { randomUUID } from 'node:crypto';
import { readCatalogue } from '../../src/domain/ingredients/catalogue';
import { scoreLabel } from '../../src/domain/labels/scoring';
import { nameColumns } from '../../src/domain/products/queries';
import { products } from '../../src/domain/products/tables';
import { shelfItems } from '../../src/domain/shelf/tables';
import type { Db } from '../../src/platform/database';
import { CREAM } from './labels';

const BATCH_SIZE = 250;

/** Shelves new products straight into the database, a third with each status. */
export async function fillShelf(
  db: Db,
  member: { id: string; handle: string },
  count: number,
  ingredientsRaw = CREAM,
): Promise<void> {
  const label = scoreLabel(await readCatalogue(db), { ingredientsRaw });
  const all = Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    ...nameColumns(member.handle, `Product ${index + 1}`),
    ...label,
    category: 'skincare' as const,
    createdAt: new Date(Date.now() - index * 60_000),
  }));
  for (let start = 0; start < count; start += BATCH_SIZE) {
    const batch = all.slice(start, start + BATCH_SIZE);
    await db.insert(products).values(batch);
    await db.insert(shelfItems).values(
      batch.map(({ id, createdAt }, index) => ({
        userId: member.id,
        productId: id,
        status: SHELF_STATUSES[(start + index) % SHELF_STATUSES.length]!,
        addedAt: createdAt,
      })),
    );
  }
}
