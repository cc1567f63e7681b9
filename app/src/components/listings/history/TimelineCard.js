// One thing that happened to a listing: what, who, when, and old → new.
import { formatCount, formatDollars, formatMoment } from '@dealer-car-buying/rules/formats';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS, SPACING, TEXT } from '../../../constants/theme';
import { joinFacts } from '../../../utils/joinFacts';
import { formKeyOf } from '../../../utils/listingForm';
import DealershipName from '../../display/DealershipName';
import Pill from '../../display/Pill';
import ValueChange, { OldToNew } from './ValueChange';

const KINDS = {
  created: { label: 'Created', tone: 'grey' },
  edited: { label: 'Edited', tone: 'grey' },
  seller_edited: { label: 'Seller edited', tone: 'grey' },
  photo_added: { label: 'Photos added', tone: 'grey' },
  photo_removed: { label: 'Photos deleted', tone: 'grey' },
  verified: { label: 'Verified', tone: 'amber' },
  published: { label: 'Published', tone: 'blue' },
  quoted: { label: 'Quoted', tone: 'blue' },
  raised: { label: 'Raised', tone: 'blue' },
  quote_withdrawn: { label: 'Quote withdrawn', tone: 'red' },
  choice_received: { label: 'Seller chose', tone: 'green' },
  choice_dismissed: { label: 'Choice dismissed', tone: 'grey' },
  accepted: { label: 'Accepted', tone: 'green' },
  completed: { label: 'Completed', tone: 'green' },
  fell_through: { label: 'Fell through', tone: 'red' },
  expired: { label: 'Expired', tone: 'grey' },
  withdrawn: { label: 'Withdrawn', tone: 'red' },
  relisted: { label: 'Relisted', tone: 'blue' },
};

function notesOf({ kind, photoCount, routedCount, byText, reason }) {
  return [
    photoCount && formatCount(photoCount, 'photo'),
    kind === 'published' && `Sent to ${formatCount(routedCount, 'dealership')}`,
    kind === 'accepted' && (byText ? 'Chosen by the seller’s text' : 'No text chose this offer'),
    reason && `Reason: ${reason}`,
  ].filter(Boolean);
}

export default function TimelineCard({ entry }) {
  const { kind, at, actorName, dealershipName, offerNumber, amount, previousAmount } = entry;

  return (
    <View role="listitem" style={styles.card}>
      <View style={styles.head}>
        <Pill {...(KINDS[kind] ?? { label: kind })} />
        <Text style={TEXT.caption}>{formatMoment(at)}</Text>
      </View>
      {dealershipName ? (
        <DealershipName
          name={dealershipName}
          status={entry.dealershipStatus}
          textStyle={TEXT.label}
        />
      ) : null}
      {offerNumber ? (
        <Text style={styles.line}>
          {previousAmount ? (
            <>
              Offer {offerNumber} ·{' '}
              <OldToNew from={formatDollars(previousAmount)} to={formatDollars(amount)} />
            </>
          ) : (
            joinFacts(`Offer ${offerNumber}`, amount && formatDollars(amount))
          )}
        </Text>
      ) : null}
      {entry.changes?.map(({ field, from, to }) => (
        <ValueChange key={field} name={formKeyOf(field)} from={from} to={to} />
      ))}
      {notesOf(entry).map((note) => (
        <Text key={note} style={styles.line}>
          {note}
        </Text>
      ))}
      {actorName ? <Text style={TEXT.caption}>By {actorName}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 12,
    gap: SPACING.xs,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADIUS.control,
  },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginBottom: 2,
  },
  line: { ...TEXT.secondary, color: COLORS.slate },
});
