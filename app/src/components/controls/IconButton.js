// A thumb-sized button that shows only an icon; its label is for screen readers.
import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, LAYOUT, RADIUS, STATES } from '../../constants/theme';
import GuardedPressable from './GuardedPressable';

/** Its other props are those of GuardedPressable. */
export default function IconButton({
  icon: Icon,
  color = COLORS.slate,
  size = 22,
  busy = false,
  style,
  ...rest
}) {
  return (
    <GuardedPressable
      busy={busy}
      styleFor={(pressed) => [styles.button, pressed && STATES.pressed, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon aria-hidden size={size} color={color} />
      )}
    </GuardedPressable>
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
