// A white pane of the desk.
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SHADOWS } from '../../constants/theme';

export default function Panel({ label, style, children }) {
  return (
    <View role="region" aria-label={label} style={[styles.panel, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...SHADOWS.card,
    flex: 1,
    marginVertical: 12,
    marginRight: 12,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.card,
  },
});
