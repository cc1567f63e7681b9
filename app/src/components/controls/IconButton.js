// A thumb-sized button that shows only an icon; its label is for screen readers.
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { COLORS, LAYOUT, RADIUS, STATES } from '../../constants/theme';
import { useTapGuard } from '../../hooks/useTapGuard';

/** With a `meaning`, it ignores taps for a moment after it appears and whenever that changes. */
export default function IconButton({
  icon: Icon,
  label,
  color = COLORS.slate,
  size = 22,
  busy = false,
  disabled = false,
  meaning,
  style,
  ...rest
}) {
  const isGuarded = useTapGuard(meaning);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy || isGuarded}
      style={({ pressed }) => [
        styles.button,
        pressed && STATES.pressed,
        disabled && STATES.disabled,
        isGuarded && STATES.guarded,
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon aria-hidden size={size} color={color} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
