// A field for a price or a distance, which moves its thousands commas as it is edited.
import { useState } from 'react';
import { caretAfterRegrouping, regroup } from '../../utils/regrouping';
import TextField from './TextField';

export default function GroupedNumberField({ value, onChange, ...field }) {
  const [caret, setCaret] = useState(null);

  // A browser sends the caret to the end when the text is replaced. A phone leaves it be.
  function keepCaret({ nativeEvent: { text }, target }) {
    const regrouped = regroup(value, text);
    const isMoved = regrouped !== text && target?.selectionEnd !== undefined;
    const position = isMoved && caretAfterRegrouping(text, target.selectionEnd, regrouped);
    setCaret(isMoved ? { start: position, end: position } : null);
  }

  return (
    <TextField
      kind="number"
      value={value}
      selection={caret ?? undefined}
      onChange={(text) => onChange(regroup(value, text))}
      onInputEvent={keepCaret}
      {...field}
    />
  );
}
