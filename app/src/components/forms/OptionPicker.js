// The system's picker over a list of options, with a first row that stands for no choice.
import { Picker } from '@react-native-picker/picker';

export default function OptionPicker({ label, placeholder, options, value, onChange, ...rest }) {
  return (
    <Picker
      accessibilityLabel={label}
      selectedValue={value}
      // A browser turns every value into a string, so the option is found by its position.
      onValueChange={(_, position) => onChange(options[position - 1]?.value ?? '')}
      {...rest}
    >
      <Picker.Item label={placeholder} value="" />
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
}
