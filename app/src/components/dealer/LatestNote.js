// The dealership's latest note on a car, in one line of a card or a table.
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../constants/theme';

export default function LatestNote({ note }) {
  return (
    <View style={styles.row}>
      <StickyNote aria-hidden size={12} color={COLORS.accent} />
      <Text numberOfLines={1} style={styles.words}>
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  words: { ...TEXT.caption, flex: 1, color: COLORS.accent },
});
