// On iOS the picker is a tall wheel, so the select field opens it in a sheet.
import { useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { COLORS, LAYOUT, STATES, TEXT } from '../../constants/theme';
import Button from '../controls/Button';
import Sheet from '../feedback/Sheet';
import OptionPicker from './OptionPicker';

export default function SelectControl({ value, onChange, ...picker }) {
  const [open, setOpen] = useState(false);
  const [onWheel, setOnWheel] = useState(value);
  const chosen = picker.options.find((option) => option.value === value);
  const shown = chosen?.label ?? picker.placeholder;

  const openWheel = () => {
    setOnWheel(value);
    setOpen(true);
  };
  const choose = () => {
    setOpen(false);
    onChange(onWheel);
  };

  return (
    <>
      <Pressable
        role="combobox"
        aria-label={picker.label}
        aria-valuetext={shown}
        onPress={openWheel}
        style={({ pressed }) => [styles.control, pressed && STATES.pressed]}
      >
        <Text style={[TEXT.body, !chosen && styles.empty]}>{shown}</Text>
      </Pressable>
      <Sheet
        visible={open}
        title={picker.label}
        onClose={() => setOpen(false)}
        footer={<Button title="Done" onPress={choose} />}
      >
        <OptionPicker {...picker} value={onWheel} onChange={setOnWheel} itemStyle={styles.item} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: LAYOUT.fieldHeight - 2,
    justifyContent: 'center',
    paddingLeft: 14,
    paddingRight: 40,
  },
  empty: { color: COLORS.textOnMuted },
  item: { color: COLORS.text },
});
