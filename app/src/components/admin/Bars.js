// Plain bars, each with its label and its number, to the scale of the longest.
import { formatNumber } from '@dealer-car-buying/rules/formats';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../constants/theme';

/** Each of `bars` is { label, count }. */
export default function Bars({ bars }) {
  const longest = Math.max(1, ...bars.map(({ count }) => count));

  return (
    <View role="list" style={styles.bars}>
      {bars.map(({ label, count }) => (
        <View key={label} role="listitem" style={styles.row}>
          <Text style={styles.label}>{label}</Text>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * count) / longest}%` }]} />
          </View>
          <Text style={styles.count}>{formatNumber(count)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: 12, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { ...TEXT.label, minWidth: 88 },
  track: { flex: 1, borderRadius: SPACING.xs, overflow: 'hidden', backgroundColor: COLORS.muted },
  bar: { height: 20, backgroundColor: COLORS.accent },
  count: { ...TEXT.value, minWidth: 64, textAlign: 'right' },
});
