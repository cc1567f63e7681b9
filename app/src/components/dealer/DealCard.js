// A car that the dealership has won: the price, the seller, and what is left to do.
import { formatMoment } from '@dealer-car-buying/rules/formats';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../constants/theme';
import { joinFacts } from '../../utils/joinFacts';
import CarCard from './CarCard';
import { AmountAndStatus } from './QuoteCard';
import SellerActions from './SellerActions';

function DealCard({ listing, tile, onOpen, ...actions }) {
  const { amount, pricePaid, stockNumber, acceptedAt } = listing.deal;
  const seller = <SellerActions listing={listing} style={styles.seller} {...actions} />;

  return (
    <CarCard listing={listing} tile={tile} onOpen={onOpen} foot={seller}>
      <AmountAndStatus amount={pricePaid ?? amount} listing={listing} />
      <Text style={TEXT.caption}>
        {joinFacts(`Won ${formatMoment(acceptedAt)}`, stockNumber && `Stock ${stockNumber}`)}
      </Text>
    </CarCard>
  );
}

export default memo(DealCard);

const styles = StyleSheet.create({
  seller: { padding: 10, gap: SPACING.sm, borderTopWidth: 1, borderTopColor: COLORS.border },
});
