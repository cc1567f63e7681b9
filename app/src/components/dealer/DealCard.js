// A car that the dealership has won: the price, the seller, and what is left to do.
import { formatMoment } from '@dealer-car-buying/rules/formats';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import CarCard from './CarCard';
import Figure from './Figure';
import SellerActions from './SellerActions';
import StandingPill from './StandingPill';

function DealCard({ listing, tile, onOpen, ...actions }) {
  const { amount, acceptedAt } = listing.deal;
  const seller = <SellerActions listing={listing} style={styles.seller} {...actions} />;

  return (
    <CarCard listing={listing} tile={tile} onOpen={onOpen} actions={seller}>
      <View style={styles.figures}>
        <Figure label={`Won ${formatMoment(acceptedAt)}`} amount={amount} style={styles.amount} />
        <StandingPill listing={listing} style={styles.pill} />
      </View>
    </CarCard>
  );
}

export default memo(DealCard);

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: SPACING.sm },
  amount: { flex: 1 },
  pill: { alignSelf: 'center' },
  seller: { padding: 12, paddingTop: SPACING.xs },
});
