import { correctScan, getScan, listScans, submitScan } from '@porescore/core/contract/scans';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { readCatalogue } from '../../domain/ingredients/catalogue';
import { scoreLabel, type LabelText, type ScoredLabel } from '../../domain/labels/scoring';
import { postScan } from '../../domain/posts/publishing';
import { createOrReuseProduct, requireProduct } from '../../domain/products/queries';
import { products, type ProductRow } from '../../domain/products/tables';
import { payForLabel, readAllowance, requireScanLeft } from '../../domain/scans/allowance';
import { describeScan, listOwnScans, requireOwnScan } from '../../domain/scans/queries';
import { scans, type ScanRow } from '../../domain/scans/tables';
import type { Api, MemberCall } from '../../platform/api';

function isSameLabel(a: LabelText, b: LabelText): boolean {
  return a.ingredientsRaw === b.ingredientsRaw && isDeepStrictEqual(a.choices, b.choices);
}

async function describeResult(
  call: MemberCall,
  scan: ScanRow,
  label: ScoredLabel,
  product: ProductRow,
) {
  return {
    ...describeScan({ ...scan, ...label }, product, call.member),
    ingredients: label.ingredients,
    mayContain: label.mayContain,
    scanAllowance: await readAllowance(call, call.member.id),
  };
}

export function registerScans(api: Api): void {
  api.route(submitScan, async (call) => {
    const { db, member, now, body } = call;
    const label = scoreLabel(await readCatalogue(db), body);
    // At the limit even a label with no score is refused; `payForLabel` refuses the others.
    if (label.poreScore === null) await requireScanLeft(call);
    const paidList = await payForLabel(call, null, label);
    const product = await createOrReuseProduct(call, body, label);
    const scan = {
      id: randomUUID(),
      userId: member.id,
      productId: product.id,
      ...label,
      paidList,
      createdAt: now,
    };
    await db.insert(scans).values(scan);
    await postScan(call, scan.id);
    return describeResult(call, scan, label, product);
  });

  api.route(correctScan, async (call) => {
    const { db, member, params, body } = call;
    const scan = await requireOwnScan(db, params.id, member);
    const label = scoreLabel(await readCatalogue(db), { ...scan, choices: body.choices });
    const changes = { ...label, paidList: await payForLabel(call, scan.paidList, label) };
    await db.update(scans).set(changes).where(eq(scans.id, scan.id));

    let product = await requireProduct(db, scan.productId, member);
    if (product.createdBy === member.id && isSameLabel(product, scan)) {
      await db.update(products).set(changes).where(eq(products.id, product.id));
      product = { ...product, ...changes };
    }
    return describeResult(call, { ...scan, ...changes }, label, product);
  });

  api.route(getScan, async (call) => {
    const { db, member, params } = call;
    const scan = await requireOwnScan(db, params.id, member);
    const label = scoreLabel(await readCatalogue(db), scan);
    return describeResult(call, scan, label, await requireProduct(db, scan.productId, member));
  });

  api.route(listScans, ({ db, member, query }) => listOwnScans(db, member, query.cursor));
}
