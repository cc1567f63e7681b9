// The drop-down inside a select field, on Android and the web.
import { StyleSheet } from 'react-native';
import { COLORS, LAYOUT, RADIUS, TEXT } from '../../constants/theme';
import OptionPicker from './OptionPicker';

export default function SelectControl(picker) {
  return (
    <OptionPicker
      {...picker}
      dropdownIconColor={COLORS.clear}
      style={[styles.picker, picker.value === '' && styles.empty]}
    />
  );
}

const styles = StyleSheet.create({
  picker: {
    appearance: 'none',
    width: '100%',
    minHeight: LAYOUT.fieldHeight - 2,
    paddingLeft: 14,
    paddingRight: 40,
    fontFamily: 'System',
    fontSize: TEXT.body.fontSize,
    color: COLORS.text,
    borderWidth: 0,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.clear,
  },
  empty: { color: COLORS.textOnMuted },
});
