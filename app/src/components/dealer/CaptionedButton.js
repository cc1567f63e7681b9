// A thumb-sized icon over a short caption, for the tools of a list and the actions of a card.
import { Pressable, StyleSheet, Text } from 'react-native';
import { COLORS, LAYOUT, RADIUS, STATES, TEXT } from '../../constants/theme';
import { useTapGuard } from '../../hooks/useTapGuard';

/** `meaning` is as for Button, and `fill` colours the inside of the icon. */
export default function CaptionedButton({
  icon: Icon,
  caption,
  label = caption,
  color = COLORS.textOnMuted,
  fill = 'none',
  disabled = false,
  meaning,
  style,
  onPress,
}) {
  const isGuarded = useTapGuard(meaning);

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled || isGuarded}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        style,
        pressed && styles.pressed,
        disabled && STATES.disabled,
        isGuarded && STATES.guarded,
      ]}
    >
      <Icon aria-hidden size={18} color={color} fill={fill} />
      <Text maxFontSizeMultiplier={1.2} style={[TEXT.caption, { color }]}>
        {caption}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: LAYOUT.touchTarget,
    minHeight: LAYOUT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  pressed: { backgroundColor: COLORS.border },
});
