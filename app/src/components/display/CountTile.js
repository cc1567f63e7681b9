// A filled tile with an icon, a large number and its label.
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS, SHADOWS, SPACING, STATES, TEXT } from '../../constants/theme';

export default function CountTile({ icon: Icon, count, label, onPress, style }) {
  const tile = (
    <View style={[styles.tile, style]}>
      <View style={styles.top}>
        <Icon aria-hidden size={24} color={COLORS.textOnBrand} />
        <Text style={styles.count}>{count}</Text>
      </View>
      <Text style={styles.label}>{label}</Text>
    </View>
  );

  if (!onPress) return tile;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.grow, pressed && STATES.pressed]}
    >
      {tile}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  tile: {
    ...SHADOWS.card,
    flexGrow: 1,
    padding: SPACING.md,
    gap: SPACING.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: COLORS.slate,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  count: { ...TEXT.headline, flex: 1, textAlign: 'right', color: COLORS.textOnBrand },
  label: { ...TEXT.label, color: COLORS.textOnBrand },
});
