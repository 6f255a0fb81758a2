import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Score } from '@porescore/core/contract/labels';
import type { ProductSummary } from '@porescore/core/contract/products';
import { Column, IconTile, Row, Text, Touchable } from '@/components/base';
import { CATEGORY_LOOKS, productTitle } from '@/lib/appearance';
import { spacing } from '@/theme';
import { ScorePill } from './ScorePill';

interface ProductRowProps {
  product: Pick<ProductSummary, 'name' | 'brand' | 'category'>;
  score: Score;
  /** Follows the brand, such as a date. */
  detail?: string;
  /** Takes the place of the category's tile. */
  leading?: ReactNode;
  /** Sits outside the tappable part, so it may hold buttons. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** Has no surface of its own: it goes in a Panel or a Sheet. */
export function ProductRow({
  product,
  score,
  detail,
  leading,
  trailing,
  onPress,
}: ProductRowProps) {
  const category = CATEGORY_LOOKS[product.category];
  const Body = onPress ? Touchable : Row;
  return (
    <Row gap="xs">
      <Body style={styles.body} {...(onPress && { onPress })}>
        {leading ?? <IconTile icon={category.icon} />}
        <Column gap="xs" grow>
          <Column gap="none">
            <Text variant="strong" numberOfLines={2}>
              {productTitle(product)}
            </Text>
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {[product.brand ?? category.label, detail].filter(Boolean).join(' · ')}
            </Text>
          </Column>
          <ScorePill score={score} />
        </Column>
      </Body>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
