// A labelled button. While busy it shows a spinner and takes no presses.
import { ActivityIndicator, StyleSheet, Text } from 'react-native';
import { COLORS, LAYOUT, RADIUS, SPACING, TEXT } from '../../constants/theme';
import GuardedPressable from './GuardedPressable';

const VARIANTS = {
  primary: { ink: COLORS.textOnBrand, fill: COLORS.brand, pressedFill: COLORS.brandPressed },
  success: { ink: COLORS.textOnBrand, fill: COLORS.success, pressedFill: COLORS.successPressed },
  secondary: {
    ink: COLORS.slate,
    fill: COLORS.muted,
    pressedFill: COLORS.border,
    edge: COLORS.pale,
  },
  danger: {
    ink: COLORS.danger,
    fill: COLORS.brandWash,
    pressedFill: COLORS.brandTint,
    edge: COLORS.danger,
  },
  quiet: { ink: COLORS.textOnMuted, fill: COLORS.clear, pressedFill: COLORS.border },
  link: { ink: COLORS.brandPressed, fill: COLORS.clear, pressedFill: COLORS.brandTint },
};

/** Its other props are those of GuardedPressable. */
export default function Button({
  title,
  label = title,
  icon: Icon,
  variant = 'primary',
  compact = false,
  busy = false,
  style,
  ...rest
}) {
  const { ink, fill, pressedFill, edge = COLORS.clear } = VARIANTS[variant];

  return (
    <GuardedPressable
      label={label}
      busy={busy}
      styleFor={(pressed) => [
        styles.button,
        compact && styles.compact,
        { backgroundColor: pressed ? pressedFill : fill, borderColor: edge },
        style,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {Icon && !busy && <Icon aria-hidden size={18} color={ink} />}
      <Text style={[compact ? TEXT.label : TEXT.button, styles.title, { color: ink }]}>
        {title}
      </Text>
    </GuardedPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: LAYOUT.fieldHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: LAYOUT.touchTarget, paddingHorizontal: 12 },
  title: { flexShrink: 1, textAlign: 'center' },
});
