// A choice of several values: each pick adds a chip, and pressing a chip removes it.
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { toOption } from '../../utils/forms';
import Chip from '../controls/Chip';
import SelectField from './SelectField';

export default function ChipPicker({ options, value, onChange, placeholder = 'Add…', ...field }) {
  const all = options.map(toOption);
  const labelOf = (chosen) => all.find((option) => option.value === chosen)?.label ?? chosen;

  return (
    <SelectField
      {...field}
      placeholder={placeholder}
      options={all.filter((option) => !value.includes(option.value))}
      value=""
      onChange={(picked) => picked !== '' && onChange([...value, picked])}
    >
      {value.length > 0 && (
        <View style={styles.chips}>
          {value.map((chosen) => (
            <Chip
              key={chosen}
              label={labelOf(chosen)}
              onRemove={() => onChange(value.filter((kept) => kept !== chosen))}
            />
          ))}
        </View>
      )}
    </SelectField>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
