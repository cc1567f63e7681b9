// What has been read from a seller's texts so far, and what is still missing.
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../constants/theme';
import { factRows } from '../../utils/threads';

export default function FactList({ facts }) {
  return (
    <View>
      {factRows(facts).map(({ key, label, text }) => (
        <View key={key} style={styles.row}>
          <Text style={TEXT.secondary}>{label}</Text>
          <Text selectable style={[text ? TEXT.value : styles.missing, styles.value]}>
            {text ?? 'Not yet'}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
  },
  value: { flex: 1, textAlign: 'right' },
  missing: { ...TEXT.secondary, fontStyle: 'italic' },
});
