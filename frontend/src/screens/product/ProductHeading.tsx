import type { Product } from '@porescore/core/contract/products';
import { ActionButton, Column, IconTile, Pill, Row, Text } from '@/components/base';
import { CATEGORY_LOOKS, productTitle, WAITING } from '@/lib/appearance';

interface ProductHeadingProps {
  product: Product;
  waiting?: boolean;
  onName?: () => void;
}

export function ProductHeading({ product, waiting, onName }: ProductHeadingProps) {
  const category = CATEGORY_LOOKS[product.category];
  const details = [product.brand, category.label, waiting && WAITING];
  return (
    <Row>
      <IconTile icon={category.icon} size={56} />
      <Column gap="none" grow>
        <Text variant="heading" level={2}>
          {productTitle(product)}
        </Text>
        <Row wrap gap="xs">
          <Text variant="caption" color="secondary" style={{ flexShrink: 1 }}>
            {details.filter(Boolean).join(' · ')}
          </Text>
          {product.hidden && <Pill icon="eye-off-outline" label="Hidden" />}
        </Row>
      </Column>
      {product.name === null && onName && (
        <ActionButton compact variant="soft" label="Name it" onPress={onName} />
      )}
    </Row>
  );
}
