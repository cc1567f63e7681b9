// The bar under the editor. Refusals and clashes show here, where they cannot be scrolled past.
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../../constants/theme';
import { useUnknownOutcomes } from '../../../hooks/useUnknownOutcomes';
import { subjectOfListing } from '../../../utils/failures';
import Button from '../../controls/Button';
import FailureBanner from '../../feedback/FailureBanner';
import UnknownOutcomes from '../../feedback/UnknownOutcomes';
import Row from '../../layout/Row';
import ColleagueChanges from './ColleagueChanges';
import DraftActions from './DraftActions';
import { EDITOR_WIDTH } from './EditorColumns';

export default function EditorFooter({ editor, readiness, uploads, compact, isAsking }) {
  const { listing, form, busyWith, unseen, run, retry } = editor;
  const subject = subjectOfListing(listing?.id);
  // A dialog tells of its own action.
  const hasOutcomes = useUnknownOutcomes(subject).length > 0 && !isAsking;
  const { isDraft, checklist } = readiness;
  const isNowComplete =
    editor.failure?.code === 'not_publishable' && checklist.every(({ done }) => done);
  const failure = isNowComplete ? null : editor.failure;
  const hasClash = form.clashing.length > 0;
  // One's own save can come back as a live update before its reply does.
  const hasNotice =
    !busyWith &&
    Boolean(failure || hasClash || form.lockedOut.length || unseen.length || hasOutcomes);
  if (!isDraft && !form.changed.length && !hasNotice) return null;

  return (
    <View style={styles.footer}>
      <View style={styles.column}>
        {hasNotice && (
          <ScrollView tabIndex={0} style={styles.notices} contentContainerStyle={styles.stack}>
            {!hasClash && !(unseen.length > 0 && failure?.code === 'edit_conflict') && (
              <FailureBanner error={failure} detail={failure?.detail} onRetry={retry} />
            )}
            {hasOutcomes && <UnknownOutcomes subject={subject} except={failure} />}
            <ColleagueChanges editor={editor} />
          </ScrollView>
        )}
        {isDraft && (
          <DraftActions editor={editor} readiness={readiness} uploads={uploads} compact={compact} />
        )}
        {!isDraft && form.changed.length > 0 && (
          <Row style={!compact && styles.pair}>
            <Button variant="secondary" title="Undo changes" onPress={() => form.drop()} />
            <Button title="Save" busy={Boolean(busyWith)} onPress={() => run('save')} />
          </Row>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: COLORS.card, borderTopWidth: 1, borderTopColor: COLORS.border },
  column: {
    width: '100%',
    maxWidth: EDITOR_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    gap: SPACING.sm,
  },
  notices: { maxHeight: 220 },
  stack: { gap: SPACING.sm },
  pair: { width: 360, alignSelf: 'flex-end' },
});
