// One text in a thread, with its pictures, who wrote it and how far it got.
import { formatMoment } from '@dealer-car-buying/rules/formats';
import { TEXT_STATUS_LABELS } from '@dealer-car-buying/rules/textDelivery';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS, SPACING, TEXT } from '../../constants/theme';
import { joinFacts } from '../../utils/joinFacts';
import Button from '../controls/Button';
import PictureGrid from './PictureGrid';

const PROGRESS = {
  queued: { icon: Clock, color: COLORS.warning },
  sent: { icon: Check, color: COLORS.textOnMuted },
  delivered: { icon: CheckCheck, color: COLORS.success },
  failed: { icon: CircleAlert, color: COLORS.danger },
  on_phone: { icon: Clock, color: COLORS.warning },
  unknown: { icon: CircleAlert, color: COLORS.warning },
  not_sent: { icon: Ban, color: COLORS.textOnMuted },
  cancelled: { icon: Ban, color: COLORS.textOnMuted },
};

function writerOf({ direction, authorName, practice }) {
  if (direction === 'out') return authorName ?? 'Automatic';
  return practice && `Practice text by ${authorName}`;
}

function TextBubble({ message, onSendAgain }) {
  const { direction, body, pictures, authorName, status, at } = message;
  const outgoing = direction === 'out';
  const byStaff = outgoing && Boolean(authorName);
  const progress = PROGRESS[status];

  return (
    <View style={[styles.line, outgoing && styles.ours]}>
      <View
        style={[
          styles.bubble,
          outgoing ? styles.automatic : styles.seller,
          byStaff && styles.staff,
          message.practice && styles.practice,
          status === 'failed' && styles.failed,
        ]}
      >
        {pictures.length > 0 && <PictureGrid pictures={pictures} />}
        {body ? (
          <Text selectable style={outgoing && !byStaff ? styles.automaticWords : TEXT.body}>
            {body}
          </Text>
        ) : null}
      </View>
      <View style={[styles.foot, outgoing && styles.ourFoot]}>
        <Text style={styles.caption}>{joinFacts(writerOf(message), formatMoment(at))}</Text>
        {progress && (
          <View style={styles.progress}>
            <progress.icon aria-hidden size={13} color={progress.color} />
            <Text style={[TEXT.pill, { color: progress.color }]}>{TEXT_STATUS_LABELS[status]}</Text>
          </View>
        )}
      </View>
      {onSendAgain && (
        <Button compact variant="link" title="Send again" onPress={() => onSendAgain(message)} />
      )}
    </View>
  );
}

export default memo(TextBubble);

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start', gap: SPACING.xs },
  ours: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '86%',
    gap: SPACING.sm,
    paddingHorizontal: 12,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: COLORS.clear,
    borderRadius: RADIUS.tile,
  },
  seller: { borderBottomLeftRadius: 4, borderColor: COLORS.pale, backgroundColor: COLORS.card },
  automatic: { borderBottomRightRadius: 4, backgroundColor: COLORS.border },
  staff: { backgroundColor: COLORS.chosenWash },
  practice: { borderStyle: 'dashed', borderColor: COLORS.fieldBorder },
  failed: { borderColor: COLORS.danger },
  automaticWords: { ...TEXT.secondary, color: COLORS.slate },
  foot: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingHorizontal: SPACING.xs },
  ourFoot: { justifyContent: 'flex-end' },
  caption: { ...TEXT.caption, flexShrink: 1, color: COLORS.textOnMuted },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
