// The pressable part of every kind of button.
import { Pressable } from 'react-native';
import { STATES } from '../../constants/theme';
import { useTapGuard } from '../../hooks/useTapGuard';

/**
 * With a `guardKey`, it ignores taps for a moment after it appears and whenever that changes.
 * `styleFor(pressed)` gives its look.
 */
export default function GuardedPressable({
  label,
  busy = false,
  disabled = false,
  guardKey,
  styleFor,
  ...rest
}) {
  const isGuarded = useTapGuard(guardKey);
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
