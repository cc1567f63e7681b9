// The box in which staff type a text, with how many parts it will go out in.
import { MAX_REPLY_PARTS } from '@dealer-car-buying/rules/conversation';
import { formatCount } from '@dealer-car-buying/rules/formats';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { SegmentedMessage } from 'sms-segments-calculator';
import { COLORS, LAYOUT, RADIUS, SPACING, TEXT } from '../../constants/theme';
import { joinFacts } from '../../utils/joinFacts';
import IconButton from '../controls/IconButton';

function sizeOf(body) {
  const text = new SegmentedMessage(body);
  const [costly] = text.getNonGsmCharacters();
  return joinFacts(
    formatCount(text.graphemes.length, 'character'),
    formatCount(text.segmentsCount, 'part'),
    text.segmentsCount > MAX_REPLY_PARTS && `at most ${MAX_REPLY_PARTS} can be sent`,
    costly && `${costly} makes parts shorter`,
  );
}

export default function ReplyBox({ body, sending, held, onType, onSend }) {
  const canSend = !held && Boolean(body.trim());

  function sendOnShortcut(event) {
    const { key, ctrlKey, metaKey } = event.nativeEvent;
    if (key === 'Enter' && (ctrlKey || metaKey) && canSend) onSend();
  }

  return (
    <View style={styles.box}>
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label="Reply"
          placeholder="Text the seller"
          placeholderTextColor={COLORS.textSecondary}
          value={body}
          onChangeText={onType}
          onKeyPress={sendOnShortcut}
          style={styles.input}
        />
        <IconButton
          icon={SendHorizontal}
          label="Send"
          size={20}
          color={COLORS.textOnBrand}
          busy={sending}
          disabled={!canSend}
          onPress={onSend}
          style={styles.send}
        />
      </View>
      {body ? <Text style={styles.size}>{sizeOf(body)}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: SPACING.xs, paddingHorizontal: 12, paddingTop: 10 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    ...TEXT.body,
    flex: 1,
    minWidth: 0,
    minHeight: LAYOUT.touchTarget,
    maxHeight: 112,
    // A phone's input grows with its text by itself; this asks a browser's to.
    fieldSizing: 'content',
    paddingHorizontal: 14,
    paddingTop: 10,
    paddingBottom: 10,
    borderWidth: 1,
    borderColor: COLORS.fieldBorder,
    borderRadius: RADIUS.sheet,
  },
  send: { backgroundColor: COLORS.brand },
  size: { ...TEXT.caption, paddingLeft: 14 },
});
