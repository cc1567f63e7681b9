// One thing that happened to a listing: what, who, when, and old → new.
import { formatDollars, formatMoment } from '@dealer-car-buying/rules/formats';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS, SPACING, TEXT } from '../../../constants/theme';
import { joinFacts } from '../../../utils/joinFacts';
import { formKeyOf } from '../../../utils/listingForm';
import { notesOfEntry, pillOfEntry } from '../../../utils/timelineWording';
import DealershipName from '../../display/DealershipName';
import Pill from '../../display/Pill';
import ValueChange, { OldToNew } from './ValueChange';

export default function TimelineCard({ entry }) {
  const { at, actorName, dealershipName, offerNumber, amount, previousAmount } = entry;

  return (
    <View role="listitem" style={styles.card}>
      <View style={styles.head}>
        <Pill {...pillOfEntry(entry)} />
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
      {notesOfEntry(entry).map((note) => (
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
