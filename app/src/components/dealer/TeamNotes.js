// What the dealership has written about a car.
import { formatMoment } from '@dealer-car-buying/rules/formats';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../constants/theme';
import { useCarChanges } from '../../hooks/dealer/useCarChanges';
import { joinFacts } from '../../utils/joinFacts';
import Button from '../controls/Button';
import IconButton from '../controls/IconButton';
import ConfirmAction from '../feedback/ConfirmAction';
import DetailSection from './DetailSection';

export default function TeamNotes({ listing, offline, onAdd }) {
  const { send } = useCarChanges();
  const [deleting, setDeleting] = useState(null);
  const { notes, note: latest } = listing;

  const drawNote = (note) => (
    <View key={note.id} style={styles.note}>
      <View style={styles.words}>
        <Text style={TEXT.body}>{note.body}</Text>
        <Text style={TEXT.caption}>{joinFacts(note.memberName, formatMoment(note.at))}</Text>
      </View>
      <IconButton
        icon={Trash}
        size={18}
        label="Delete note"
        disabled={offline}
        onPress={() => setDeleting(note)}
      />
    </View>
  );

  return (
    <DetailSection title="Team notes">
      {notes?.map(drawNote)}
      {!notes && latest ? <Text style={TEXT.body}>{latest}</Text> : null}
      <Button
        compact
        variant="secondary"
        icon={Plus}
        title="Add a note"
        disabled={offline}
        onPress={onAdd}
      />
      {deleting && (
        <ConfirmAction
          title="Delete this note?"
          message={deleting.body}
          confirmTitle="Delete"
          action={() => send('deleteNote', { listing, noteId: deleting.id })}
          onClose={() => setDeleting(null)}
        />
      )}
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
  words: { flex: 1, gap: 2 },
});
