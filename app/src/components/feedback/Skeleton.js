// Grey shapes that hold the place of content while it loads.
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SPACING } from '../../constants/theme';
import Card from '../layout/Card';

export default function Skeleton({ width = '100%', height = 16 }) {
  return <View style={[styles.block, { width, height }]} />;
}

/** A column of cards that are still loading. */
export function SkeletonCards({ count = 4, style }) {
  return (
    <View role="progressbar" aria-label="Loading" style={[styles.cards, style]}>
      {Array.from({ length: count }, (_, position) => (
        <Card key={position}>
          <Skeleton width="60%" height={20} />
          <Skeleton width="40%" />
          <Skeleton width="85%" />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.control, backgroundColor: COLORS.border },
  cards: { gap: SPACING.md },
});
