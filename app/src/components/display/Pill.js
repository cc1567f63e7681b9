// A status in a few words, dark on a tint.
import { StyleSheet, Text, View } from 'react-native';
import { RADIUS, SPACING, TEXT, TONES } from '../../constants/theme';

export default function Pill({ label, tone = 'grey', icon: Icon, style }) {
  const { color, backgroundColor } = TONES[tone];

  return (
    <View style={[styles.pill, { backgroundColor }, style]}>
      {Icon && <Icon aria-hidden size={13} color={color} />}
      <Text style={[TEXT.pill, { color }]}>{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
  },
});
