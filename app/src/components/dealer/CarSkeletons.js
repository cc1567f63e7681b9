// The shapes of car cards, while a list loads.
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import Skeleton from '../feedback/Skeleton';
import Card from '../layout/Card';

const times = (count, draw) => Array.from({ length: count }, (_, position) => draw(position));

export default function CarSkeletons({ columns }) {
  const tile = columns > 1;
  const gap = tile ? SPACING.md : SPACING.sm;
  const card = (key) => (
    <Card key={key} style={[styles.card, !tile && styles.row]}>
      <Skeleton width={tile ? '100%' : 96} height={tile ? 160 : 78} />
      <View style={styles.lines}>
        <Skeleton width="75%" height={18} />
        <Skeleton width="60%" height={12} />
        <Skeleton width="35%" height={20} />
      </View>
    </Card>
  );

  return (
    <View role="progressbar" aria-label="Loading" style={{ gap }}>
      {times(tile ? 2 : 6, (row) => (
        <View key={row} style={[styles.row, { gap }]}>
          {times(columns, card)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  card: { flex: 1, padding: SPACING.sm, gap: 10 },
  lines: { flexGrow: 1, gap: 10 },
});
