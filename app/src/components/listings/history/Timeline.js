// A listing's history, newest first.
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useListingRecord } from '../../../hooks/listings/useListingRecord';
import Button from '../../controls/Button';
import FormSection from '../../forms/FormSection';
import TimelineCard from './TimelineCard';

const SHOWN_AT_FIRST = 6;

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
});
