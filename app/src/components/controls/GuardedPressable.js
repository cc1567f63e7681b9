// The pressable part of every kind of button.
import { useContext } from 'react';
import { Pressable } from 'react-native';
import { STATES } from '../../constants/theme';
import { RowPositionContext } from '../../context/RowPositionContext';
import { useTapGuard } from '../../hooks/useTapGuard';

/**
 * With a `guardKey`, it ignores taps for a moment after it appears, after the key changes, and
 * after its row moves in a list. `styleFor(pressed)` gives its look.
 */
export default function GuardedPressable({
  label,
  busy = false,
  disabled = false,
  guardKey,
  styleFor,
  ...rest
}) {
  const rowPosition = useContext(RowPositionContext);
  const isGuarded = useTapGuard(guardKey === undefined ? undefined : `${guardKey} ${rowPosition}`);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy || isGuarded}
      style={({ pressed }) => [
        styleFor(pressed),
        disabled && STATES.disabled,
        isGuarded && STATES.guarded,
      ]}
      {...rest}
    />
  );
}
