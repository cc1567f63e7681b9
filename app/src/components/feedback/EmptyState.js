// Says why there is nothing to show, and what to do next.
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../constants/theme';
import Button from '../controls/Button';

export default function EmptyState({ icon: Icon, title, hint, action }) {
  return (
    <View style={styles.centre}>
      <Icon aria-hidden size={64} strokeWidth={1.5} color={COLORS.pale} />
      <Text style={styles.title}>{title}</Text>
      {hint ? <Text style={styles.hint}>{hint}</Text> : null}
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  title: { ...TEXT.title, fontWeight: '600', color: COLORS.slate, textAlign: 'center' },
  hint: { ...TEXT.secondary, maxWidth: 360, textAlign: 'center' },
  action: { marginTop: SPACING.sm },
});
