// A thumb-sized button that shows only an icon; its label is for screen readers.
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { COLORS, LAYOUT, RADIUS, STATES } from '../../constants/theme';

export default function IconButton({
  icon: Icon,
  label,
  color = COLORS.slate,
  size = 22,
  busy = false,
  disabled = false,
  style,
  ...rest
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={({ pressed }) => [
        styles.button,
        pressed && STATES.pressed,
        disabled && STATES.disabled,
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
