// The three choices of a buying profile. The form also holds `otherMake`, a make still being typed.
import { PROFILE_FIELDS } from '@dealer-car-buying/rules/routing';
import { STATE_CODES } from '@dealer-car-buying/rules/states';
import { BODY_TYPES, MAKES } from '@dealer-car-buying/rules/vehicles';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { withTypedMake } from '../../utils/buyingProfile';
import Button from '../controls/Button';
import ChipPicker from '../forms/ChipPicker';
import ChipToggles from '../forms/ChipToggles';
import TextField from '../forms/TextField';

export default function ProfileFields({ form }) {
  function addTypedMake() {
    const { value, error } = PROFILE_FIELDS.makes.read(withTypedMake(form.values).makes);
    if (error) return form.setErrors({ otherMake: error });
    form.setValue('makes', value);
    return form.setValue('otherMake', '');
  }

  return (
    <>
      <ChipToggles label="States" options={STATE_CODES} {...form.field('states')} />
      <ChipToggles label="Body types" options={BODY_TYPES} {...form.field('bodyTypes')} />
      <ChipPicker
        label="Makes (optional)"
        placeholder={form.values.makes.length ? 'Add a make…' : 'Any make'}
        options={MAKES}
        {...form.field('makes')}
      />
      <View style={styles.otherMake}>
        <TextField
          label="A make that is not listed"
          autoCapitalize="words"
          onSubmitEditing={addTypedMake}
          blurOnSubmit={false}
          style={styles.typed}
          {...form.field('otherMake')}
        />
        <Button variant="secondary" title="Add" label="Add make" onPress={addTypedMake} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  otherMake: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  typed: { flex: 1 },
});
