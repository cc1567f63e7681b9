// A choice of several from a short list: one tap for each, or one for all.
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import Chip from '../controls/Chip';
import Field from './Field';

export default function ChipToggles({ options, value, onChange, ...field }) {
  const hasAll = options.every((option) => value.includes(option));
  const toggle = (tapped) =>
    onChange(options.filter((option) => value.includes(option) !== (option === tapped)));

  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} style={styles.chips}>
        <Chip
          role="checkbox"
          label="All"
          selected={hasAll}
          onPress={() => onChange(hasAll ? [] : options)}
        />
        {options.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={option}
            selected={value.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
