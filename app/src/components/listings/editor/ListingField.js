// One field of the editor, with the keypad, example and suggestions that suit it.
import { spellingKey } from '@dealer-car-buying/rules/typed';
import { findMake, MAKES } from '@dealer-car-buying/rules/vehicles';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { FORM_FIELDS } from '../../../utils/listingForm';
import Chip from '../../controls/Chip';
import SelectField from '../../forms/SelectField';
import TextField from '../../forms/TextField';

const MOST_SUGGESTIONS = 4;
const NAME = { autoCapitalize: 'words', autoCorrect: false };
const DAY = { placeholder: 'DD/MM/YYYY', keyboardType: 'numbers-and-punctuation' };

const INPUTS = {
  registration: { kind: 'code' },
  vin: { kind: 'code', placeholder: '17 letters and digits' },
  year: { kind: 'number' },
  make: NAME,
  model: NAME,
  variant: NAME,
  odometerKm: { kind: 'number', placeholder: 'km' },
  askingPrice: { kind: 'number', placeholder: '$' },
  keyCount: { kind: 'number' },
  regoExpiry: DAY,
  ppsrDate: DAY,
  conditionNotes: { multiline: true, hint: 'Dealers read these, so leave out who the seller is.' },
  'seller.name': NAME,
  'seller.phone': { kind: 'phone' },
  'seller.suburb': NAME,
};

function suggestMakes(typed) {
  const start = spellingKey(typed);
  if (!start || MAKES.includes(typed)) return [];
  return MAKES.filter((make) => make === findMake(typed) || spellingKey(make).startsWith(start))
    .slice(0, MOST_SUGGESTIONS)
    .map((make) => ({ label: make, text: make }));
}

const suggestToday = (typed, { values, now }) =>
  values.ppsrResult && !typed
    ? [{ label: 'Today', text: new Date(now).toLocaleDateString('en-AU') }]
    : [];

const SUGGESTERS = { make: suggestMakes, ppsrDate: suggestToday };

export default function ListingField({ form, name }) {
  const { onBlur, ...field } = form.field(name);
  const { options } = FORM_FIELDS[name];
  if (options) return <SelectField {...field} options={options} />;

  const suggestions = SUGGESTERS[name]?.(field.value, form) ?? [];
  const isUnlistedMake =
    name === 'make' && field.value.trim() && !findMake(field.value) && !suggestions.length;

  return (
    <View>
      <TextField
        autoComplete="off"
        hint={isUnlistedMake && 'Not a listed make: it goes to dealerships that buy any make.'}
        {...INPUTS[name]}
        {...field}
        onBlur={onBlur}
      />
      <View style={styles.suggestions}>
        {suggestions.map(({ label, text }) => (
          <Chip key={label} label={label} onPress={() => field.onChange(text)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
