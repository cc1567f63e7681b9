// What every field shares: the label above, and the error or hint below.
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, LAYOUT, RADIUS, TEXT } from '../../constants/theme';

export default function Field({ label, error, hint, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <Text style={TEXT.label}>{label}</Text>
      {children}
      {error ? (
        <Text role="alert" style={styles.error}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text style={TEXT.secondary}>{hint}</Text> : null}
    </View>
  );
}

/** The outlined box of a field's control. */
export const controlBox = (error) => [styles.box, Boolean(error) && styles.boxInError];

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { ...TEXT.secondary, color: COLORS.danger },
  box: {
    minHeight: LAYOUT.fieldHeight,
    borderWidth: 1,
    borderColor: COLORS.fieldBorder,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.card,
  },
  boxInError: { borderColor: COLORS.brand },
});
