import { Column, Icon, Row, Text, Touchable } from '@/components/base';
import type { Offer } from '@/device/billing';
import { fixedColors, radii, SchemeContext, spacing, themedStyles } from '@/theme';
import { PLAN_WORDS } from './wording';

interface OfferPickerProps {
  offers: Offer[];
  chosen: Offer;
  onChoose: (offer: Offer) => void;
}

export function OfferPicker({ offers, chosen, onChoose }: OfferPickerProps) {
  return (
    <SchemeContext value="light">
      <Row wrap role="radiogroup" aria-label="Plan">
        {offers.map((offer) => (
          <OfferCard
            key={offer.productId}
            offer={offer}
            isChosen={offer.productId === chosen.productId}
            onPress={() => onChoose(offer)}
          />
        ))}
      </Row>
    </SchemeContext>
  );
}

interface OfferCardProps {
  offer: Offer;
  isChosen: boolean;
  onPress: () => void;
}

function OfferCard({ offer, isChosen, onPress }: OfferCardProps) {
  const styles = useStyles();
  const { name, period } = PLAN_WORDS[offer.plan];
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      style={[styles.card, isChosen && styles.chosen]}
      onPress={onPress}
    >
      <Row gap="sm" style={styles.head}>
        <Text variant="strong">{name}</Text>
        <Icon
          name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={isChosen ? 'link' : 'secondary'}
        />
      </Row>
      <Column gap="none">
        <Text variant="title">{offer.price}</Text>
        <Text variant="caption" color="secondary">
          a {period}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexGrow: 1,
    flexBasis: 130,
    alignSelf: 'stretch',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: fixedColors.lavender, backgroundColor: palette.selected },
  head: { justifyContent: 'space-between' },
}));
