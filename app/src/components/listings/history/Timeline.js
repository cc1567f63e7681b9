// A listing's history, newest first.
import { formatDollars, formatMoment } from '@dealer-car-buying/rules/formats';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS, SPACING, TEXT } from '../../../constants/theme';
import { useListingRecord } from '../../../hooks/listings/useStaffListing';
import { joinFacts } from '../../../utils/joinFacts';
import { formKeyOf } from '../../../utils/listingForm';
import { notesOfEntry, pillOfEntry } from '../../../utils/timelineWording';
import Button from '../../controls/Button';
import DealershipName from '../../display/DealershipName';
import Pill from '../../display/Pill';
import FormSection from '../../forms/FormSection';
import ValueChange, { OldToNew } from './ValueChange';

const SHOWN_AT_FIRST = 6;

/** One thing that happened to a listing: what, who, when, and old → new. */
function TimelineCard({ entry }) {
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

/** Newest first, with each run of one person's photo changes as a single entry. */
function condense(timeline) {
  const entries = [];
  for (const entry of timeline) {
    const [latest] = entries;
    if (!entry.kind.startsWith('photo_')) entries.unshift(entry);
    else if (latest?.kind === entry.kind && latest.actorName === entry.actorName) {
      entries[0] = { ...entry, photoCount: latest.photoCount + 1 };
    } else entries.unshift({ ...entry, photoCount: 1 });
  }
  return entries;
}

export default function Timeline({ listing: { id, timeline } }) {
  const { printRecord, busy } = useListingRecord(id);
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const entries = condense(timeline.filter(({ kind }) => kind !== 'note_added'));
  const print = (
    <Button
      compact
      variant="link"
      icon={Printer}
      title="Print with texts"
      busy={busy}
      onPress={printRecord}
      style={styles.print}
    />
  );

  return (
    <FormSection title="Timeline" aside={print}>
      <View role="list" aria-label="Timeline" style={styles.cards}>
        {entries.slice(0, limit).map((entry) => (
          <TimelineCard key={entry.id} entry={entry} />
        ))}
      </View>
      {entries.length > limit && (
        <Button
          compact
          variant="link"
          title={`Show ${entries.length - limit} earlier`}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.sm },
  print: { marginVertical: -10, marginRight: -12 },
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
