// An offer at a glance: its number on the seller's menu, the dealership and the amount.
import { formatDollars, formatMoment } from '@dealer-car-buying/rules/formats';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../../constants/theme';
import DealershipName from '../../display/DealershipName';
import Pill from '../../display/Pill';

const OUTCOME_PILLS = {
  accepted: { label: 'Accepted', tone: 'green' },
  lost: { label: 'Not chosen', tone: 'grey' },
  expired: { label: 'Expired', tone: 'grey' },
  withdrawn: { label: 'Withdrawn', tone: 'red' },
};

const RANKS = { accepted: 0, active: 1, lost: 1, expired: 1, withdrawn: 2 };

/** The winner first and withdrawn offers last; otherwise highest first, as on the seller's menu. */
export const rankOffers = (quotes) =>
  [...quotes].sort((a, b) => RANKS[a.status] - RANKS[b.status] || b.amount - a.amount);

export default function OfferLine({ quote, isChosen }) {
  const { offerNumber, amount, status, dealershipName, dealershipStatus } = quote;
  const pill = OUTCOME_PILLS[status] ?? (isChosen && { label: 'Seller’s choice', tone: 'green' });

  return (
    <View style={styles.line}>
      <View style={styles.top}>
        <Text style={styles.number}>Offer {offerNumber}</Text>
        {pill ? <Pill {...pill} style={styles.pill} /> : null}
        <Text style={[styles.amount, status === 'withdrawn' && styles.struck]}>
          {formatDollars(amount)}
        </Text>
      </View>
      <DealershipName name={dealershipName} status={dealershipStatus} />
    </View>
  );
}

/** Each amount that a dealership has quoted, newest first, with who sent it and when. */
export function Revisions({ revisions }) {
  return (
    <View style={styles.revisions}>
      {[...revisions].reverse().map(({ amount, memberName, at }) => (
        <Text key={`${at} ${amount}`} style={styles.revision}>
          <Text style={styles.revisionAmount}>{formatDollars(amount)}</Text> · {memberName} ·{' '}
          {formatMoment(at)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: 2 },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  number: TEXT.label,
  pill: { alignSelf: 'center' },
  amount: { ...TEXT.heading, marginLeft: 'auto' },
  struck: { color: COLORS.textOnMuted, textDecorationLine: 'line-through' },
  revisions: { gap: 2, flexShrink: 1 },
  revision: { ...TEXT.caption, color: COLORS.textOnMuted },
  revisionAmount: { fontWeight: '600' },
});
