// The platform's switch.
import { Switch } from 'react-native';
import { COLORS } from '../../constants/theme';

export default function Toggle({ label, value, onChange }) {
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: COLORS.fieldBorder, true: COLORS.chosen }}
      thumbColor={COLORS.card}
    />
  );
}
