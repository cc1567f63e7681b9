// Staff's notes to each other about a listing, newest first.
import { formatMoment } from '@dealer-car-buying/rules/formats';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS, SPACING, TEXT } from '../../../constants/theme';
import { useListingNote } from '../../../hooks/listings/useListingNote';
import { joinFacts } from '../../../utils/joinFacts';
import Button from '../../controls/Button';
import FailureBanner from '../../feedback/FailureBanner';
import FormSection from '../../forms/FormSection';
import TextField from '../../forms/TextField';

export default function InternalNotes({ listing: { id, timeline } }) {
  const { field, busy, failure, save } = useListingNote(id);
  const notes = timeline.filter(({ kind }) => kind === 'note_added').reverse();

  return (
    <FormSection title="Internal notes" style={styles.section}>
      <TextField
        multiline
        label="Note"
        hint="Only staff see these."
        inputStyle={styles.input}
        {...field}
      />
      <FailureBanner error={failure} onRetry={save} />
      {field.value ? (
        <Button compact variant="secondary" title="Add note" busy={busy} onPress={save} />
      ) : null}
      {notes.map((entry) => (
        <View key={entry.id} style={styles.note}>
          <Text selectable style={TEXT.body}>
            {entry.note}
          </Text>
          <Text style={styles.author}>{joinFacts(entry.actorName, formatMoment(entry.at))}</Text>
        </View>
      ))}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12 },
  input: { minHeight: 68 },
  note: {
    padding: 12,
    gap: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.muted,
  },
  author: { ...TEXT.caption, color: COLORS.textOnMuted },
});
