// Values that one tap puts in a field: the listed makes that fit what is typed, or today's date.
import { formatDate } from '@dealer-car-buying/rules/formats';
import { spellingKey } from '@dealer-car-buying/rules/typed';
import { findMake, MAKES } from '@dealer-car-buying/rules/vehicles';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { SPACING, TEXT } from '../../../constants/theme';
import { usePlaces } from '../../../hooks/listings/useStaffListing';
import Chip from '../../controls/Chip';

/** Offers the places that fit the seller's suburb. One tap settles the suburb and its postcode. */
function PlaceSuggestions({ field, form }) {
  const { seller, state, postcode } = form.values;
  const isEdited = (name) => form.changed.some(({ key }) => key === name);
  // A new suburb makes the stored postcode stale, unless a postcode was chosen with it.
  const isSettled = Boolean(postcode) && (isEdited('postcode') || !isEdited('seller.suburb'));
  const places = usePlaces(isSettled ? null : seller.suburb, state);
  if (!places) return null;

  const choose = (place) => {
    field.onChange(place.name);
    form.field('postcode').onChange(place.postcode);
  };
  const { items, match } = places;
  const labelOf = (place) => `${place.name} ${place.state} ${place.postcode}`;
  const others = items.filter((place) => !match || labelOf(place) !== labelOf(match));
  const advice = others.length
    ? 'Choose the place, so that dealers see how far away the car is.'
    : 'Not a listed place. Add its postcode, so that dealers see how far away the car is.';

  return (
    <View style={styles.places}>
      <Text style={TEXT.secondary}>{match ? `Taken as ${labelOf(match)}.` : advice}</Text>
      <View style={styles.placeChips}>
        {others.map((place, at) => (
          <Chip key={at} label={labelOf(place)} onPress={() => choose(place)} />
        ))}
      </View>
    </View>
  );
}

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
  places: { marginTop: 6 },
  placeChips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
