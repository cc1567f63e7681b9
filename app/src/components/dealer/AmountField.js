// A large field for whole dollars, which adds thousands separators as they are typed.
import { useRef, useState } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../constants/theme';
import { editAmount, showAmount } from '../../utils/amountTyping';
import Field, { controlBox } from '../forms/Field';

/** `value` holds only what was typed, and not the separators that the field adds. */
export default function AmountField({ label, value, onChange, error, hint, ...input }) {
  const shown = showAmount(value);
  const [caret, setCaret] = useState(null);
  const lastEdit = useRef({});

  // Pasting "18,50" over "18,500" leaves the same text as a backspace. These tell the two apart.
  function noteSelection({ nativeEvent: { selection } }) {
    lastEdit.current.replacesAll = shown !== '' && selection.end - selection.start === shown.length;
    setCaret(null);
  }
  function noteInput({ nativeEvent: { data, text }, target }) {
    if (data === text) lastEdit.current.replacesAll = true;
    lastEdit.current.afterCaret = text.length - (target?.selectionEnd ?? text.length);
  }

  function edit(text) {
    const { replacesAll, afterCaret } = lastEdit.current;
    const typed = editAmount(replacesAll ? '' : value, text);
    const position = Math.max(0, showAmount(typed).length - afterCaret);
    lastEdit.current = {};
    setCaret(afterCaret ? { start: position, end: position } : null);
    onChange(typed);
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <View style={styles.holder}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          inputMode="numeric"
          autoComplete="off"
          maxLength={24}
          value={shown}
          selection={caret ?? undefined}
          onSelectionChange={noteSelection}
          onChange={noteInput}
          onChangeText={edit}
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={[controlBox(error), styles.input]}
          {...input}
        />
        <Text aria-hidden maxFontSizeMultiplier={LARGEST_TEXT} style={styles.currency}>
          $
        </Text>
      </View>
    </Field>
  );
}

const LARGEST_TEXT = 1.3;

const styles = StyleSheet.create({
  holder: { justifyContent: 'center' },
  input: { ...TEXT.display, minHeight: 64, paddingLeft: 42, paddingRight: SPACING.md },
  currency: {
    ...TEXT.display,
    position: 'absolute',
    left: SPACING.md,
    pointerEvents: 'none',
    color: COLORS.textSecondary,
  },
});
