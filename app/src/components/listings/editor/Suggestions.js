// Values that one tap puts in a field: the listed makes that fit what is typed, or today's date.
import { formatDate } from '@dealer-car-buying/rules/formats';
import { spellingKey } from '@dealer-car-buying/rules/typed';
import { findMake, MAKES } from '@dealer-car-buying/rules/vehicles';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { SPACING, TEXT } from '../../../constants/theme';
import Chip from '../../controls/Chip';
import PlaceSuggestions from './PlaceSuggestions';

function MakeSuggestions({ field: { value, onChange } }) {
  const start = spellingKey(value);
  if (!start || MAKES.includes(value)) return null;

  const makes = MAKES.filter(
    (make) => make === findMake(value) || spellingKey(make).startsWith(start),
  );
  if (!makes.length) {
    return (
      <Text style={styles.hint}>Not a listed make. It goes to dealerships that buy any make.</Text>
    );
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {makes.map((make) => (
        <Chip key={make} label={make} onPress={() => onChange(make)} />
      ))}
    </ScrollView>
  );
}

function TodaySuggestion({ field: { value, onChange }, form: { values, now } }) {
  if (value || !values.ppsrResult) return null;
  const today = formatDate(now);

  return (
    <View style={styles.chips}>
      <Chip label="Searched today" onPress={() => onChange(today)} />
    </View>
  );
}

const SUGGESTERS = {
  make: MakeSuggestions,
  ppsrDate: TodaySuggestion,
  'seller.suburb': PlaceSuggestions,
};

export default function Suggestions({ form, name }) {
  const Suggester = SUGGESTERS[name];
  return Suggester ? <Suggester field={form.field(name)} form={form} /> : null;
}

const styles = StyleSheet.create({
  chips: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm },
  hint: { ...TEXT.secondary, marginTop: 6 },
});
