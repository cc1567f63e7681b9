// The offers as a choice of one. Those that no longer stand are shown but cannot be picked.
import { Pressable, StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SPACING, STATES } from '../../../constants/theme';
import OfferLine, { rankOffers, Revisions } from './OfferLine';

export default function OfferPicker({ listing: { quotes, choice }, offerNumber, onPick }) {
  return (
    <View role="radiogroup" aria-label="Offers" style={styles.offers}>
      {rankOffers(quotes).map((quote) => {
        const isActive = quote.status === 'active';
        const isPicked = isActive && quote.offerNumber === offerNumber;
        return (
          <Pressable
            key={quote.id}
            role="radio"
            aria-checked={isPicked}
            disabled={!isActive}
            onPress={() => onPick(quote.offerNumber)}
            style={({ pressed }) => [
              styles.offer,
              isPicked && styles.picked,
              !isActive && styles.gone,
              pressed && STATES.pressed,
            ]}
          >
            <OfferLine quote={quote} isChosen={choice?.offerNumber === quote.offerNumber} />
            <Revisions revisions={quote.revisions} />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  offers: { gap: SPACING.sm },
  offer: {
    padding: 12,
    gap: SPACING.xs,
    borderWidth: 2,
    borderColor: COLORS.border,
    borderRadius: RADIUS.card,
  },
  picked: { borderColor: COLORS.chosen, backgroundColor: COLORS.chosenWash },
  gone: { borderColor: COLORS.muted, backgroundColor: COLORS.muted },
});
