// A switch for the web, where React Native's own is too small for a thumb.
import { Pressable, StyleSheet, View } from 'react-native';
import { COLORS, LAYOUT, RADIUS, STATES } from '../../constants/theme';

export default function Toggle({ label, value, onChange }) {
  const flip = () => onChange(!value);
  // Pressable answers the space bar only for buttons.
  const flipOnSpace = (event) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    flip();
  };

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={flip}
      onKeyDown={flipOnSpace}
      style={({ pressed }) => [styles.target, pressed && STATES.pressed]}
    >
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: LAYOUT.touchTarget, justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: RADIUS.round, backgroundColor: COLORS.fieldBorder },
  on: { alignItems: 'flex-end', backgroundColor: COLORS.chosen },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.round, backgroundColor: COLORS.card },
});
