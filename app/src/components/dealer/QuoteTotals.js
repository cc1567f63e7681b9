// How many quotes are open, and what they would cost if every one were accepted.
import { formatDollars, formatNumber } from '@dealer-car-buying/rules/formats';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS, SHADOWS, SPACING, TEXT } from '../../constants/theme';

function Total({ label, value, style }) {
  return (
    <View accessible style={[styles.total, style]}>
      <Text style={styles.value}>{value}</Text>
      <Text style={styles.label}>{label}</Text>
    </View>
  );
}

export default function QuoteTotals({ openCount, openTotal }) {
  return (
    <View style={styles.tile}>
      <Total label={`Open quote${openCount === 1 ? '' : 's'}`} value={formatNumber(openCount)} />
      <Total label="Total on offer" value={formatDollars(openTotal)} style={styles.divided} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...SHADOWS.card,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    overflow: 'hidden',
    paddingVertical: 12,
    borderRadius: RADIUS.tile,
    backgroundColor: COLORS.slate,
  },
  total: { flexGrow: 1, paddingHorizontal: SPACING.md },
  // When large text sends it to a line of its own, the divider falls outside the tile.
  divided: { marginLeft: -1, borderLeftWidth: 1, borderLeftColor: COLORS.textSecondary },
  value: { ...TEXT.headline, color: COLORS.textOnBrand },
  label: { ...TEXT.label, color: COLORS.textOnBrand },
});
