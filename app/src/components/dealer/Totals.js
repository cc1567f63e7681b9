// A list's figures in one slate strip, each a { value, label }.
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS, SPACING, TEXT } from '../../constants/theme';

export default function Totals({ figures }) {
  return (
    <View style={styles.strip}>
      {figures.map(({ value, label }, position) => (
        <View key={label} accessible style={[styles.figure, position > 0 && styles.divided]}>
          <Text style={styles.value}>{value}</Text>
          <Text style={styles.label}>{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    overflow: 'hidden',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.slate,
  },
  figure: { flexGrow: 1, paddingHorizontal: SPACING.md },
  // When large text sends it to a line of its own, the divider falls outside the strip.
  divided: { marginLeft: -1, borderLeftWidth: 1, borderLeftColor: COLORS.textSecondary },
  value: { ...TEXT.heading, color: COLORS.textOnBrand },
  label: { ...TEXT.caption, color: COLORS.textOnBrand },
});
