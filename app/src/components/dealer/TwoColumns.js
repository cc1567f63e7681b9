// A car on a desk: its photos in the wider column, and what the dealer acts on beside them.
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

export default function TwoColumns({ wider, children }) {
  return (
    <View style={styles.columns}>
      <View style={styles.left}>{wider}</View>
      <View style={styles.right}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', padding: SPACING.sm, gap: SPACING.lg },
  left: { flex: 1, gap: SPACING.md },
  right: { width: 400, gap: SPACING.md },
});
