// Stored fields as read-only lines of label and value. Blank ones are left out.
import { StyleSheet, Text, View } from 'react-native';
import { SPACING, TEXT } from '../../../constants/theme';
import { FORM_FIELDS, storedValue, writeValue } from '../../../utils/listingForm';

const WIDE_FACTS = ['vin', 'conditionNotes', 'ppsrResult', 'sellerConditionWords'];

export default function FactList({ listing, names }) {
  return (
    <View style={styles.facts}>
      {names
        .filter((name) => storedValue(listing, name) !== null)
        .map((name) => (
          <View key={name} style={[styles.fact, WIDE_FACTS.includes(name) && styles.wide]}>
            <Text style={TEXT.caption}>{FORM_FIELDS[name].label}</Text>
            <Text selectable style={TEXT.value}>
              {writeValue(name, storedValue(listing, name))}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  fact: { width: 144, paddingRight: SPACING.sm, gap: 2 },
  wide: { width: 288, maxWidth: '100%' },
});
