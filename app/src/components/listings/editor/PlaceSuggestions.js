// Offers the places that fit the seller's suburb. One tap settles the suburb and its postcode.
import { StyleSheet, Text, View } from 'react-native';
import { SPACING, TEXT } from '../../../constants/theme';
import { usePlaces } from '../../../hooks/listings/usePlaces';
import Chip from '../../controls/Chip';

export default function PlaceSuggestions({ field, form }) {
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
      <View style={styles.chips}>
        {others.map((place, at) => (
          <Chip key={at} label={labelOf(place)} onPress={() => choose(place)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  places: { marginTop: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
