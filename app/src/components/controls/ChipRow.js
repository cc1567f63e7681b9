// A row of chips of which one is chosen. It scrolls sideways, or wraps when asked to.
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import Chip from './Chip';

export default function ChipRow({ label, options, value, onChange, wrap = false, style }) {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, wrap && styles.wrap, style]}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          count={option.count}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );

  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', columnGap: SPACING.sm },
  wrap: { flexWrap: 'wrap' },
});
