// A car that the dealership has quoted on: its own amount, when, and where that stands.
import { formatDollars, formatMoment } from '@dealer-car-buying/rules/formats';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SPACING, TEXT } from '../../constants/theme';
import { useQuotingOpen } from '../../hooks/dealer/useCountdown';
import { joinFacts } from '../../utils/joinFacts';
import CarCard from './CarCard';
import Figure from './Figure';
import StandingPill from './StandingPill';
import TimeLeft from './TimeLeft';
import { describeRivals } from './wording';

function QuoteCard({ listing, tile, onOpen }) {
  const { myQuote, askingPrice, closesAt } = listing;
  const isOpen = useQuotingOpen(listing);

  return (
    <CarCard listing={listing} tile={tile} onOpen={onOpen}>
      <View style={styles.figures}>
        <Figure
          label={`Quoted ${formatMoment(myQuote.updatedAt)}`}
          amount={myQuote.amount}
          style={styles.grow}
        />
        <StandingPill listing={listing} style={styles.pill} />
      </View>
      <View style={styles.figures}>
        <Text style={[TEXT.caption, styles.grow]}>
          {joinFacts(`Asking ${formatDollars(askingPrice)}`, describeRivals(listing))}
        </Text>
        {isOpen && <TimeLeft closesAt={closesAt} />}
      </View>
    </CarCard>
  );
}

export default memo(QuoteCard);

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 22 },
  grow: { flex: 1 },
  pill: { alignSelf: 'center' },
});
