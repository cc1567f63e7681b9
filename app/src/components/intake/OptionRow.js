// A line in a sheet that does one thing when tapped, with a few words on what.
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { COLORS, LAYOUT, RADIUS, SPACING, TEXT } from '../../constants/theme';

export default function OptionRow({ icon: Icon, title, detail, aside, onPress }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {Icon && <Icon aria-hidden size={20} color={COLORS.slate} />}
      <View style={styles.words}>
        <Text style={TEXT.button}>{title}</Text>
        {detail ? <Text style={styles.detail}>{detail}</Text> : null}
      </View>
      {aside ? <View>{aside}</View> : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: SPACING.sm,
    marginHorizontal: -SPACING.sm,
    borderRadius: RADIUS.control,
  },
  pressed: { backgroundColor: COLORS.muted },
  words: { flex: 1, gap: 2 },
  detail: { ...TEXT.secondary, color: COLORS.textOnMuted },
});
