import type { Score } from '@porescore/core/contract/labels';
import type { Product } from '@porescore/core/contract/products';

/** What Scan result and Product detail hand to their shelf and community actions. */
export interface ProductActionProps {
  product: Product;
  /** The score on screen: on a result, that of the scanned label. */
  score: Score;
  /** Set on a result. */
  scanId?: string;
  /** Asks for a name if the product has none. Gives null if the member declines. */
  ensureNamed: () => Promise<Product | null>;
}
