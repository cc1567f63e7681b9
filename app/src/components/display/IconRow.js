// One fact on a card: a small icon, then its text.
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../constants/theme';

export default function IconRow({ icon: Icon, color = COLORS.textOnMuted, style, children }) {
  return (
    <View style={[styles.row, style]}>
      <Icon aria-hidden size={16} color={color} style={styles.icon} />
      <Text style={[styles.text, { color }]}>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  icon: { flexShrink: 0 },
  text: { ...TEXT.secondary, flexShrink: 1 },
});
