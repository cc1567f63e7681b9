// Stands in the listing's place on a desk until there is one: the facts, and the tap that drafts it.
import FilePlus from 'lucide-react-native/icons/file-plus';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../constants/theme';
import Button from '../controls/Button';
import FormSection from '../forms/FormSection';
import FactList from './FactList';
import PictureGrid from './PictureGrid';

export default function FactsPanel({ thread, busy, onMakeDraft }) {
  return (
    <ScrollView tabIndex={0} style={styles.panel} contentContainerStyle={styles.content}>
      <FormSection title="Read from the texts">
        <FactList facts={thread.facts} />
        {thread.pictures.length > 0 && <PictureGrid pictures={thread.pictures} />}
      </FormSection>
      <Button icon={FilePlus} title="Make draft" busy={busy} onPress={onMakeDraft} />
      <Text style={styles.hint}>
        The draft starts with these facts, and the automatic questions stop.
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: COLORS.page },
  content: { padding: SPACING.md, gap: 12 },
  hint: { ...TEXT.secondary, textAlign: 'center' },
});
