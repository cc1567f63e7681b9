// Each amount that a dealership has quoted, newest first, with who sent it and when.
import { formatDollars, formatMoment } from '@dealer-car-buying/rules/formats';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, TEXT } from '../../../constants/theme';

export default function Revisions({ revisions }) {
  return (
    <View style={styles.lines}>
      {[...revisions].reverse().map(({ amount, memberName, at }) => (
        <Text key={`${at} ${amount}`} style={styles.line}>
          <Text style={styles.amount}>{formatDollars(amount)}</Text> · {memberName} ·{' '}
          {formatMoment(at)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2, flexShrink: 1 },
  line: { ...TEXT.caption, color: COLORS.textOnMuted },
  amount: { fontWeight: '600' },
});
