// The demo's sample accounts, each one press away.
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../constants/theme';
import Button from '../controls/Button';

export default function SampleSignIns({ accounts, onChoose }) {
  return (
    <View style={styles.samples}>
      <Text style={styles.heading}>This is a demo with sample data. Try it as:</Text>
      {accounts.map((account) => (
        <Button
          key={account.email}
          compact
          variant="secondary"
          title={account.label}
          onPress={() => onChoose(account)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  samples: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
  heading: { ...TEXT.secondary, textAlign: 'center' },
});
