// The shapes of car cards, while a list loads.
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import Skeleton from '../feedback/Skeleton';
import Card from '../layout/Card';

const times = (count, draw) => Array.from({ length: count }, (_, position) => draw(position));

export default function CarSkeletons({ columns }) {
  const tile = columns > 1;
  const card = (key) => (
    <Card key={key} style={styles.card}>
      <View style={[styles.gaps, !tile && styles.row]}>
        <Skeleton width={tile ? '100%' : '38%'} height={tile ? 180 : 92} />
        <View style={styles.lines}>
          <Skeleton width="85%" height={20} />
          <Skeleton width="65%" height={14} />
          <Skeleton width="45%" height={14} />
        </View>
      </View>
      <Skeleton width="30%" height={24} />
    </Card>
  );

  return (
    <View role="progressbar" aria-label="Loading" style={styles.gaps}>
      {times(tile ? 2 : 4, (row) => (
        <View key={row} style={[styles.gaps, styles.row]}>
          {times(columns, card)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gaps: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  card: { flex: 1, padding: 12, gap: SPACING.md },
  lines: { flexGrow: 1, gap: 10 },
});
