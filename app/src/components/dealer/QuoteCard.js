// A car that the dealership has quoted on: its own amount, who quoted and when, and the status.
import { formatDollars, formatMoment } from '@dealer-car-buying/rules/formats';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SPACING, TEXT } from '../../constants/theme';
import { useQuotingOpen } from '../../hooks/useCountdown';
import { joinFacts } from '../../utils/joinFacts';
import CarCard from './CarCard';
import { ConditionFlags } from './Condition';
import StatusPill from './StatusPill';
import TimeLeft from './TimeLeft';
import { describeRivals } from './wording';

/** The amount that a card leads with, and its status. */
export function AmountAndStatus({ amount, listing }) {
  return (
    <View style={styles.spread}>
      <Text style={TEXT.title}>{formatDollars(amount)}</Text>
      <StatusPill listing={listing} />
    </View>
  );
}

function QuoteCard({ listing, tile, onOpen }) {
  const { myQuote, askingPrice, closesAt } = listing;
  const isOpen = useQuotingOpen(listing);

  const market = (
    <View style={styles.spread}>
      <Text style={TEXT.caption}>
        {joinFacts(`Asking ${formatDollars(askingPrice)}`, describeRivals(listing))}
      </Text>
      {isOpen && <TimeLeft closesAt={closesAt} />}
    </View>
  );

  return (
    <CarCard listing={listing} tile={tile} onOpen={onOpen} below={market}>
      <AmountAndStatus amount={myQuote.amount} listing={listing} />
      <Text style={TEXT.caption}>
        {joinFacts(myQuote.memberName, formatMoment(myQuote.updatedAt))}
      </Text>
      <ConditionFlags listing={listing} onlyWarnings />
    </CarCard>
  );
}

export default memo(QuoteCard);

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
});
