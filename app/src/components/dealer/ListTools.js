// The head of a list: its search box or totals, with chips below on a phone and beside on a desk.
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import ChipRow from '../controls/ChipRow';

const SIDE_BY_SIDE_FROM = 960;

export default function ListTools({ children, ...chips }) {
  const sideBySide = useLayout().contentWidth >= SIDE_BY_SIDE_FROM;

  return (
    <View style={sideBySide ? styles.row : styles.column}>
      <View style={sideBySide && styles.lead}>{children}</View>
      <View style={styles.toTheEdges}>
        <ChipRow {...chips} style={styles.chips} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 6, marginBottom: -6 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  lead: { flex: 1, maxWidth: 440 },
  toTheEdges: { marginHorizontal: -SPACING.md },
  chips: { paddingHorizontal: SPACING.md },
});
