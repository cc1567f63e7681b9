// A round chip: a choice (given `selected`), a plain action, or a removable value (given onRemove).
import X from 'lucide-react-native/icons/x';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { COLORS, LAYOUT, RADIUS, STATES, TEXT } from '../../constants/theme';

export default function Chip({ label, count, selected, role = 'radio', onPress, onRemove }) {
  const filled = selected || Boolean(onRemove);
  const color = filled ? COLORS.textOnBrand : COLORS.slate;

  return (
    <Pressable
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      aria-label={onRemove && `Remove ${label}`}
      onPress={onRemove ?? onPress}
      style={({ pressed }) => [styles.target, pressed && STATES.pressed]}
    >
      <View style={[styles.chip, filled && styles.filled]}>
        <Text style={[TEXT.label, { color }]}>
          {count === undefined ? label : `${label} (${count})`}
        </Text>
        {onRemove && <X aria-hidden size={16} color={color} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: LAYOUT.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: COLORS.pale,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.card,
  },
  filled: { borderColor: COLORS.chosen, backgroundColor: COLORS.chosen },
});
