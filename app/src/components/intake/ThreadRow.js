// One thread in a queue: who, which car, the latest text, how long it has waited and who has it.
import { MINUTE } from '@dealer-car-buying/rules/durations';
import { formatDuration } from '@dealer-car-buying/rules/formats';
import Hand from 'lucide-react-native/icons/hand';
import { StyleSheet, Text, View } from 'react-native';
import { QUEUES } from '../../constants/intake';
import { COLORS, SPACING, TEXT } from '../../constants/theme';
import { useUnsentReply } from '../../hooks/intake/useReply';
import { joinFacts } from '../../utils/joinFacts';
import { carsInPlay, sellerSubtitle, sellerTitle } from '../../utils/threads';
import Pill from '../display/Pill';
import Card from '../layout/Card';

function ageOf({ waitingSince, lastMessage }, now) {
  const since = waitingSince ?? lastMessage?.at;
  if (!since) return null;
  const age = now - Date.parse(since);
  if (age < MINUTE) return 'Just now';
  return waitingSince ? `Waiting ${formatDuration(age)}` : `${formatDuration(age)} ago`;
}

/** Our automatic answer is usually the latest text, and says less than why staff are needed. */
function previewOf({ lastMessage, choice, staffReason }, unsent) {
  if (unsent) return `Unsent: ${unsent}`;
  if (choice) return `Chose offer ${choice.offerNumber}: “${choice.text}”`;
  if (staffReason && lastMessage?.direction === 'out') return staffReason;
  if (!lastMessage) return 'No texts yet';
  return `${lastMessage.direction === 'out' ? 'Us: ' : ''}${lastMessage.body || 'A picture'}`;
}

export default function ThreadRow({ thread, now, myId, selected = false, onPress }) {
  const unsent = useUnsentReply(thread.phone)?.body;
  const { queue, claimedBy } = thread;
  const needsUs = queue === 'choice' || queue === 'reply';
  const about = joinFacts(sellerSubtitle(thread), thread.registration);
  const preview = previewOf(thread, unsent);
  const carCount = carsInPlay(thread).length;
  const pills = [
    queue && { label: QUEUES[queue].label, tone: QUEUES[queue].tone },
    thread.wantsToWithdraw && { label: 'Wants to withdraw', tone: 'red' },
    thread.optedOut && { label: 'Opted out', tone: 'red' },
    thread.paused && { label: 'Texts paused', tone: 'amber' },
    thread.tasks.length > 1 && { label: `${thread.tasks.length} tasks` },
    carCount > 1 && { label: `${carCount} cars` },
    thread.closed && { label: 'Spam' },
    thread.practice && { label: 'Practice' },
    claimedBy && {
      label: claimedBy.id === myId ? 'You' : claimedBy.displayName,
      tone: 'blue',
      icon: Hand,
    },
  ].filter((pill) => pill && pill.label !== preview);

  return (
    <Card
      aria-current={selected}
      onPress={onPress}
      style={[styles.card, selected && styles.selected]}
    >
      <View style={styles.top}>
        <Text numberOfLines={1} style={[styles.title, needsUs && styles.bold]}>
          {sellerTitle(thread)}
        </Text>
        <Text style={[styles.small, needsUs && styles.urgent]}>{ageOf(thread, now)}</Text>
      </View>
      {about ? (
        <Text numberOfLines={1} style={styles.small}>
          {about}
        </Text>
      ) : null}
      <Text numberOfLines={1} style={[styles.preview, Boolean(unsent) && styles.unsent]}>
        {preview}
      </Text>
      {pills.length > 0 && (
        <View style={styles.pills}>
          {pills.map((pill) => (
            <Pill key={pill.label} {...pill} style={styles.pill} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: 2, borderWidth: 1, borderColor: COLORS.clear },
  selected: { borderColor: COLORS.chosen, backgroundColor: COLORS.chosenWash },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { ...TEXT.value, flex: 1 },
  bold: { fontWeight: '700' },
  small: { ...TEXT.caption, color: COLORS.textOnMuted },
  urgent: { fontWeight: '600', color: COLORS.brandPressed },
  preview: { ...TEXT.secondary, color: COLORS.slate },
  unsent: { fontStyle: 'italic' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.xs },
  pill: { maxWidth: '100%' },
});
