// The bar under the editor. Refusals and clashes show here, where they cannot be scrolled past.
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, LAYOUT, SPACING } from '../../../constants/theme';
import Button from '../../controls/Button';
import FailureBanner from '../../feedback/FailureBanner';
import Row from '../../layout/Row';
import ColleagueChanges from './ColleagueChanges';
import DraftActions from './DraftActions';

export default function EditorFooter({ editor, readiness, uploads, compact }) {
  const { listing, form, busyWith, run } = editor;
  const { isDraft, checklist } = readiness;
  const isMadeGood =
    editor.failure?.code === 'not_publishable' && checklist.every(({ done }) => done);
  const failure = isMadeGood ? null : editor.failure;
  const hasClash = form.contested.length > 0;
  // One's own save can come back as a live update before its reply does.
  const hasNotice = !busyWith && Boolean(failure || hasClash || form.stranded.length);
  if (!isDraft && !form.changed.length && !hasNotice) return null;

  return (
    <View style={styles.footer}>
      <View style={styles.column}>
        {hasNotice && (
          <ScrollView tabIndex={0} style={styles.notices} contentContainerStyle={styles.stack}>
            {!hasClash && (
              <FailureBanner
                error={failure}
                detail={failure?.detail}
                onRetry={() => run(failure.action)}
              />
            )}
            <ColleagueChanges listing={listing} form={form} missed={failure?.missed} />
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
    maxWidth: LAYOUT.pageWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    gap: SPACING.sm,
  },
  notices: { maxHeight: 220 },
  stack: { gap: SPACING.sm },
  pair: { width: 360, alignSelf: 'flex-end' },
});
