// One field's change, old → new.
import { StyleSheet, Text } from 'react-native';
import { COLORS, TEXT } from '../../../constants/theme';
import { FORM_FIELDS, writeChangedValue } from '../../../utils/listingForm';

export function OldToNew({ from, to }) {
  return (
    <Text>
      <Text style={styles.before}>{from}</Text> → <Text style={styles.after}>{to}</Text>
    </Text>
  );
}

export default function ValueChange({ name, from, to }) {
  return (
    <Text style={styles.line}>
      {FORM_FIELDS[name].label}:{' '}
      <OldToNew from={writeChangedValue(name, from)} to={writeChangedValue(name, to)} />
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { ...TEXT.secondary, color: COLORS.slate },
  before: { color: COLORS.textOnMuted, fontWeight: '500' },
  after: { color: COLORS.success, fontWeight: '500' },
});
