// A titled card of the listing's detail, and the rows of facts in it.
import Copy from 'lucide-react-native/icons/copy';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { COLORS, LAYOUT, SPACING, STATES, TEXT } from '../../constants/theme';
import { copyText } from '../../services/clipboard';
import Card from '../layout/Card';

export default function DetailSection({ title, children }) {
  return (
    <Card>
      <Text role="heading" aria-level={3} style={TEXT.title}>
        {title}
      </Text>
      {children}
    </Card>
  );
}

/**
 * One fact of a listing: its label at the left and its value at the right. A tap can copy it.
 * `copies` is the text that a tap copies.
 */
export function FactRow({ label, value, copies }) {
  const content = (
    <>
      <Text style={TEXT.secondary}>{label}</Text>
      <Text style={styles.value}>{value}</Text>
    </>
  );

  if (!copies) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => copyText(copies, label)}
      style={({ pressed }) => [styles.row, pressed && STATES.pressed]}
    >
      {content}
      <View role="img" aria-label="Copy">
        <Copy aria-hidden size={16} color={COLORS.textOnMuted} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
  value: { ...TEXT.value, flex: 1, textAlign: 'right' },
});
