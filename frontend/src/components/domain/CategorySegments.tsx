import { CATEGORIES, type Category } from '@porescore/core/contract/products';
import { Segments } from '@/components/base';
import { CATEGORY_LOOKS } from '@/lib/appearance';

const OPTIONS = CATEGORIES.map((value) => ({ value, ...CATEGORY_LOOKS[value] }));

export function CategorySegments(props: { value: Category; onChange: (value: Category) => void }) {
  return <Segments label="Category" options={OPTIONS} {...props} />;
}
