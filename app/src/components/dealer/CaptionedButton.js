// A thumb-sized icon over a short caption, for the tools of a list and the actions of a card.
import { StyleSheet, Text } from 'react-native';
import { COLORS, LAYOUT, RADIUS, TEXT } from '../../constants/theme';
import GuardedPressable from '../controls/GuardedPressable';

/** `fill` colours the inside of the icon. Its other props are those of GuardedPressable. */
export default function CaptionedButton({
  icon: Icon,
  caption,
  label = caption,
  color = COLORS.textOnMuted,
  fill = 'none',
  style,
  ...rest
}) {
  return (
    <GuardedPressable
      label={label}
      styleFor={(pressed) => [styles.button, style, pressed && styles.pressed]}
      {...rest}
    >
      <Icon aria-hidden size={18} color={color} fill={fill} />
      <Text maxFontSizeMultiplier={1.2} style={[TEXT.caption, { color }]}>
        {caption}
      </Text>
    </GuardedPressable>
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
