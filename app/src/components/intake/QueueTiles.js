// The four queues as count tiles. The chosen one is blue.
import { formatNumber } from '@dealer-car-buying/rules/formats';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageSquareReply from 'lucide-react-native/icons/message-square-reply';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { QUEUES } from '../../constants/intake';
import { COLORS, RADIUS, SHADOWS, SPACING, STATES, TEXT } from '../../constants/theme';

const ICONS = { choice: CircleCheckBig, reply: MessageSquareReply, waiting: Hourglass, all: Inbox };

export default function QueueTiles({ counts, value, onChange, roomy = false }) {
  return (
    <View role="radiogroup" aria-label="Queue" style={[styles.row, roomy && styles.roomyRow]}>
      {Object.entries(QUEUES).map(([name, { label }]) => {
        const Icon = ICONS[name];
        const count = counts ? formatNumber(counts[name]) : '–';
        const isLong = count.length > 3;
        return (
          <Pressable
            key={name}
            role="radio"
            aria-checked={name === value}
            onPress={() => onChange(name)}
            style={({ pressed }) => [
              styles.tile,
              roomy && styles.roomyTile,
              name === value && styles.chosen,
              pressed && STATES.pressed,
            ]}
          >
            {(roomy || !isLong) && (
              <View style={!roomy && styles.stackedIcon}>
                <Icon aria-hidden size={roomy ? 22 : 16} color={COLORS.textOnBrand} />
              </View>
            )}
            <Text style={roomy ? styles.roomyLabel : styles.label}>{label}</Text>
            <Text style={[roomy ? styles.roomyCount : styles.count, isLong && styles.longCount]}>
              {count}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const ink = { color: COLORS.textOnBrand };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  roomyRow: { gap: 12 },
  tile: {
    ...SHADOWS.card,
    flex: 1,
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.slate,
  },
  roomyTile: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.tile,
  },
  chosen: { backgroundColor: COLORS.chosen },
  stackedIcon: { position: 'absolute', top: 12, left: SPACING.sm },
  label: { ...TEXT.caption, ...ink, fontWeight: '600', marginTop: 2 },
  roomyLabel: { ...TEXT.label, ...ink, flex: 1 },
  count: { ...TEXT.heading, ...ink, textAlign: 'right' },
  longCount: { fontSize: TEXT.body.fontSize, lineHeight: 24 },
  roomyCount: { ...TEXT.headline, ...ink },
});
