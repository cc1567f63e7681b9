// A labelled choice of one value from a list. No choice is the empty string.
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import { toOption } from '../../utils/forms';
import Field, { controlBox } from './Field';
import SelectControl from './SelectControl';

export default function SelectField({
  label,
  error,
  hint,
  options,
  value,
  onChange,
  placeholder = 'Choose…',
  children,
}) {
  return (
    <Field label={label} error={error} hint={hint}>
      <View style={[controlBox(error), styles.holder]}>
        <SelectControl
          label={label}
          placeholder={placeholder}
          options={options.map(toOption)}
          value={value ?? ''}
          onChange={onChange}
        />
        <View style={styles.chevron}>
          <ChevronDown aria-hidden size={20} color={COLORS.slate} />
        </View>
      </View>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  holder: { justifyContent: 'center' },
  chevron: { position: 'absolute', right: 12, pointerEvents: 'none' },
});
