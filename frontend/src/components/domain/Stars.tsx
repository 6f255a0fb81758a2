import { Icon, Row } from '@/components/base';

export const STAR_VALUES = [1, 2, 3, 4, 5];

/** A rating, drawn to the nearest half star. */
export function Stars({ rating, size = 16 }: { rating: number; size?: number }) {
  const drawn = Math.round(rating * 2) / 2;
  return (
    <Row gap="none" accessible role="img" aria-label={`${rating} of 5 stars`} style={{ gap: 2 }}>
      {STAR_VALUES.map((value) => (
        <Icon
          key={value}
          name={drawn >= value ? 'star' : drawn > value - 1 ? 'star-half' : 'star-outline'}
          size={size}
          color="link"
        />
      ))}
    </Row>
  );
}
