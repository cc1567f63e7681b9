// Buttons side by side at their own widths, filling the row and wrapping only when they must.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.share}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  share: { flexGrow: 1, flexShrink: 1 },
});
