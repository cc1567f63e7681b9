// A card of related fields, under a title with a red rule.
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../constants/theme';
import Card from '../layout/Card';

export default function FormSection({ title, hint, aside, style, children }) {
  return (
    <Card style={[styles.section, style]}>
      <View style={styles.head}>
        <Text role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {aside}
      </View>
      {hint ? <Text style={TEXT.secondary}>{hint}</Text> : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 2,
    borderBottomColor: COLORS.brand,
  },
  title: { ...TEXT.title, flex: 1 },
});
